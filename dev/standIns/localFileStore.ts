export const localFileStore = null;

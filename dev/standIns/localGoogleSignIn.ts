export const requestLocalGoogleIdToken = null;

export const dressCode = {};

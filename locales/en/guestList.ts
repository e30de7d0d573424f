export const guestList = {};

import type { guestList as english } from '../en/guestList';

export const guestList: typeof english = {};

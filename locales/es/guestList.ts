import type { guestList as english } from '@/locales/en/guestList';

export const guestList: typeof english = {};

import type { dates as english } from '../en/dates';

export const dates: typeof english = {};

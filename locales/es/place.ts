import type { place as english } from '../en/place';

export const place: typeof english = {};

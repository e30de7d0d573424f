import type { place as english } from '@/locales/en/place';

export const place: typeof english = {};

import type { home as english } from '@/locales/en/home';

export const home: typeof english = {};

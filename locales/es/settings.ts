import type { settings as english } from '@/locales/en/settings';

export const settings: typeof english = {};

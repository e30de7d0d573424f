import type { wizard as english } from '@/locales/en/wizard';

export const wizard: typeof english = {};

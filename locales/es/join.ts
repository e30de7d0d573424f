import type { join as english } from '@/locales/en/join';

export const join: typeof english = {};

import type { profile as english } from '@/locales/en/profile';

export const profile: typeof english = {};

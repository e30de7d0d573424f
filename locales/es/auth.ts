import type { auth as english } from '@/locales/en/auth';

export const auth: typeof english = {};

import type { invitation as english } from '@/locales/en/invitation';

export const invitation: typeof english = {};

import type { offline as english } from '@/locales/en/offline';

export const offline: typeof english = {};

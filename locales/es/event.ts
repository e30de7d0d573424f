import type { event as english } from '@/locales/en/event';

export const event: typeof english = {};

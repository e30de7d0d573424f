import type { exports as english } from '@/locales/en/exports';

export const exports: typeof english = {};

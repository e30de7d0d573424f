import type { help as english } from '@/locales/en/help';

export const help: typeof english = {};

import type { menu as english } from '@/locales/en/menu';

export const menu: typeof english = {};

import type { panel as english } from '@/locales/en/panel';

export const panel: typeof english = {};

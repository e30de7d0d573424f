import type { templates as english } from '@/locales/en/templates';

export const templates: typeof english = {};

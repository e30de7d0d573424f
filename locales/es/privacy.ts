import type { privacy as english } from '@/locales/en/privacy';

export const privacy: typeof english = {};

import type { share as english } from '@/locales/en/share';

export const share: typeof english = {};

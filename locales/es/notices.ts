import type { notices as english } from '@/locales/en/notices';

export const notices: typeof english = {};

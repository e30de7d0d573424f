import type { answer as english } from '@/locales/en/answer';

export const answer: typeof english = {};

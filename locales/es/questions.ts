import type { questions as english } from '@/locales/en/questions';

export const questions: typeof english = {};

import type { questions as english } from '../en/questions';

export const questions: typeof english = {};

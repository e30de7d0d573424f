import type { answer as english } from '../en/answer';

export const answer: typeof english = {};

import type { refusals as english } from '../en/refusals';

export const refusals: typeof english = {};

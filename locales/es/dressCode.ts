import type { dressCode as english } from '../en/dressCode';

export const dressCode: typeof english = {};

import type { invitation as english } from '../en/invitation';

export const invitation: typeof english = {};

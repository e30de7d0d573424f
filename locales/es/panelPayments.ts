import type { panelPayments as english } from '../en/panelPayments';

export const panelPayments: typeof english = {};

import type { panelPayments as english } from '@/locales/en/panelPayments';

export const panelPayments: typeof english = {};

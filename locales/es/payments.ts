import type { payments as english } from '@/locales/en/payments';

export const payments: typeof english = {};

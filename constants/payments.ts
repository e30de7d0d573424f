export const PAYMENT_METHODS = [
  'cash',
  'card',
  'bizum',
  'transfer',
  'link',
  'other',
] as const;

export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

import type { IconName } from '@/components/ui/Icon';
import type { PaymentMethod } from '@/constants/payments';

export const METHOD_ICONS: Record<PaymentMethod, IconName> = {
  cash: 'dollar-sign',
  card: 'credit-card',
  bizum: 'smartphone',
  transfer: 'repeat',
  link: 'link',
  other: 'more-horizontal',
};

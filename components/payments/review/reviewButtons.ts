import { FULL_VALIDATION } from '@/components/payments/review/usePaymentReview';
import type { ButtonVariant } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import type { ReviewActionKind } from '@/domain/payments/reviewActions';
import type { PaymentReview } from '@/schemas/commands';

type ReviewButton = {
  icon: IconName;
  variant: ButtonVariant;
  /** `null` when a form collects the review's input. */
  review: PaymentReview | null;
};

export const REVIEW_BUTTONS: Record<ReviewActionKind, ReviewButton> = {
  transfer: { icon: 'shuffle', variant: 'tinted', review: null },
  returned: {
    icon: 'corner-up-left',
    variant: 'tinted',
    review: { type: 'resolve', outcome: 'returned' },
  },
  kept: {
    icon: 'archive',
    variant: 'tinted',
    review: { type: 'resolve', outcome: 'kept' },
  },
  keptDebt: {
    icon: 'clock',
    variant: 'tinted',
    review: { type: 'resolve', outcome: 'kept' },
  },
  validate: { icon: 'check', variant: 'primary', review: FULL_VALIDATION },
  acceptPart: { icon: 'pie-chart', variant: 'ghost', review: null },
  reject: { icon: 'x', variant: 'dangerGhost', review: null },
  record: { icon: 'plus-circle', variant: 'tinted', review: null },
  waive: { icon: 'gift', variant: 'ghost', review: { type: 'waive' } },
  undoValidation: {
    icon: 'rotate-ccw',
    variant: 'ghost',
    review: { type: 'undo', step: 'validation' },
  },
  undoWaiver: {
    icon: 'rotate-ccw',
    variant: 'ghost',
    review: { type: 'undo', step: 'waiver' },
  },
  undoResolution: {
    icon: 'rotate-ccw',
    variant: 'ghost',
    review: { type: 'undo', step: 'resolution' },
  },
};

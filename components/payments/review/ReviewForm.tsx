import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonVariant } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import type { PaymentGroup } from '@/domain/payments/paymentList';
import type { PaymentReview } from '@/schemas/commands';
import type { EventRecord } from '@/schemas/event';

/** The props of a form that collects the input of a review of `payments`. */
export type ReviewInputProps = PaymentGroup & {
  event: EventRecord;
  isPending: boolean;
  onSubmit: (review: PaymentReview) => void;
  onCancel: () => void;
};

type ReviewFormProps = Pick<ReviewInputProps, 'isPending' | 'onCancel'> & {
  submitLabel: string;
  submitVariant?: ButtonVariant;
  onSubmit: () => void;
  children: ReactNode;
};

export function ReviewForm({
  submitLabel,
  submitVariant,
  isPending,
  onSubmit,
  onCancel,
  children,
}: ReviewFormProps) {
  const { t } = useTranslation();

  return (
    <Stack gap="lg">
      {children}
      <Stack gap="xs">
        <Button
          label={submitLabel}
          variant={submitVariant}
          isLoading={isPending}
          onPress={onSubmit}
        />
        <Button
          label={t('common.cancel')}
          variant="ghost"
          isSmall
          isDisabled={isPending}
          onPress={onCancel}
        />
      </Stack>
    </Stack>
  );
}

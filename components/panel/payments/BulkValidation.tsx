import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/forms/ErrorBanner';
import {
  FULL_VALIDATION,
  usePaymentReview,
} from '@/components/payments/review/usePaymentReview';
import { Button } from '@/components/ui/Button';
import type { PaymentGroup } from '@/domain/payments/paymentList';
import { sumAmounts } from '@/domain/payments/totals';
import type { EventFormat } from '@/hooks/useEventFormat';
import type { EventRecord } from '@/schemas/event';

type BulkValidationProps = {
  event: EventRecord;
  groups: PaymentGroup[];
  format: EventFormat;
  onValidated: () => void;
};

export function BulkValidation({
  event,
  groups,
  format,
  onValidated,
}: BulkValidationProps) {
  const { t } = useTranslation();
  const { run, isPending, errorMessage } = usePaymentReview(event);
  const payments = groups.flatMap((group) => group.payments);

  async function validateGroups() {
    if (await run(FULL_VALIDATION, groups)) onValidated();
  }

  return (
    <>
      <ErrorBanner message={errorMessage} />
      <Button
        label={t('panelPayments.selection.validate', {
          count: payments.length,
          amount: format.formatCents(sumAmounts(payments)),
        })}
        icon="check"
        isLoading={isPending}
        onPress={() => void validateGroups()}
      />
    </>
  );
}

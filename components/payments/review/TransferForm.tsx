import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ReviewForm,
  type ReviewInputProps,
} from '@/components/payments/review/ReviewForm';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatPaymentSubject } from '@/domain/payments/paymentPersons';
import { listTransferTargets } from '@/domain/payments/reviewActions';
import { sumAmounts } from '@/domain/payments/totals';
import { useEventFormat } from '@/hooks/useEventFormat';

/** Asks which of the party's owed payments the flagged `payments` go toward. */
export function TransferForm({
  event,
  party,
  payments,
  isPending,
  onSubmit,
  onCancel,
}: ReviewInputProps) {
  const { t } = useTranslation();
  const { formatCents } = useEventFormat(event);
  const targets = listTransferTargets(party);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedTarget =
    targets.find(({ id }) => id === selectedId) ?? targets[0];
  const label = t('panelPayments.forms.target', {
    amount: formatCents(sumAmounts(payments)),
  });

  return (
    <ReviewForm
      submitLabel={t('panelPayments.forms.transfer')}
      isPending={isPending}
      onSubmit={() =>
        selectedTarget &&
        onSubmit({ type: 'transfer', targetPaymentId: selectedTarget.id })
      }
      onCancel={onCancel}
    >
      <Stack gap="xs">
        <Text variant="label">{label}</Text>
        <Stack gap="none" role="radiogroup" aria-label={label}>
          {targets.map((target) => (
            <ChoiceRow
              key={target.id}
              kind="radio"
              label={formatPaymentSubject(party, target, t)}
              trailing={formatCents(target.amountCents)}
              isSelected={target === selectedTarget}
              isFlush
              onPress={() => setSelectedId(target.id)}
            />
          ))}
        </Stack>
        <Text variant="caption" tone="secondary">
          {t('panelPayments.forms.targetHint')}
        </Text>
      </Stack>
    </ReviewForm>
  );
}

import { startTransition, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheetGuard } from '@/components/forms/GuardedSheet';
import { useSchemaErrors } from '@/components/forms/useSchemaErrors';
import { DeclareButton } from '@/components/payments/guest/DeclareButton';
import type { Declaration } from '@/components/payments/guest/usePaymentDeclarations';
import { MethodPicker } from '@/components/payments/MethodPicker';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { LIMITS } from '@/constants/limits';
import { toggleItem } from '@/domain/listEdits';
import {
  acceptsMethod,
  formatAcceptedMethods,
  listOfferedMethods,
} from '@/domain/payments/paymentMethods';
import { formatPaymentSubject } from '@/domain/payments/paymentPersons';
import { sumAmounts } from '@/domain/payments/totals';
import { useEventFormat } from '@/hooks/useEventFormat';
import type { EventRecord } from '@/schemas/event';
import type { Party } from '@/schemas/party';
import type { Payment } from '@/schemas/payment';
import { declarationFormSchema } from '@/schemas/paymentForms';

type DeclarationFormProps = {
  event: EventRecord;
  party: Party;
  /** The selectable owed payments; all start selected. */
  payments: Payment[];
  onSubmit: (declaration: Declaration) => void;
};

/** "Mark as paid". A payment that does not accept the chosen method is left out, with the reason shown. */
export function DeclarationForm({
  event,
  party,
  payments,
  onSubmit,
}: DeclarationFormProps) {
  const { t } = useTranslation();
  const { formatCents } = useEventFormat(event);
  const methods = listOfferedMethods(event, payments);
  const [method, setMethod] = useState(
    methods.length === 1 ? methods[0] : undefined,
  );
  const [note, setNote] = useState('');
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const [shouldShowErrors, setShouldShowErrors] = useState(false);
  const values = { method, note };
  const getError = useSchemaErrors(
    declarationFormSchema,
    values,
    shouldShowErrors,
  );
  useSheetGuard(note !== '');

  const isEligible = (payment: Payment) =>
    !method || acceptsMethod(event, payment, method);
  const selectedPayments = payments.filter(
    (payment) => isEligible(payment) && !excludedIds.includes(payment.id),
  );

  function submitForm(): boolean {
    const { success, data } = declarationFormSchema.safeParse(values);
    // The transition lets the button paint before the screen behind the sheet renders.
    if (success)
      startTransition(() => onSubmit({ ...data, payments: selectedPayments }));
    else setShouldShowErrors(true);
    return success;
  }

  return (
    <>
      <MethodPicker
        label={t('payments.mark.method')}
        methods={methods}
        value={method ?? null}
        onChange={setMethod}
        error={getError('method') && t('payments.mark.methodRequired')}
      />
      {payments.length > 1 && (
        <Stack gap="none" role="group" aria-label={t('payments.mark.items')}>
          <Text variant="label">{t('payments.mark.items')}</Text>
          {payments.map((payment) => (
            <ChoiceRow
              key={payment.id}
              kind="checkbox"
              label={formatPaymentSubject(party, payment, t)}
              detail={
                isEligible(payment)
                  ? undefined
                  : t('payments.mark.methodNotAccepted', {
                      methods: formatAcceptedMethods(event, payment, t),
                    })
              }
              trailing={formatCents(payment.amountCents)}
              isSelected={selectedPayments.includes(payment)}
              isDisabled={!isEligible(payment)}
              isFlush
              onPress={() =>
                setExcludedIds(toggleItem(excludedIds, payment.id))
              }
            />
          ))}
        </Stack>
      )}
      <TextField
        label={t('payments.mark.note')}
        hint={t('payments.mark.noteHint')}
        counterLimit={LIMITS.noteLength}
        value={note}
        onChangeText={setNote}
        error={getError('note')}
      />
      {selectedPayments.length === 0 && (
        <Text role="alert" variant="caption" tone="danger">
          {t('payments.mark.itemRequired')}
        </Text>
      )}
      <DeclareButton
        amount={formatCents(sumAmounts(selectedPayments))}
        isDisabled={selectedPayments.length === 0}
        onPress={submitForm}
      />
    </>
  );
}

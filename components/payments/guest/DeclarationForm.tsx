import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSheetGuard } from '@/components/forms/GuardedSheet';
import type { Declaration } from '@/components/payments/guest/usePaymentDeclarations';
import { MethodPicker } from '@/components/payments/MethodPicker';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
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
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(declarationFormSchema),
    defaultValues: {
      excludedIds: [],
      method: methods.length === 1 ? methods[0] : null,
      note: '',
    },
  });
  const { field: methodField } = useController({ control, name: 'method' });
  const { field: excludedField } = useController({
    control,
    name: 'excludedIds',
  });
  useSheetGuard(formState.dirtyFields.note === true);

  const isEligible = (payment: Payment) =>
    methodField.value === null ||
    acceptsMethod(event, payment, methodField.value);
  const isExcluded = (payment: Payment) =>
    excludedField.value.includes(payment.id);
  const selectedPayments = payments.filter(
    (payment) => isEligible(payment) && !isExcluded(payment),
  );
  const submitForm = handleSubmit(({ method, note }) =>
    onSubmit({ payments: selectedPayments, method, note }),
  );

  function togglePayment(payment: Payment) {
    excludedField.onChange(toggleItem(excludedField.value, payment.id));
  }

  return (
    <>
      <MethodPicker
        label={t('payments.mark.method')}
        methods={methods}
        value={methodField.value}
        onChange={methodField.onChange}
        error={formState.errors.method && t('payments.mark.methodRequired')}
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
              onPress={() => togglePayment(payment)}
            />
          ))}
        </Stack>
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('payments.mark.note')}
        hint={t('payments.mark.noteHint')}
        counterLimit={LIMITS.noteLength}
      />
      {selectedPayments.length === 0 && (
        <Text role="alert" variant="caption" tone="danger">
          {t('payments.mark.itemRequired')}
        </Text>
      )}
      <Button
        label={t('payments.mark.submit', {
          amount: formatCents(sumAmounts(selectedPayments)),
        })}
        icon="check"
        isDisabled={selectedPayments.length === 0}
        onPress={() => void submitForm()}
      />
    </>
  );
}

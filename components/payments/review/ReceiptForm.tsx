import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '@/components/forms/AmountField';
import { useSheetGuard } from '@/components/forms/GuardedSheet';
import { MethodPicker } from '@/components/payments/MethodPicker';
import {
  ReviewForm,
  type ReviewInputProps,
} from '@/components/payments/review/ReviewForm';
import { PAYMENT_METHODS, type PaymentMethod } from '@/constants/payments';
import { formatAmountForInput, parseAmount } from '@/domain/money';
import { sumAmounts } from '@/domain/payments/totals';
import { useEventFormat } from '@/hooks/useEventFormat';
import { useLanguage } from '@/hooks/useLanguage';

type ReceiptFormProps = ReviewInputProps & {
  /** `record` takes owed payments and asks for the method; `acceptPart` takes declared ones. */
  kind: 'record' | 'acceptPart';
};

type ReceiptValues = { amount: string; method: PaymentMethod };

/** Asks how much of `payments` arrived. The remainder stays owed. */
export function ReceiptForm({
  kind,
  event,
  payments,
  isPending,
  onSubmit,
  onCancel,
}: ReceiptFormProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatCents } = useEventFormat(event);
  const totalCents = sumAmounts(payments);
  const total = formatCents(totalCents);
  const { control, handleSubmit, setError, formState } = useForm<ReceiptValues>(
    {
      defaultValues: {
        amount:
          kind === 'record'
            ? formatAmountForInput(totalCents, event.currency, language)
            : '',
        method: 'cash',
      },
    },
  );
  useSheetGuard(formState.dirtyFields.amount === true);

  function formatHint(amount: string): string {
    const result = parseAmount(amount, event.currency, language);
    return result.ok && result.cents < totalCents
      ? t('panelPayments.forms.remainderHint', {
          remainder: formatCents(totalCents - result.cents),
        })
      : t('panelPayments.forms.amountHint', { total });
  }

  function submitReceipt({ amount, method }: ReceiptValues): void {
    const showError = (message: string) => setError('amount', { message });
    const result = parseAmount(amount, event.currency, language);
    if (!result.ok) showError(t(result.error));
    else if (result.cents === 0) showError(t('panelPayments.forms.amountZero'));
    else if (result.cents > totalCents)
      showError(t('panelPayments.forms.amountAboveTotal', { total }));
    else if (kind === 'record')
      onSubmit({ type: 'record', method, receivedCents: result.cents });
    else onSubmit({ type: 'validate', receivedCents: result.cents });
  }

  return (
    <ReviewForm
      submitLabel={t(`panelPayments.forms.${kind}`)}
      isPending={isPending}
      onSubmit={() => void handleSubmit(submitReceipt)()}
      onCancel={onCancel}
    >
      <Controller
        control={control}
        name="amount"
        render={({ field, fieldState }) => (
          <AmountField
            label={t('panelPayments.forms.amount')}
            currency={event.currency}
            value={field.value}
            onChangeText={field.onChange}
            hint={formatHint(field.value)}
            error={fieldState.error?.message}
            autoFocus={kind === 'acceptPart'}
            selectTextOnFocus
          />
        )}
      />
      {kind === 'record' && (
        <Controller
          control={control}
          name="method"
          render={({ field }) => (
            <MethodPicker
              label={t('panelPayments.forms.method')}
              methods={PAYMENT_METHODS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
    </ReviewForm>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSheetGuard } from '@/components/forms/GuardedSheet';
import {
  ReviewForm,
  type ReviewInputProps,
} from '@/components/payments/review/ReviewForm';
import { FormTextField } from '@/components/ui/FormTextField';
import { LIMITS } from '@/constants/limits';
import { sumAmounts } from '@/domain/payments/totals';
import { useEventFormat } from '@/hooks/useEventFormat';
import { rejectionFormSchema } from '@/schemas/paymentForms';

export function RejectionForm({
  event,
  payments,
  isPending,
  onSubmit,
  onCancel,
}: ReviewInputProps) {
  const { t } = useTranslation();
  const { formatCents } = useEventFormat(event);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(rejectionFormSchema),
    defaultValues: { reason: '' },
  });
  useSheetGuard(formState.isDirty);
  const submitForm = handleSubmit(({ reason }) =>
    onSubmit({ type: 'reject', reason }),
  );

  return (
    <ReviewForm
      submitLabel={t('panelPayments.forms.reject', {
        amount: formatCents(sumAmounts(payments)),
      })}
      submitVariant="danger"
      isPending={isPending}
      onSubmit={() => void submitForm()}
      onCancel={onCancel}
    >
      <FormTextField
        control={control}
        name="reason"
        label={t('panelPayments.forms.reason')}
        hint={t('panelPayments.forms.reasonHint')}
        counterLimit={LIMITS.noteLength}
        autoFocus
      />
    </ReviewForm>
  );
}

import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { PAYMENT_METHODS, type PaymentMethod } from '@/constants/payments';

type AcceptedMethodsFieldProps = {
  label: string;
  hint: string;
  values: PaymentMethod[];
  onChange: (methods: PaymentMethod[]) => void;
};

export function AcceptedMethodsField({
  hint,
  ...groupProps
}: AcceptedMethodsFieldProps) {
  const { t } = useTranslation();
  const options = PAYMENT_METHODS.map((method) => ({
    value: method,
    label: t(`ledger.methods.${method}`),
  }));

  return (
    <Stack gap="sm">
      <ChipGroup {...groupProps} isMultiple options={options} />
      <Text variant="caption" tone="secondary">
        {hint}
      </Text>
    </Stack>
  );
}

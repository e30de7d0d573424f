import { useTranslation } from 'react-i18next';
import { METHOD_ICONS } from '@/components/payments/methodIcons';
import { ChipGroup } from '@/components/ui/ChipGroup';
import type { PaymentMethod } from '@/constants/payments';

type MethodPickerProps = {
  label: string;
  methods: readonly PaymentMethod[];
  value: PaymentMethod | null;
  onChange: (method: PaymentMethod) => void;
  error?: string;
};

export function MethodPicker({ methods, ...groupProps }: MethodPickerProps) {
  const { t } = useTranslation();
  const options = methods.map((method) => ({
    value: method,
    label: t(`ledger.methods.${method}`),
    icon: METHOD_ICONS[method],
  }));
  return <ChipGroup {...groupProps} options={options} />;
}

import { useTranslation } from 'react-i18next';
import { useSchemaErrors } from '@/components/forms/useSchemaErrors';
import { METHOD_ICONS } from '@/components/payments/methodIcons';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { TextField } from '@/components/ui/TextField';
import type { PaymentMethod } from '@/constants/payments';
import { parsePhone } from '@/schemas/contact';
import {
  paymentInstructionSchema,
  type PaymentInstruction,
} from '@/schemas/paymentInstruction';

type PaymentInstructionCardProps = {
  value: PaymentInstruction;
  onChange: (value: PaymentInstruction) => void;
  shouldShowErrors: boolean;
};

const DESTINATION_INPUT_PROPS = {
  bizum: { inputMode: 'tel' },
  transfer: { autoCapitalize: 'characters' },
  link: { inputMode: 'url', autoCapitalize: 'none', placeholder: 'https://' },
} as const;

function hasDestination(
  method: PaymentMethod,
): method is keyof typeof DESTINATION_INPUT_PROPS {
  return method in DESTINATION_INPUT_PROPS;
}

/** Only a hint, because Bizum also has short codes for charities. */
function hasUnusualBizumNumber({
  method,
  destination,
}: PaymentInstruction): boolean {
  return (
    method === 'bizum' &&
    destination !== null &&
    parsePhone(destination, 'ES') === null
  );
}

export function PaymentInstructionCard({
  value,
  onChange,
  shouldShowErrors,
}: PaymentInstructionCardProps) {
  const { t } = useTranslation();
  const getError = useSchemaErrors(
    paymentInstructionSchema,
    value,
    shouldShowErrors,
  );
  const { method } = value;
  const title = t(`ledger.methods.${method}`);

  function getFieldProps(field: 'destination' | 'collector' | 'note') {
    return {
      value: value[field] ?? '',
      onChangeText: (text: string) =>
        onChange({ ...value, [field]: text || null }),
      error: getError(field),
    };
  }

  return (
    <Card role="group" aria-label={title}>
      <CardHeader icon={METHOD_ICONS[method]} tone="teal" title={title} />
      {hasDestination(method) && (
        <TextField
          label={t(`settings.howToPay.destinations.${method}`)}
          hint={
            hasUnusualBizumNumber(value)
              ? t('settings.howToPay.bizumUnusual')
              : undefined
          }
          autoCorrect={false}
          {...DESTINATION_INPUT_PROPS[method]}
          {...getFieldProps('destination')}
        />
      )}
      <TextField
        label={t('settings.howToPay.collector')}
        placeholder={t('settings.howToPay.collectorPlaceholder')}
        autoCapitalize="words"
        {...getFieldProps('collector')}
      />
      <TextField
        label={t('settings.howToPay.note')}
        placeholder={t('settings.howToPay.notePlaceholder')}
        multiline
        {...getFieldProps('note')}
      />
    </Card>
  );
}

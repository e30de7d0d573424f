import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AcceptedMethodsField } from '@/components/editor/AcceptedMethodsField';
import { AmountField } from '@/components/forms/AmountField';
import { DeadlineField } from '@/components/questions/DeadlineField';
import { Collapsible } from '@/components/ui/Collapsible';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { useValidationMessage } from '@/components/ui/useValidationMessage';
import { hasPrice } from '@/domain/draft/eventDraft';
import {
  CAPACITY_BELOW_TAKEN_ERROR,
  type DraftContext,
  type FieldErrors,
} from '@/domain/draft/parseDraft';
import type { TermsDraft } from '@/schemas/eventDraft';

type PaymentFieldsProps = {
  value: TermsDraft;
  onChange: (patch: Partial<TermsDraft>) => void;
  context: DraftContext;
  errors: FieldErrors;
};

type TermsFieldsProps = PaymentFieldsProps & {
  priceLabel: string;
  capacityLabel: string;
  takenCount?: number;
};

const MIN_COLUMN_WIDTH = 132;

function PaymentFields({
  value,
  onChange,
  context,
  errors,
}: PaymentFieldsProps) {
  const { t } = useTranslation();
  const translateError = useValidationMessage();
  const hasDeposit = value.deposit.trim() !== '';

  return (
    <Collapsible
      title={t('questions.terms.paymentOptions')}
      isInitiallyOpen={
        hasDeposit || value.payDeadline !== null || value.methods.length > 0
      }
      shouldOpen={
        errors.depositCents !== undefined ||
        errors.depositDeadline !== undefined ||
        errors.payDeadline !== undefined
      }
    >
      <AmountField
        label={t('questions.terms.deposit')}
        hint={t('questions.terms.depositHint')}
        currency={context.currency}
        value={value.deposit}
        onChangeText={(deposit) => onChange({ deposit })}
        error={translateError(errors.depositCents)}
      />
      {hasDeposit && (
        <DeadlineField
          label={t('questions.terms.depositDeadline')}
          value={value.depositDeadline}
          onChange={(depositDeadline) => onChange({ depositDeadline })}
          timeZone={context.timeZone}
          error={translateError(errors.depositDeadline)}
        />
      )}
      <DeadlineField
        label={t('questions.terms.payDeadline')}
        value={value.payDeadline}
        onChange={(payDeadline) => onChange({ payDeadline })}
        timeZone={context.timeZone}
        error={translateError(errors.payDeadline)}
      />
      <AcceptedMethodsField
        label={t('questions.terms.methods')}
        hint={t('questions.terms.methodsHint')}
        values={value.methods}
        onChange={(methods) => onChange({ methods })}
      />
    </Collapsible>
  );
}

/** The price and capacity of an option or of going. The payment fields appear once there is a price. */
export function TermsFields({
  priceLabel,
  capacityLabel,
  takenCount = 0,
  ...paymentProps
}: TermsFieldsProps) {
  const { t } = useTranslation();
  const translateError = useValidationMessage();
  const { fontScale } = useWindowDimensions();
  const { value, onChange, context, errors } = paymentProps;
  const columnStyle = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_COLUMN_WIDTH * fontScale,
  };

  return (
    <Stack gap="xs">
      <Row gap="md" align="flex-start" isWrapping>
        <View style={columnStyle}>
          <AmountField
            label={priceLabel}
            placeholder={t('questions.terms.noPrice')}
            currency={context.currency}
            value={value.price}
            onChangeText={(price) => onChange({ price })}
            error={translateError(errors.priceCents)}
          />
        </View>
        <View style={columnStyle}>
          <TextField
            label={capacityLabel}
            placeholder={t('questions.terms.noCapacity')}
            inputMode="numeric"
            value={value.capacity}
            onChangeText={(capacity) => onChange({ capacity })}
            hint={
              takenCount > 0
                ? t('questions.options.taken', { count: takenCount })
                : undefined
            }
            error={
              errors.capacity === CAPACITY_BELOW_TAKEN_ERROR
                ? t(CAPACITY_BELOW_TAKEN_ERROR, { count: takenCount })
                : translateError(errors.capacity)
            }
          />
        </View>
      </Row>
      {hasPrice(value) && <PaymentFields {...paymentProps} />}
    </Stack>
  );
}

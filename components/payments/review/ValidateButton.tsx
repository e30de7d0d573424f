import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  FULL_VALIDATION,
  usePaymentReview,
} from '@/components/payments/review/usePaymentReview';
import { IconButton } from '@/components/ui/IconButton';
import { showToast } from '@/components/ui/showToast';
import { sizes } from '@/constants/theme';
import type { PaymentGroup } from '@/domain/payments/paymentList';
import { sumAmounts } from '@/domain/payments/totals';
import type { EventFormat } from '@/hooks/useEventFormat';
import { useTheme } from '@/hooks/useTheme';
import type { EventRecord } from '@/schemas/event';

type ValidateButtonProps = PaymentGroup & {
  event: EventRecord;
  format: EventFormat;
  /** Names `payments` for screen readers. */
  subject: string;
};

/** Validates the declared `payments` in one tap. */
export function ValidateButton({
  event,
  party,
  payments,
  format,
  subject,
}: ValidateButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { run, isPending, errorMessage } = usePaymentReview(event);

  useEffect(() => {
    if (errorMessage !== null) showToast(errorMessage, 'danger');
  }, [errorMessage]);

  if (isPending) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  return (
    <IconButton
      icon="check"
      label={t('panelPayments.validateFor', {
        amount: format.formatCents(sumAmounts(payments)),
        subject,
      })}
      isTinted
      onPress={() => void run(FULL_VALIDATION, [{ party, payments }])}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
});

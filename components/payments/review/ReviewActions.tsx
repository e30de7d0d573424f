import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ErrorBanner } from '@/components/forms/ErrorBanner';
import { ReceiptForm } from '@/components/payments/review/ReceiptForm';
import { RejectionForm } from '@/components/payments/review/RejectionForm';
import { REVIEW_BUTTONS } from '@/components/payments/review/reviewButtons';
import type { ReviewInputProps } from '@/components/payments/review/ReviewForm';
import { TransferForm } from '@/components/payments/review/TransferForm';
import { usePaymentReview } from '@/components/payments/review/usePaymentReview';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import type { PaymentGroup } from '@/domain/payments/paymentList';
import {
  listReviewActions,
  type ReviewAction,
  type ReviewActionKind,
} from '@/domain/payments/reviewActions';
import { sumAmounts } from '@/domain/payments/totals';
import { useEventFormat } from '@/hooks/useEventFormat';
import type { PaymentReview } from '@/schemas/commands';
import type { EventRecord } from '@/schemas/event';

type ReviewActionsProps = PaymentGroup & {
  event: EventRecord;
  onReviewed?: () => void;
};

function ActionForm({
  kind,
  ...formProps
}: ReviewInputProps & { kind: ReviewActionKind }) {
  switch (kind) {
    case 'record':
    case 'acceptPart':
      return <ReceiptForm {...formProps} kind={kind} />;
    case 'reject':
      return <RejectionForm {...formProps} />;
    case 'transfer':
      return <TransferForm {...formProps} />;
    default:
      return null;
  }
}

/** An administrator's buttons for `payments`. An action that needs input replaces them with its form. */
export function ReviewActions({
  event,
  party,
  payments,
  onReviewed,
}: ReviewActionsProps) {
  const { t } = useTranslation();
  const { formatCents } = useEventFormat(event);
  const { run, isPending, errorMessage, clearError } = usePaymentReview(event);
  const [activeKind, setActiveKind] = useState<ReviewActionKind | null>(null);
  const actions = listReviewActions(party, payments);
  const formAction = actions.find(
    ({ kind }) => kind === activeKind && REVIEW_BUTTONS[kind].review === null,
  );

  async function submitReview(action: ReviewAction, review: PaymentReview) {
    const hasSucceeded = await run(review, [
      { party, payments: action.payments },
    ]);
    if (!hasSucceeded) return;
    setActiveKind(null);
    onReviewed?.();
  }

  function startAction(action: ReviewAction) {
    const { review } = REVIEW_BUTTONS[action.kind];
    clearError();
    setActiveKind(action.kind);
    if (review) void submitReview(action, review);
  }

  function cancelAction() {
    clearError();
    setActiveKind(null);
  }

  function renderButton(action: ReviewAction) {
    const { icon, variant } = REVIEW_BUTTONS[action.kind];
    return (
      <Button
        key={action.kind}
        label={t(`panelPayments.actions.${action.kind}`, {
          amount: formatCents(sumAmounts(action.payments)),
        })}
        icon={icon}
        variant={variant}
        isSmall
        isLoading={isPending && action.kind === activeKind}
        isDisabled={isPending && action.kind !== activeKind}
        style={variant === 'primary' ? styles.primaryButton : styles.button}
        onPress={() => startAction(action)}
      />
    );
  }

  return (
    <Stack>
      <ErrorBanner message={errorMessage} />
      {formAction ? (
        <ActionForm
          {...formAction}
          event={event}
          party={party}
          isPending={isPending}
          onSubmit={(review) => void submitReview(formAction, review)}
          onCancel={cancelAction}
        />
      ) : (
        <Row isWrapping>{actions.map(renderButton)}</Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  primaryButton: { width: '100%' },
});

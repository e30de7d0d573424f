import { compareDeadlines } from '@/domain/dates';
import {
  getUndoStep,
  type UndoStep,
} from '@/domain/payments/applyPaymentReview';
import {
  isDeclared,
  isOwed,
  isPaid,
  needsReview,
} from '@/domain/payments/status';
import type { Party } from '@/schemas/party';
import type { Payment } from '@/schemas/payment';

const REVIEW_STAGES = ['review', 'declared', 'unpaid', 'settled'] as const;
type ReviewStage = (typeof REVIEW_STAGES)[number];

export type ReviewActionKind =
  | 'transfer'
  | 'returned'
  | 'kept'
  | 'keptDebt'
  | 'validate'
  | 'acceptPart'
  | 'reject'
  | 'record'
  | 'waive'
  | 'undoValidation'
  | 'undoWaiver'
  | 'undoResolution';

/** An action, with the payments that are eligible for it. */
export type ReviewAction = { kind: ReviewActionKind; payments: Payment[] };

function getReviewStage(payment: Payment): ReviewStage {
  if (needsReview(payment)) return 'review';
  if (isDeclared(payment)) return 'declared';
  return isOwed(payment) ? 'unpaid' : 'settled';
}

/** Partitions `payments` by the decision that they await, most urgent first. Omits empty stages. */
export function groupPaymentsByStage(
  payments: readonly Payment[],
): { stage: ReviewStage; payments: Payment[] }[] {
  return REVIEW_STAGES.map((stage) => ({
    stage,
    payments: payments.filter((payment) => getReviewStage(payment) === stage),
  })).filter((group) => group.payments.length > 0);
}

/** Returns the payments that flagged money can be put toward. */
export function listTransferTargets(party: Party): Payment[] {
  return party.payments.filter((payment) => isOwed(payment) && !payment.flag);
}

/** Returns the payments of the most recent review that can be undone. */
function listLastReviewedPayments(payments: Payment[]): Payment[] {
  const undoable = payments.filter((payment) => getUndoStep(payment) !== null);
  const lastReviewedAt = Math.max(
    ...undoable.map(({ reviewedAt }) => reviewedAt ?? 0),
  );
  return undoable.filter(
    ({ reviewedAt }) => (reviewedAt ?? 0) === lastReviewedAt,
  );
}

/**
 * Lists what an administrator can do with `payments`. Each action has its
 * payments by deadline, so a partial amount covers the earliest first.
 */
export function listReviewActions(
  party: Party,
  payments: readonly Payment[],
): ReviewAction[] {
  const sorted = [...payments].sort((first, second) =>
    compareDeadlines(first.dueAt, second.dueAt),
  );
  const declared = sorted.filter(isDeclared);
  const owed = sorted.filter(isOwed);
  const credits = sorted.filter(isPaid).filter(needsReview);
  const listUndoablePayments = (step: UndoStep) =>
    listLastReviewedPayments(sorted).filter(
      (payment) => getUndoStep(payment) === step,
    );

  const actions: ReviewAction[] = [
    {
      kind: 'transfer',
      payments: listTransferTargets(party).length > 0 ? credits : [],
    },
    { kind: 'returned', payments: credits },
    { kind: 'kept', payments: credits },
    { kind: 'keptDebt', payments: owed.filter(needsReview) },
    { kind: 'validate', payments: declared },
    { kind: 'acceptPart', payments: declared },
    { kind: 'reject', payments: declared },
    { kind: 'record', payments: owed },
    { kind: 'waive', payments: owed },
    { kind: 'undoValidation', payments: listUndoablePayments('validation') },
    { kind: 'undoWaiver', payments: listUndoablePayments('waiver') },
    { kind: 'undoResolution', payments: listUndoablePayments('resolution') },
  ];
  return actions.filter((action) => action.payments.length > 0);
}

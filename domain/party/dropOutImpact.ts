import type { TFunction } from 'i18next';
import { findOption } from '@/domain/event/questions';
import { setAttendance } from '@/domain/party/attendance';
import {
  findAnswerRestriction,
  type CommandContext,
} from '@/domain/party/commandContext';
import { getHeldOptionIds } from '@/domain/party/persons';
import { reconcileParty } from '@/domain/party/reconcileParty';
import { computePaymentTotals } from '@/domain/payments/totals';
import type { Party } from '@/schemas/party';

type DropOutImpact = {
  /** Places of options that have a capacity, going included. */
  placeCount: number;
  answerCount: number;
  waitingCount: number;
  /** Owed before, and no longer. */
  droppedCents: number;
  paidCents: number;
  /** Still owed, because the question had closed. */
  debtCents: number;
  /** A deadline stops the actor from choosing the same again. */
  isFinal: boolean;
};

/** Returns what the persons lose if they stop going. */
export function computeDropOutImpact(
  party: Party,
  personIds: string[],
  context: CommandContext,
): DropOutImpact {
  const { event, now } = context;
  const persons = party.persons.filter(({ id }) => personIds.includes(id));
  const heldEntries = persons
    .flatMap(getHeldOptionIds)
    .flatMap((optionId) => findOption(event, optionId) ?? []);
  const computeTotals = ({ payments }: Party) =>
    computePaymentTotals(
      payments.filter(({ personId }) => personIds.includes(personId)),
      now,
    );
  const totalsAfter = computeTotals(
    reconcileParty(setAttendance(party, personIds, 'no', context), event),
  );

  return {
    placeCount: heldEntries.filter(({ option }) => option.capacity !== null)
      .length,
    answerCount: persons.flatMap(({ answers }) => answers).length,
    waitingCount: persons.flatMap(({ waiting }) => waiting).length,
    droppedCents: computeTotals(party).owedCents - totalsAfter.owedCents,
    paidCents: totalsAfter.declaredCents + totalsAfter.validatedCents,
    debtCents: totalsAfter.owedCents,
    isFinal: heldEntries.some(
      ({ question }) =>
        findAnswerRestriction(question, context) === 'deadlinePassed',
    ),
  };
}

/** Returns an empty string if nothing is lost. */
export function describeDropOutImpact(
  impact: DropOutImpact,
  formatCents: (cents: number) => string,
  t: TFunction,
): string {
  const {
    placeCount,
    answerCount,
    waitingCount,
    droppedCents,
    paidCents,
    debtCents,
  } = impact;
  return [
    placeCount > 0 && t('event.dropOut.places', { count: placeCount }),
    answerCount > 0 && t('event.dropOut.answers', { count: answerCount }),
    waitingCount > 0 && t('event.dropOut.waits', { count: waitingCount }),
    droppedCents > 0 &&
      t('event.dropOut.dropped', { amount: formatCents(droppedCents) }),
    paidCents > 0 &&
      t('event.dropOut.paid', { amount: formatCents(paidCents) }),
    debtCents > 0 &&
      t('event.dropOut.debt', { amount: formatCents(debtCents) }),
    impact.isFinal && t('event.dropOut.final'),
  ]
    .filter(Boolean)
    .join(' ');
}

import type { EventContent } from '@/schemas/event';
import type { Party } from '@/schemas/party';
import { reconcileParty } from '@/domain/party/reconcileParty';
import { isOwed, isPaid, needsReview } from '@/domain/payments/status';
import { sumAmounts } from '@/domain/payments/totals';

type PartyImpact = {
  reconciledParty: Party;
  /** One entry for each person and question that loses an answer. */
  lostAnswers: { personId: string; questionId: string }[];
  /** The price of everything that the party has chosen, waivers aside. */
  priceCents: { before: number; after: number };
  owedCents: { before: number; after: number };
  /** Paid money that no answer accounts for. */
  refundableCents: { before: number; after: number };
};

function listLostAnswers(
  before: Party,
  after: Party,
): PartyImpact['lostAnswers'] {
  return before.persons.flatMap((person, index) => {
    const { answers, texts } = after.persons[index] ?? person;
    const questionIds = new Set([
      ...person.answers
        .filter((answer) => !answers.includes(answer))
        .map(({ questionId }) => questionId),
      ...Object.keys(person.texts).filter(
        (questionId) => texts[questionId] === undefined,
      ),
    ]);
    return [...questionIds].map((questionId) => ({
      personId: person.id,
      questionId,
    }));
  });
}

/** Returns what `content` does to a party. The editor previews it; the server applies it. */
export function computePartyImpact(
  party: Party,
  content: EventContent,
): PartyImpact {
  const reconciledParty = reconcileParty(party, content);
  const sumBeforeAndAfter = (isIncluded: typeof isOwed) => ({
    before: sumAmounts(party.payments.filter(isIncluded)),
    after: sumAmounts(reconciledParty.payments.filter(isIncluded)),
  });
  return {
    reconciledParty,
    lostAnswers: listLostAnswers(party, reconciledParty),
    priceCents: sumBeforeAndAfter(
      ({ flag, isWaived }) => flag === null && !isWaived,
    ),
    owedCents: sumBeforeAndAfter(isOwed),
    refundableCents: sumBeforeAndAfter(
      (payment) => isPaid(payment) && needsReview(payment),
    ),
  };
}

import { computePartyImpact } from '@/domain/event/editImpact';
import { getPartyName } from '@/domain/party/persons';
import type { EventContent } from '@/schemas/event';
import type { Party } from '@/schemas/party';

export type AffectedParty = {
  id: string;
  name: string;
  /** The persons who lose at least one answer. */
  unansweredNames: string[];
  owedCents: { before: number; after: number };
  /** Paid money that the edit flags for review. */
  refundCents: number;
};

function toAffectedParty(party: Party, content: EventContent): AffectedParty {
  const { lostAnswers, owedCents, refundableCents } = computePartyImpact(
    party,
    content,
  );
  return {
    id: party.id,
    name: getPartyName(party),
    unansweredNames: party.persons
      .filter(({ id }) => lostAnswers.some(({ personId }) => personId === id))
      .map(({ name }) => name),
    owedCents,
    refundCents: Math.max(0, refundableCents.after - refundableCents.before),
  };
}

/** Lists the parties whose answers or money change if `content` is saved. */
export function listAffectedParties(
  parties: Party[],
  content: EventContent,
): AffectedParty[] {
  return parties
    .map((party) => toAffectedParty(party, content))
    .filter(
      ({ unansweredNames, owedCents, refundCents }) =>
        unansweredNames.length > 0 ||
        owedCents.before !== owedCents.after ||
        refundCents > 0,
    );
}

export function computeImpactTotals(parties: AffectedParty[]) {
  const sumBy = (getValue: (party: AffectedParty) => number) =>
    parties.reduce((total, party) => total + getValue(party), 0);
  return {
    unansweredCount: sumBy(({ unansweredNames }) => unansweredNames.length),
    owedIncreaseCents: sumBy(({ owedCents }) =>
      Math.max(0, owedCents.after - owedCents.before),
    ),
    owedDecreaseCents: sumBy(({ owedCents }) =>
      Math.max(0, owedCents.before - owedCents.after),
    ),
    refundCents: sumBy(({ refundCents }) => refundCents),
  };
}

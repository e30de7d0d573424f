import type { Member } from '@/schemas/member';
import type { Party } from '@/schemas/party';
import { compareNames } from './names';
import { getPartyName } from './party/persons';
import { normalizeForSearch } from './search';

export type PromotionCandidate = {
  party: Party;
  name: string;
  searchText: string;
};

/** Returns the joined guests who have no role yet, sorted by shown name. */
export function listPromotionCandidates(
  parties: Party[],
  administrators: Pick<Member, 'partyId'>[],
): PromotionCandidate[] {
  const administratorIds = new Set(
    administrators.map(({ partyId }) => partyId),
  );
  return parties
    .filter(
      ({ id, status, hasMember }) =>
        status === 'active' && hasMember && !administratorIds.has(id),
    )
    .map((party) => {
      const name = getPartyName(party);
      return { party, name, searchText: normalizeForSearch(name) };
    })
    .sort((first, second) => compareNames(first.name, second.name));
}

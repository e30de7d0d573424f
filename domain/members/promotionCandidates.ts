import { getPartyName } from '@/domain/party/persons';
import { sortPartiesByName } from '@/domain/party/sortParties';
import { normalizeForSearch } from '@/domain/text/search';
import type { Member } from '@/schemas/member';
import type { Party } from '@/schemas/party';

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
  return sortPartiesByName(parties)
    .filter(
      ({ id, status, hasMember }) =>
        status === 'active' && hasMember && !administratorIds.has(id),
    )
    .map((party) => {
      const name = getPartyName(party);
      return { party, name, searchText: normalizeForSearch(name) };
    });
}

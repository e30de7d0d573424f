import { memoizeByIdentity } from '@/domain/memoizeByIdentity';
import { getNameSortKey } from '@/domain/names/shownName';
import type { Party } from '@/schemas/party';

const getSortEntry = memoizeByIdentity((party: Party) => ({
  party,
  sortKey: getNameSortKey(party.persons[0].name),
}));

/** Sorts by shown name, then by name mark. The result is cached, so it must not be mutated. */
export const sortPartiesByName = memoizeByIdentity(
  (parties: readonly Party[]): readonly Party[] =>
    parties
      .map(getSortEntry)
      .sort((first, second) => {
        if (first.sortKey === second.sortKey)
          return first.party.nameMark - second.party.nameMark;
        return first.sortKey < second.sortKey ? -1 : 1;
      })
      .map(({ party }) => party),
);

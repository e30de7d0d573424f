import type { TFunction } from 'i18next';
import { memoizeByIdentity } from '@/domain/memoizeByIdentity';
import {
  getAttendanceStatus,
  getPartyName,
  type AttendanceStatus,
} from '@/domain/party/persons';
import { sortPartiesByName } from '@/domain/party/sortParties';
import { createSearchMatcher, normalizeForSearch } from '@/domain/text/search';
import type { Party, Person } from '@/schemas/party';

/** One person of a party. Its identity lasts as long as the party's, so rows can be memoized on it. */
export type Attendee = {
  id: string;
  party: Party;
  person: Person;
  status: AttendanceStatus;
  /** A companion's text includes their guest's shown name. */
  searchText: string;
};

export const listPartyAttendees = memoizeByIdentity(
  (party: Party): Attendee[] =>
    party.persons.map((person) => {
      const otherName = person.isSelf
        ? (party.sharedFullName ?? '')
        : person.name;
      return {
        id: `${party.id}/${person.id}`,
        party,
        person,
        status: getAttendanceStatus(person),
        searchText: normalizeForSearch(`${getPartyName(party)} ${otherName}`),
      };
    }),
);

/** Returns the parties that have not left or been removed, sorted by shown name. */
export const listActiveParties = memoizeByIdentity(
  (parties: Party[]): Party[] =>
    sortPartiesByName(parties).filter(({ status }) => status === 'active'),
);

/** Returns everybody in an active party, each guest followed by their companions. */
export const listAttendees = memoizeByIdentity((parties: Party[]): Attendee[] =>
  listActiveParties(parties).flatMap(listPartyAttendees),
);

export function searchAttendees(
  attendees: Attendee[],
  query: string,
): Attendee[] {
  if (query === '') return attendees;
  const isMatch = createSearchMatcher(query);
  return attendees.filter(({ searchText }) => isMatch(searchText));
}

export function searchParties(parties: Party[], query: string): Party[] {
  if (query === '') return parties;
  const isMatch = createSearchMatcher(query);
  return parties.filter((party) =>
    listPartyAttendees(party).some(({ searchText }) => isMatch(searchText)),
  );
}

/** Example: "Ana, with Pepe" for Pepe's companion Ana. */
export function formatAttendeeName(
  { party, person }: Attendee,
  t: TFunction,
): string {
  const guest = getPartyName(party);
  return person.isSelf
    ? guest
    : t('panel.companionName', { name: person.name, guest });
}

export function listGoingPersons(party: Party): Person[] {
  return party.persons.filter(({ attending }) => attending === 'yes');
}

/** Some of one party's people. `id` is the party's. */
export type PartySubset = {
  id: string;
  party: Party;
  hasGuest: boolean;
  companionNames: string[];
};

export function groupByParty(attendees: Attendee[]): PartySubset[] {
  const subsets = new Map<Party, PartySubset>();
  for (const { party, person } of attendees) {
    const subset = subsets.get(party) ?? {
      id: party.id,
      party,
      hasGuest: false,
      companionNames: [],
    };
    if (person.isSelf) subset.hasGuest = true;
    else subset.companionNames.push(person.name);
    subsets.set(party, subset);
  }
  return [...subsets.values()];
}

import { getPartyName, listReferences } from '@/domain/party/persons';
import { createSearchMatcher, normalizeForSearch } from '@/domain/text/search';
import type { Party } from '@/schemas/party';

/** Matches "km042" in normalized text, also as "km 042", "km-042" and "kmo42". */
const REFERENCE_PATTERN = /([a-z]{2})[ ._#/-]{0,3}(o{0,2}\d+)/g;

/** Returns the normalized text that a query's words are matched against. */
export function buildPaymentSearchText(party: Party): string {
  const terms = [
    getPartyName(party),
    ...listReferences(party),
    party.sharedFullName,
    ...party.persons.map(({ name }) => name),
    ...party.payments.flatMap(({ companionName, note }) => [
      companionName,
      note,
    ]),
  ];
  return normalizeForSearch([...new Set(terms)].filter(Boolean).join(' '));
}

function findReferences(query: string): string[] {
  return Array.from(
    normalizeForSearch(query).matchAll(REFERENCE_PATTERN),
    ([, letters = '', digits = '']) =>
      letters.toUpperCase() + digits.replace(/o/g, '0'),
  );
}

/**
 * Returns a predicate that accepts a party whose `searchText` has every word of
 * `query`, or whose reference occurs anywhere in `query`, as in a pasted bank line.
 */
export function createPaymentMatcher(query: string) {
  const matchesWords = createSearchMatcher(query);
  const references = findReferences(query);
  return ({ party, searchText }: { party: Party; searchText: string }) =>
    listReferences(party).some((reference) => references.includes(reference)) ||
    matchesWords(searchText);
}

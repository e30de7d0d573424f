import { memoizeByIdentity } from '@/domain/memoizeByIdentity';
import { getNameKey } from '@/domain/names/shownName';
import { listActiveParties } from '@/domain/panel/attendees';
import { normalizeForSearch } from '@/domain/text/search';
import type { Party } from '@/schemas/party';

/** The ids of the parties that each party probably duplicates, by party id. Symmetric. */
export type LikelyDuplicates = ReadonlyMap<string, string[]>;

/** Bounds the pairs per party and key, which keeps the search linear. */
const MAX_MATCH_COUNT = 3;
const WORD_SEPARATOR = /[\s,.'-]+/;

function joinWords(words: string[]): string {
  return [...words].sort().join(' ');
}

/** "ana garcia lopez" yields "ana", "ana g", "ana garcia", "ana garcia l" and "ana lopez". */
function listShortKeys(words: string[]): string[] {
  const [firstWord = '', ...laterWords] = words;
  return laterWords.flatMap((word, index) => {
    const prefix = words.slice(0, index + 1);
    return [prefix, [...prefix, word.charAt(0)], [firstWord, word]].map(
      joinWords,
    );
  });
}

const getNameKeys = memoizeByIdentity((party: Party) => {
  const wordLists = [party.persons[0].name, party.sharedFullName]
    .filter((name) => name !== null)
    .map((name) =>
      normalizeForSearch(name).split(WORD_SEPARATOR).filter(Boolean),
    )
    .filter((words) => words.length > 0);
  return {
    fullKeys: [...new Set([party.nameKey, ...wordLists.map(joinWords)])],
    shortKeys: [...new Set(wordLists.flatMap(listShortKeys))],
  };
});

function addToIndex<Value>(
  index: Map<string, Value[]>,
  key: string,
  value: Value,
) {
  const bucket = index.get(key);
  if (bucket) bucket.push(value);
  else index.set(key, [value]);
}

export function getPairKey(first: Party, second: Party): string {
  return [first.id, second.id].sort().join('/');
}

/**
 * Pairs parties with the same name, ignoring case, accents and word order. A
 * shortened name ("Ana G.") counts only between a party that an administrator
 * added and one that joined, and only if it fits few parties. So does a listed
 * companion with the name of a guest who joined.
 */
export function findLikelyDuplicates(
  parties: Party[],
  dismissedPairKeys: readonly string[] = [],
): LikelyDuplicates {
  const duplicates = new Map<string, string[]>();
  const visitedPairKeys = new Set(dismissedPairKeys);
  const partiesByFullKey = new Map<string, Party[]>();
  const partiesByShortKey = new Map<string, Party[]>();

  function addPair(first: Party, second: Party) {
    const pairKey = getPairKey(first, second);
    if (visitedPairKeys.has(pairKey)) return;
    visitedPairKeys.add(pairKey);
    addToIndex(duplicates, first.id, second.id);
    addToIndex(duplicates, second.id, first.id);
  }

  for (const party of listActiveParties(parties)) {
    const { fullKeys, shortKeys } = getNameKeys(party);
    for (const key of fullKeys) {
      for (const match of partiesByFullKey.get(key)?.slice(-MAX_MATCH_COUNT) ??
        [])
        addPair(match, party);
      addToIndex(partiesByFullKey, key, party);
    }
    for (const key of shortKeys) addToIndex(partiesByShortKey, key, party);
  }

  for (const [key, shortNamedParties] of partiesByFullKey) {
    const matches = partiesByShortKey.get(key);
    if (!matches || matches.length > MAX_MATCH_COUNT) continue;
    for (const party of shortNamedParties) {
      for (const match of matches)
        if (match.hasMember !== party.hasMember) addPair(match, party);
    }
  }

  for (const party of listActiveParties(parties).filter(
    ({ hasMember }) => !hasMember,
  )) {
    for (const companion of party.persons.slice(1)) {
      const matches = partiesByFullKey.get(getNameKey(companion.name)) ?? [];
      for (const match of matches.slice(-MAX_MATCH_COUNT))
        if (match.hasMember) addPair(match, party);
    }
  }
  return duplicates;
}

function hasSameMatchFields(party: Party, other: Party | undefined): boolean {
  return (
    party.id === other?.id &&
    party.status === other.status &&
    party.hasMember === other.hasMember &&
    party.sharedFullName === other.sharedFullName &&
    party.persons.length === other.persons.length &&
    party.persons.every(
      ({ name }, index) => name === other.persons[index]?.name,
    )
  );
}

/** Returns a `findLikelyDuplicates` that reuses its last result while only answers and payments change. */
export function createDuplicateFinder(
  dismissedPairKeys: readonly string[],
): (parties: Party[]) => LikelyDuplicates {
  let previousParties: Party[] = [];
  let duplicates: LikelyDuplicates = new Map();
  return (parties) => {
    const isUnchanged =
      parties.length === previousParties.length &&
      parties.every((party, index) =>
        hasSameMatchFields(party, previousParties[index]),
      );
    if (!isUnchanged)
      duplicates = findLikelyDuplicates(parties, dismissedPairKeys);
    previousParties = parties;
    return duplicates;
  };
}

import { PHONE } from '@/domain/guestImport/parsePartyText';
import { isPlaceholderName } from '@/domain/party/persons';
import { normalizeForSearch } from '@/domain/text/search';
import type { Party } from '@/schemas/party';

const REDACTION = '[…]';
const EMAIL = /[^\s,;:()<>]+@[^\s,;:()<>]+\.\p{L}+/gu;
/** The capture group makes `split` return separators at even indexes and words at odd ones. */
const WORD = /([\p{L}\p{M}\d]+)/u;
const LOWERCASE_START = /^\p{Ll}/u;
const MAX_NAME_WORD_COUNT = 8;
/** A shorter first word is often an article or a negation: "La Rubia", "No Show". */
const MIN_FIRST_NAME_LENGTH = 3;

function splitWords(text: string): string[] {
  return text
    .split(WORD)
    .filter((_, index) => index % 2 === 1)
    .map(normalizeForSearch);
}

/** Returns the normalized whole names and first names in `party`. */
function listNameKeys(party: Party): string[] {
  return [...party.persons.map(({ name }) => name), party.sharedFullName ?? '']
    .filter((name) => !isPlaceholderName(name))
    .map(splitWords)
    .filter((words) => words.length > 0)
    .flatMap((words) => [
      words.join(' '),
      ...words
        .slice(0, 1)
        .filter((word) => word.length >= MIN_FIRST_NAME_LENGTH),
    ]);
}

/** Returns the word count of the longest name that starts at `startIndex`, or 0. */
function countNameWords(
  words: string[],
  startIndex: number,
  isName: (key: string) => boolean,
): number {
  let wordCount = Math.min(MAX_NAME_WORD_COUNT, words.length - startIndex);
  while (
    wordCount > 0 &&
    !isName(words.slice(startIndex, startIndex + wordCount).join(' '))
  )
    wordCount -= 1;
  return wordCount;
}

function redactNames(
  text: string,
  isName: (key: string, isLowercase: boolean) => boolean,
): string {
  const segments = text.split(WORD);
  const words = splitWords(text);
  const output = [segments[0]];
  let wordIndex = 0;
  while (wordIndex < words.length) {
    const word = segments[2 * wordIndex + 1] ?? '';
    const nameWordCount = countNameWords(words, wordIndex, (key) =>
      isName(key, LOWERCASE_START.test(word)),
    );
    output.push(nameWordCount > 0 ? REDACTION : word);
    wordIndex += Math.max(1, nameWordCount);
    output.push(segments[2 * wordIndex]);
  }
  return output.join('');
}

/**
 * Returns a function that removes personal data from a free-text answer: phones,
 * emails, and every guest's whole name and first name. A lone surname stays, and so
 * does a lowercase word that is another party's name, as each can be an allergen ("Trigo", "kiwi").
 */
export function createRedactor(
  parties: Party[],
): (text: string, author: Party) => string {
  const eventKeys = new Set(parties.flatMap(listNameKeys));
  return (text, author) => {
    const partyKeys = listNameKeys(author);
    return redactNames(
      text.replace(EMAIL, REDACTION).replace(PHONE, REDACTION),
      (key, isLowercase) =>
        partyKeys.includes(key) ||
        (eventKeys.has(key) && (key.includes(' ') || !isLowercase)),
    );
  };
}

import { PHONE } from '@/domain/guestImport/parsePartyText';
import { isPlaceholderName } from '@/domain/party/persons';
import { normalizeForSearch } from '@/domain/text/search';
import type { Party } from '@/schemas/party';

const REDACTION = '[…]';
const EMAIL = /[^\s,;:()<>]+@[^\s,;:()<>]+\.\p{L}+/gu;
/** The capture group makes `split` return separators at even indexes and words at odd ones. */
const WORD = /([\p{L}\p{M}\d]+)/u;
const MAX_NAME_WORD_COUNT = 8;
/** A shorter first word is often an article or a negation: "La Rubia", "No Show". */
const MIN_FIRST_NAME_LENGTH = 3;

function splitWords(text: string): string[] {
  return text
    .split(WORD)
    .filter((_, index) => index % 2 === 1)
    .map(normalizeForSearch);
}

function listNames(party: Party): string[][] {
  return [...party.persons.map(({ name }) => name), party.sharedFullName ?? '']
    .filter((name) => !isPlaceholderName(name))
    .map(splitWords)
    .filter((words) => words.length > 0);
}

/** Returns the word count of the longest name that starts at `startIndex`, or 0. */
function measureName(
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

function redactNames(text: string, isName: (key: string) => boolean): string {
  const segments = text.split(WORD);
  const words = splitWords(text);
  const output = [segments[0]];
  let wordIndex = 0;
  while (wordIndex < words.length) {
    const nameWordCount = measureName(words, wordIndex, isName);
    output.push(nameWordCount > 0 ? REDACTION : segments[2 * wordIndex + 1]);
    wordIndex += Math.max(1, nameWordCount);
    output.push(segments[2 * wordIndex]);
  }
  return output.join('');
}

/**
 * Returns a function that removes personal data from a free-text answer: phones,
 * emails, the names and first names in the author's party, and anybody's name of
 * several words. Other single words stay, as a surname can be an allergen ("Trigo").
 */
export function createRedactor(
  parties: Party[],
): (text: string, author: Party) => string {
  const eventKeys = new Set(
    parties
      .flatMap(listNames)
      .filter((words) => words.length > 1)
      .map((words) => words.join(' ')),
  );
  return (text, author) => {
    const partyKeys = listNames(author).flatMap((words) => [
      words.join(' '),
      ...words
        .slice(0, 1)
        .filter((word) => word.length >= MIN_FIRST_NAME_LENGTH),
    ]);
    return redactNames(
      text.replace(EMAIL, REDACTION).replace(PHONE, REDACTION),
      (key) => eventKeys.has(key) || partyKeys.includes(key),
    );
  };
}

import {
  EVENT_CODE_ALPHABET,
  EVENT_CODE_DIGITS,
  EVENT_CODE_GROUP_LENGTH,
  EVENT_CODE_LENGTH,
  EVENT_CODE_LETTERS,
} from '@/constants/eventCode';
import { cleanLine } from '@/schemas/text';

type Candidate = { code: string; words: string[]; isLabeled: boolean };

const GROUP_COUNT = EVENT_CODE_LENGTH / EVENT_CODE_GROUP_LENGTH;
const LABEL_WORD_COUNT = 3;

const CODE = new RegExp(
  `^[${EVENT_CODE_ALPHABET}]{${EVENT_CODE_LENGTH}}$`,
  'i',
);
const GROUP = new RegExp(`.{1,${EVENT_CODE_GROUP_LENGTH}}`, 'g');
/** Also matches the percent-encoded path inside a mail client's redirect. */
const LINK_PATH = /(?:\/|%2F)e(?:\/|%2F)([a-z\d-]+)/gi;
const ANY_URL = /:\/\/\S+/g;
const DASH = /[\u2010-\u2015\u2212]/g;
const WORD = /[a-z\dÀ-ž]+(?:-[a-z\dÀ-ž]+)*/gi;
const LABEL = /\b(?:code|c[oó]digo)(?: is| es)?$/i;
const DRESS_CODE_LABEL = /\bdress code\b/i;
const CONSONANT_RUN = /[^AEUY\d]{4}/;
/** Frequent three-character words that consist of code characters. */
const COMMON_WORD =
  /^(?:the|and|are|use|see|get|has|was|can|but|new|yes|hey|any|day|que|una|usa|sus|tus|ven|vas|hay|mas|tue|wed|thu|sat|sun|jan|feb|mar|apr|abr|may|jun|aug|sep|dec|2nd|3rd|\dth|\d[ap]m|\d\dh)$/i;

function parseCode(text: string): string | null {
  const code = text.replace(/-/g, '');
  return CODE.test(code) ? code.toUpperCase() : null;
}

/** Lists each word, and each run of three groups, that has a code's format. */
function listCandidates(words: string[]): Candidate[] {
  return words.flatMap((word, index) => {
    const run = words.slice(index, index + GROUP_COUNT);
    const isGrouped = run.every(
      (group) => group.length === EVENT_CODE_GROUP_LENGTH,
    );
    const candidateWords = isGrouped ? run : [word];
    const code = parseCode(candidateWords.join(''));
    if (code === null) return [];
    const prefix = words
      .slice(Math.max(0, index - LABEL_WORD_COUNT), index)
      .join(' ');
    const isLabeled = LABEL.test(prefix) && !DRESS_CODE_LABEL.test(prefix);
    return { code, words: candidateWords, isLabeled };
  });
}

/** Returns 0 for prose and phone numbers, and more for a likelier code. */
function scoreCandidate({ code, words, isLabeled }: Candidate): number {
  const isAlphanumeric = /\d/.test(code) && /[A-Z]/.test(code);
  const isSingleWord = words.length === 1;
  const isUpperCase = !/[a-z]/.test(words.join(''));
  const commonWordCount = words.filter((word) => COMMON_WORD.test(word)).length;
  const isPlausible =
    isAlphanumeric ||
    isLabeled ||
    ((isSingleWord || isUpperCase) && CONSONANT_RUN.test(code));
  if (!isPlausible || commonWordCount > 1) return 0;

  // Each weight exceeds the sum of those after it.
  return (
    (isAlphanumeric ? 32 : 0) +
    (commonWordCount === 0 ? 16 : 0) +
    (isLabeled ? 8 : 0) +
    (isUpperCase ? 4 : 0) +
    (isSingleWord ? 2 : 0) +
    1
  );
}

/**
 * Finds an event code in typed or pasted text and returns it in upper case.
 * Precedence: an `/e/{code}` link, the most code-like part of a message, then
 * the whole text without separators.
 */
export function findEventCode(text: string): string | null {
  const input = cleanLine(text).normalize('NFKC').replace(DASH, '-');
  for (const [, pathSegment = ''] of input.matchAll(LINK_PATH)) {
    const code = parseCode(pathSegment);
    if (code) return code;
  }

  const words = input.replace(ANY_URL, ' ').match(WORD) ?? [];
  const [bestCandidate] = listCandidates(words)
    .filter((candidate) => scoreCandidate(candidate) > 0)
    .sort((first, second) => scoreCandidate(second) - scoreCandidate(first));
  return bestCandidate?.code ?? parseCode(words.join(''));
}

/**
 * Generates a code that starts with a letter and a digit, so that it is never a
 * word or a phone number. `getRandomInteger` must be cryptographically secure.
 */
export function generateEventCode(
  getRandomInteger: (maxExclusive: number) => number,
): string {
  const leadingAlphabets = [EVENT_CODE_LETTERS, EVENT_CODE_DIGITS];
  return Array.from({ length: EVENT_CODE_LENGTH }, (_, index) => {
    const alphabet = leadingAlphabets[index] ?? EVENT_CODE_ALPHABET;
    return alphabet.charAt(getRandomInteger(alphabet.length));
  }).join('');
}

/** Example: "K7M 3Q9 TXA". */
export function formatEventCode(code: string): string {
  return (code.match(GROUP) ?? []).join(' ');
}

export function buildEventLink(origin: string, code: string): string {
  return `${origin.replace(/\/$/, '')}/e/${code}`;
}

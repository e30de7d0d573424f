import { cleanLine } from '@/schemas/text';

/**
 * Latin, Greek and Cyrillic accents and the optional Hebrew and Arabic vowel
 * points. Other scripts' marks distinguish letters, so they are retained.
 */
const DIACRITIC = /[\u0300-\u036F\u05B0-\u05BC\u064B-\u0652]/g;
const JOINER_OR_VARIATION_SELECTOR = /\u200C|\u200D|\uFE0E|\uFE0F/g;

/** Equivalents for the characters that have no Unicode decomposition. */
const FOLDED_CHARACTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};

/** Folds case, accents, character width and whitespace. */
export function normalizeForSearch(text: string): string {
  const unaccented = cleanLine(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITIC, '')
    .replace(JOINER_OR_VARIATION_SELECTOR, '');
  return Array.from(
    unaccented,
    (character) => FOLDED_CHARACTERS[character] ?? character,
  ).join('');
}

/**
 * Returns a predicate over `normalizeForSearch` output that requires every word
 * of `query`, in any order. An empty query matches everything.
 */
export function createSearchMatcher(
  query: string,
): (normalizedText: string) => boolean {
  const words = normalizeForSearch(query).split(' ');
  return (normalizedText) =>
    words.every((word) => normalizedText.includes(word));
}

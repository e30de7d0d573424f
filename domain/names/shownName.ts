import { collectGraphemes } from 'unicode-segmenter/grapheme';
import { normalizeForSearch } from '@/domain/text/search';
import { cleanLine, countCharacters } from '@/schemas/text';

const AVATAR_COLOR_COUNT = 8;
const HASH_MULTIPLIER = 31;
const HASH_MODULUS = 65_521;
const LETTER = /^\p{L}/u;

const nameCollator = new Intl.Collator('es', {
  sensitivity: 'base',
  numeric: true,
});

type NameChoice = {
  /** Empty for a guest who gave only a nickname. */
  fullName: string;
  nickname: string | null;
  showNickname: boolean;
};

/** Returns the storable form of a name, or '' if nothing in it is visible. */
export function cleanName(text: string): string {
  return cleanLine(text);
}

function findInitial(word: string): string | undefined {
  const letter = collectGraphemes(word).find((character) =>
    LETTER.test(character),
  );
  if (letter === undefined) return undefined;
  // Upper-casing can expand a letter: "ß" becomes "SS".
  const upperCase = letter.toUpperCase();
  return countCharacters(upperCase) === 1 ? upperCase : letter;
}

/**
 * Returns the first letters of the first and last words, or the first grapheme
 * cluster of a name without letters.
 */
export function initialsOf(name: string): string {
  const cleanedName = cleanName(name);
  const [first, ...others] = cleanedName
    .split(' ')
    .flatMap((word) => findInitial(word) ?? []);
  if (first === undefined) return collectGraphemes(cleanedName)[0] ?? '';
  return first + (others.at(-1) ?? '');
}

/** The single rule for which name other people see. */
export function getShownName({
  fullName,
  nickname,
  showNickname,
}: NameChoice): string {
  return nickname && (showNickname || fullName === '') ? nickname : fullName;
}

/** Returns a key shared by names that differ only in case, accents or spaces. */
export function getNameKey(name: string): string {
  return normalizeForSearch(name).replace(/ /g, '');
}

/** `nameMark` is the 1-based ordinal among members with the same name key. */
export function formatMarkedName(name: string, nameMark: number): string {
  return nameMark > 1 ? `${name} · ${nameMark}` : name;
}

/** Returns 0 to 7. Eight consecutive marks of one name get distinct indexes. */
export function getAvatarColorIndex(name: string, nameMark: number): number {
  let hash = 0;
  for (const character of getNameKey(name)) {
    const codePoint = character.codePointAt(0) ?? 0;
    hash = (hash * HASH_MULTIPLIER + codePoint) % HASH_MODULUS;
  }
  return (hash + nameMark) % AVATAR_COLOR_COUNT;
}

/** Sort comparator that ignores case and accents and places "ñ" after "n". */
export function compareNames(first: string, second: string): number {
  return nameCollator.compare(first, second);
}

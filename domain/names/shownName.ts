import { collectGraphemes } from 'unicode-segmenter/grapheme';
import { normalizeForSearch } from '@/domain/text/search';
import type { Member } from '@/schemas/member';
import type { ProfileNames } from '@/schemas/profile';
import { cleanLine, countCharacters } from '@/schemas/text';

const AVATAR_COLOR_COUNT = 8;
const HASH_MULTIPLIER = 31;
const HASH_MODULUS = 65_521;
const LETTER = /^\p{L}/u;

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
export function getInitials(name: string): string {
  const cleanedName = cleanLine(name);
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
}: ProfileNames): string {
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

export function getMemberName({ shownName, nameMark }: Member): string {
  return formatMarkedName(shownName, nameMark);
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

/**
 * Returns a key whose code-unit order ignores case and accents and has "ñ" after
 * "n". `Intl.Collator` is avoided: on Hermes each comparison is a native call.
 */
export function getNameSortKey(name: string): string {
  return normalizeForSearch(name.replace(/ñ/gi, 'n~'));
}

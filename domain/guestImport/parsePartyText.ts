import { LIMITS } from '@/constants/limits';
import { normalizeForSearch } from '@/domain/text/search';
import { nameSchema, type ValidationKey } from '@/schemas/text';

export type PartyNames = {
  name: string;
  companionNames: string[];
  unnamedCompanionCount: number;
};

export type PartyResult = PartyNames | { error: ValidationKey };

export const PHONE = /\(?\+?\d(?:[ ().-]{0,2}\d){6,}\)?/g;
const CONTACT_LABEL = /\b(?:tel|tlf|tfno|phone|m[oó]vil|e-?mail|correo)[.:]+/gi;
/** +1 and +7 are the only one-digit calling codes; ten digits follow them. */
const ONE_DIGIT_CODE_PHONE = /^\(?\+[17](?:\D*\d){10}\)?$/;
const LEADING_COMPANION_COUNT = /^\(?\+\d\)?(?= )/;

const NUMBERING = /^[#(]?\d{1,4}(?: ?[.):ºª°–-]+|\uFE0F?\u20E3| (?=\p{Lu}))/u;
const CHECKBOX_OR_LETTERING = /^(?:[-*] )?\[[ xX]?\]|^[a-z]\) /;
const EMPHASIS_MARKER = /\*/g;
const LEADING_SYMBOLS = /^[^\p{L}\d"'“«]+/u;
const TRAILING_SYMBOLS = /[^\p{L}\p{M}\d"'”»]+$/u;
const PARENTHESIZED_COUNT = /\((\+ ?\d+)\)/g;
/** Punctuation that introduces a comment, a doubt or a cancellation. */
const NOTE = /[()[\]:?~/=❌❓]|\p{L} [-–—] \p{L}/u;
const CONJUNCTION = / (?:[yY]|and|AND|con|with) | e (?=[IÍií]|H[iI])|&/;
const PLUS = /\+| (?:plus|más) (?=\d|one\b|un[oa]\b)/;
const PERSON_SEPARATOR = new RegExp(`${CONJUNCTION.source}|${PLUS.source}|,`);

// These three patterns apply to `normalizeForSearch` output.
const UNNAMED_PERSON =
  /^(?:(?:su|una?|a|his|her|their) )?(?:acompanante|pareja|novi[oa]|marido|mujer|espos[oa]|senora|sra|amig[oa]|hij[oa]|bebe|invitad[oa]|uno|one|guest|companion|partner|wife|husband|(?:boy|girl)?friend|child|baby|daughter)$/;
const UNNAMED_GROUP =
  /^(?:(?:sus?|l[oa]s?|the|his|her|their) )?(?:acompanantes|familia|amig[oa]s|hij[oa]s|nin[oa]s|invitad[oa]s|guests|companions|family|friends|children|kids)$/;
const COUNT_AND_NOUN = /^(\d{1,4})(?: (.+))?$/;

function replacePhone(match: string): string {
  // In "Ana +2 612 345 678" the "+2" is a companion count.
  const companionCount = LEADING_COMPANION_COUNT.exec(match)?.[0];
  return companionCount && !ONE_DIGIT_CODE_PHONE.test(match)
    ? companionCount
    : '';
}

/** Removes email addresses and phone numbers from a cleaned line. */
export function removeContacts(text: string): string {
  return text
    .replace(/[^\s,]+/g, (word) => (/.@.+\./.test(word) ? '' : word))
    .replace(CONTACT_LABEL, '')
    .replace(PHONE, replacePhone)
    .trim();
}

function trimSymbols(text: string): string {
  return text.replace(LEADING_SYMBOLS, '').replace(TRAILING_SYMBOLS, '');
}

/** Returns how many unnamed people `segment` denotes, or null for a name. */
function parseUnnamedCount(segment: string): number | null {
  const normalized = normalizeForSearch(segment);
  if (UNNAMED_PERSON.test(normalized)) return 1;
  const [, count, noun] = COUNT_AND_NOUN.exec(normalized) ?? [];
  if (count === undefined) return null;
  const countsPeople =
    noun === undefined ||
    /^(?:mas|more|nin[oa]|kid)$/.test(noun) ||
    UNNAMED_PERSON.test(noun) ||
    UNNAMED_GROUP.test(noun);
  return countsPeople ? Number(count) : null;
}

function findNameError(name: string): ValidationKey | null {
  if (!/\p{L}/u.test(name)) return 'validation.listNameMissing';
  if (/\d/.test(name)) return 'validation.listNumberAmbiguous';
  if (UNNAMED_GROUP.test(normalizeForSearch(name))) {
    return 'validation.listCompanionsUnclear';
  }
  return nameSchema.safeParse(name).success
    ? null
    : 'validation.listNameTooLong';
}

/** Returns `party` with cleaned names, or its first name or size error. */
export function validateParty(party: PartyNames): PartyResult {
  const { name, companionNames, unnamedCompanionCount } = party;
  const error = [name, ...companionNames].map(findNameError).find(Boolean);
  if (error) return { error };
  if (
    companionNames.length + unnamedCompanionCount >
    LIMITS.companionsPerParty
  ) {
    return { error: 'validation.listTooManyCompanions' };
  }
  return {
    name: nameSchema.parse(name),
    companionNames: companionNames.map((text) => nameSchema.parse(text)),
    unnamedCompanionCount,
  };
}

/** Parses one cleaned line of free text, such as "3. Ana y Pepe +1". */
export function parsePartyText(text: string): PartyResult {
  const content = removeContacts(text)
    .replace(CHECKBOX_OR_LETTERING, '')
    .replace(EMPHASIS_MARKER, '')
    .replace(NUMBERING, '')
    .replace(PARENTHESIZED_COUNT, '$1');
  if (NOTE.test(content)) return { error: 'validation.listNoteAmbiguous' };
  // "García, Ana" may be one person; "Ana, Pepe y Luis" is an enumeration.
  const hasInnerComma = content
    .split(PLUS)
    .some((part) => trimSymbols(part).includes(',') && !CONJUNCTION.test(part));
  if (hasInnerComma) return { error: 'validation.listCommaAmbiguous' };

  const [name = '', ...companions] = content
    .split(PERSON_SEPARATOR)
    .map(trimSymbols)
    .filter((segment) => segment !== '');
  const companionNames: string[] = [];
  let unnamedCompanionCount = 0;
  for (const companion of companions) {
    const count = parseUnnamedCount(companion);
    if (count === null) companionNames.push(companion);
    else unnamedCompanionCount += count;
  }
  return validateParty({ name, companionNames, unnamedCompanionCount });
}

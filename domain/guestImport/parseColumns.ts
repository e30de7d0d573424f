import {
  parsePartyText,
  removeContacts,
  validateParty,
  type PartyNames,
  type PartyResult,
} from '@/domain/guestImport/parsePartyText';
import { normalizeForSearch } from '@/domain/text/search';

export type Column =
  | 'name'
  | 'surname'
  | 'companions'
  | 'partySize'
  /** A count that may or may not include the named guest. */
  | 'ambiguousCount'
  | 'ignored';

const COUNT_PREFIX = /^(?:n|no|num|numero|number)(?: de| of)? /;
const GUEST_HEADING = /^(?:guests?|attendees?|invitad[oa]s?|asistentes?)$/;
const HEADINGS: [Column, RegExp][] = [
  ['name', /^(?:(?:first|given|full|guest) ?)?names?$|^name and surname$/],
  ['name', /^nombres?(?: completo| (?:y )?apellidos?| (?:del )?invitado)?$/],
  ['surname', /^(?:sur|last ?|family )names?$/],
  ['surname', /^(?:primer |segundo )?apellidos?(?: ?\d)?$/],
  [
    'companions',
    /^(?:companions?|plus ?(?:ones?|1)|partner|(?:extra|additional) guests)(?: names?| count| \d)?$|^\+ ?1s?$/,
  ],
  ['companions', /^(?:nombres? (?:del? )?)?(?:acompanantes?|pareja)(?: \d)?$/],
  [
    'partySize',
    /^(?:total )?(?:people|personas)$|^(?:party size|pax|seats|plazas)$/,
  ],
  ['ambiguousCount', /^(?:adults|children|kids|adultos|ninos)$/],
  ['ambiguousCount', GUEST_HEADING],
];

const YES_CELL = /^(?:yes|y|si|x|true|verdadero|✓|✔|✅)$/;
const NO_CELL = /^(?:no|n|none|ningun[oa]|false|falso|n\/?a|null|nan|[-–—])?$/;
/** Spreadsheets may display an integer with zero decimals. */
const COUNT_CELL = /^\+? ?(\d{1,4})(?:[.,]00?)?$/;
const LIST_MARKER_CELL = /^(?:\d+[.)]?|[^\p{L}\d]+)$/u;

function normalizeHeading(cell: string): string {
  return normalizeForSearch(cell)
    .replace(/\(s\)|\/a\b|\./g, '')
    .replace(/[^\p{L}\d+]+/gu, ' ')
    .trim();
}

function findColumn(heading: string): Column {
  const subject = heading.replace(COUNT_PREFIX, '');
  return (
    HEADINGS.find(([, pattern]) => pattern.test(subject))?.[0] ?? 'ignored'
  );
}

/** Returns each cell's column type, or null if `cells` is not a header row. */
export function parseHeader(cells: string[]): Column[] | null {
  const headings = cells.map(normalizeHeading);
  const columns = headings.map(findColumn);
  if (columns.includes('name')) return columns;
  const nameIndex = headings.findIndex((text) => GUEST_HEADING.test(text));
  if (nameIndex === -1) return null;
  return columns.map((column, index) =>
    index === nameIndex ? 'name' : column,
  );
}

/** Converts a companions cell to `parsePartyText` notation; null if unclear. */
function normalizeCompanionsCell(cell: string): string | null {
  const normalized = normalizeForSearch(cell);
  if (YES_CELL.test(normalized)) return '1';
  if (NO_CELL.test(normalized)) return '0';
  if (/\p{L}/u.test(cell)) return cell.replace(/[,;]/g, '+');
  return COUNT_CELL.exec(normalized)?.[1] ?? null;
}

function applyPartySize(party: PartyNames, sizeCell: string): PartyResult {
  const size = Number(COUNT_CELL.exec(sizeCell)?.[1] ?? 0);
  const unnamedCompanionCount = size - 1 - party.companionNames.length;
  return unnamedCompanionCount < party.unnamedCompanionCount
    ? { error: 'validation.listCompanionsUnclear' }
    : validateParty({ ...party, unnamedCompanionCount });
}

export function parseRowWithHeader(
  cells: string[],
  columns: Column[],
): PartyResult {
  const values = cells.map(removeContacts);
  const getValues = (column: Column) =>
    values.filter((value, index) => value !== '' && columns[index] === column);

  const [name, ...extraNames] = getValues('name');
  if (name === undefined) return { error: 'validation.listNameMissing' };
  const hasUnexpectedValue =
    extraNames.length > 0 ||
    values.slice(columns.length).some((value) => value !== '') ||
    getValues('ambiguousCount').some((value) => value !== '0');
  if (hasUnexpectedValue) return { error: 'validation.listColumnsAmbiguous' };

  const companions = getValues('companions').map(normalizeCompanionsCell);
  if (companions.includes(null)) {
    return { error: 'validation.listCompanionsUnclear' };
  }
  const fullName = [name, ...getValues('surname')].join(' ');
  const party = parsePartyText([fullName, ...companions].join(' + '));
  const [sizeCell] = getValues('partySize');
  return 'error' in party || sizeCell === undefined
    ? party
    : applyPartySize(party, sizeCell);
}

/** Accepts one text cell, plus a list marker, contacts and "+N" cells. */
export function parseRowWithoutHeader(cells: string[]): PartyResult {
  const values = cells.map(removeContacts).filter((value) => value !== '');
  const hasListMarker = LIST_MARKER_CELL.test(values[0] ?? '');
  const [name = '', ...others] = values.slice(hasListMarker ? 1 : 0);
  return others.every((value) => value.startsWith('+'))
    ? parsePartyText([name, ...others].join(' '))
    : { error: 'validation.listColumnsAmbiguous' };
}

import Papa from 'papaparse';
import { LIMITS } from '@/constants/limits';
import {
  parseHeader,
  parseRowWithHeader,
  parseRowWithoutHeader,
  type Column,
} from '@/domain/guestImport/parseColumns';
import type {
  PartyNames,
  PartyResult,
} from '@/domain/guestImport/parsePartyText';
import { normalizeForSearch } from '@/domain/text/search';
import { cleanLine, type ValidationKey } from '@/schemas/text';

/** `lineNumber` is 1-based and counts empty lines. */
export type GuestListLine = { lineNumber: number; text: string };
export type GuestListParty = PartyNames & { lineNumber: number };
export type GuestListProblem = GuestListLine & { error: ValidationKey };

export type GuestList = {
  parties: GuestListParty[];
  /** Titles, headers and totals. Empty lines are not reported. */
  skippedLines: GuestListLine[];
  problems: GuestListProblem[];
};

type Row = GuestListLine & { cells: string[]; hasQuoteError: boolean };

const DELIMITERS = ['\t', ';', ',', '|'];
/** A comma is excluded: without a header it is more often punctuation. */
const HEADERLESS_DELIMITERS = ['\t', ';'];
const MAX_TITLE_ROW_COUNT = 4;
const MAX_ROW_LENGTH = 2000;

export const LINE_BREAK = /\r\n?|[\v\u0085\u2028\u2029]/g;
const LIST_MARKER = /^(?:\d|[-*•–·] )/;
// These three patterns apply to `normalizeForSearch` output.
const TITLE =
  /^[^a-z\d]*(?:lista|boda|cena|comida|fiesta|cumple|cumpleanos|despedida)\b|\b(?:invitados|asistentes|confirmados|guest list|guests|attendees|wedding|dinner|lunch|birthday)\b/;
const SECTION = /:[*_]*$|^[*_# ]*(?:mesa|table) \d+[*_]*$/;
const TOTAL_OR_DIVIDER = /^(?:sub)?total\b|^[-_=*.· ]+$/;

function hasSeveralCells(row: Row): boolean {
  return row.cells.filter((cell) => cell !== '').length > 1;
}

function isSectionOrTotal(row: Row): boolean {
  const text = normalizeForSearch(row.text);
  return (
    TOTAL_OR_DIVIDER.test(text) || (SECTION.test(text) && !hasSeveralCells(row))
  );
}

function readRows(text: string, delimiter: string): Row[] {
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Fast mode treats quotes as text, as in the plain line `"Pepe" García`.
    fastMode: !text.includes(delimiter),
  });
  const invalidRowIndexes = new Set(errors.map((error) => error.row));
  const rows: Row[] = [];
  let lineNumber = 1;
  for (const [index, rawCells] of data.entries()) {
    const cells = rawCells.map((cell) =>
      cleanLine(cell).replace(/^"([^"]*)"$/, '$1'),
    );
    rows.push({
      lineNumber,
      text: cells.filter((cell) => cell !== '').join(' · '),
      cells,
      hasQuoteError: invalidRowIndexes.has(index),
    });
    lineNumber += rawCells.join('').split('\n').length;
  }
  return rows.filter((row) => row.text !== '');
}

/** Returns the index of a leading header with several columns, or -1. */
function findTableHeaderIndex(rows: Row[]): number {
  return rows
    .slice(0, MAX_TITLE_ROW_COUNT + 1)
    .findIndex((row) => hasSeveralCells(row) && parseHeader(row.cells));
}

function detectDelimiter(text: string): string {
  const candidates = DELIMITERS.filter((delimiter) => text.includes(delimiter));
  return (
    candidates.find(
      (delimiter) => findTableHeaderIndex(readRows(text, delimiter)) >= 0,
    ) ??
    candidates.find((delimiter) => HEADERLESS_DELIMITERS.includes(delimiter)) ??
    '\t'
  );
}

function countTitleRows(rows: Row[]): number {
  const headerIndex = findTableHeaderIndex(rows);
  if (headerIndex >= 0) return headerIndex;
  const [first, second] = rows;
  if (!first || !second) return 0;
  if (LIST_MARKER.test(first.text) || first.text.includes('+')) return 0;
  const isTitle =
    TITLE.test(normalizeForSearch(first.text)) ||
    parseHeader(second.cells) !== null ||
    rows.slice(1).every((row) => LIST_MARKER.test(row.text));
  return isTitle ? 1 : 0;
}

function parseRow(row: Row, columns: Column[] | null): PartyResult {
  if (row.hasQuoteError) return { error: 'validation.listQuoteUnclosed' };
  if (row.text.length > MAX_ROW_LENGTH) {
    return { error: 'validation.listNameTooLong' };
  }
  return columns
    ? parseRowWithHeader(row.cells, columns)
    : parseRowWithoutHeader(row.cells);
}

/**
 * Parses a list pasted from a chat or a spreadsheet, one party per line. Every
 * non-empty row appears in exactly one of the result's three arrays.
 */
export function parseGuestList(pastedText: string): GuestList {
  const input = pastedText.replace(LINE_BREAK, '\n');
  const rows = readRows(input, detectDelimiter(input));
  const titleRowCount = countTitleRows(rows);
  const list: GuestList = { parties: [], skippedLines: [], problems: [] };
  let columns: Column[] | null = null;

  for (const [index, row] of rows.entries()) {
    const { lineNumber, text, cells } = row;
    const header = parseHeader(cells);
    if (header && hasSeveralCells(row)) columns = header;
    if (header || index < titleRowCount || isSectionOrTotal(row)) {
      list.skippedLines.push({ lineNumber, text });
      continue;
    }

    const result: PartyResult =
      list.parties.length < LIMITS.partiesPerImport
        ? parseRow(row, columns)
        : { error: 'validation.listTooManyParties' };
    if ('error' in result) list.problems.push({ lineNumber, text, ...result });
    else list.parties.push({ lineNumber, ...result });
  }
  return list;
}

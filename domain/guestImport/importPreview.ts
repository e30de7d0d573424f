import {
  LINE_BREAK,
  parseGuestList,
  type GuestList,
  type GuestListParty,
} from '@/domain/guestImport/parseGuestList';
import type { PartyNames } from '@/domain/guestImport/parsePartyText';
import { memoizeByIdentity } from '@/domain/memoizeByIdentity';
import { getNameKey } from '@/domain/names/shownName';
import { listActiveParties } from '@/domain/panel/attendees';
import type { Party } from '@/schemas/party';

export type ImportRow = GuestListParty & {
  /** Fixed at preview time, so that a retried call adds nobody twice. */
  id: string;
  repetition: 'inEvent' | 'inList' | null;
};
export type ImportPreview = Omit<GuestList, 'parties'> & { rows: ImportRow[] };

const listNameKeys = memoizeByIdentity((party: Party) =>
  [...party.persons.map(({ name }) => name), party.sharedFullName]
    .filter((name) => name !== null)
    .map(getNameKey),
);

const getEventNameKeys = memoizeByIdentity(
  (parties: Party[]) =>
    new Set(listActiveParties(parties).flatMap(listNameKeys)),
);

/** Matches guests, companions and consented full names. */
export function isNameInEvent(name: string, parties: Party[]): boolean {
  return getEventNameKeys(parties).has(getNameKey(name));
}

export function previewImport(
  text: string,
  eventParties: Party[],
  createId: () => string,
): ImportPreview {
  const { parties, skippedLines, problems } = parseGuestList(text);
  const listedKeys = new Set<string>();

  function findRepetition(name: string): ImportRow['repetition'] {
    if (isNameInEvent(name, eventParties)) return 'inEvent';
    return listedKeys.has(getNameKey(name)) ? 'inList' : null;
  }

  const rows = parties.map((party) => {
    const repetition = findRepetition(party.name);
    listedKeys.add(getNameKey(party.name));
    return { ...party, id: createId(), repetition };
  });
  return { rows, skippedLines, problems };
}

export function countListedPersons(parties: PartyNames[]): number {
  return parties.reduce(
    (total, party) =>
      total + 1 + party.companionNames.length + party.unnamedCompanionCount,
    0,
  );
}

/** Returns `text` without the lines that `preview` read as parties. Headers stay, so columns keep their meaning. */
export function removePartyLines(
  text: string,
  { rows, skippedLines, problems }: ImportPreview,
): string {
  const partyLineNumbers = new Set(rows.map(({ lineNumber }) => lineNumber));
  const otherLineNumbers = new Set(
    [...skippedLines, ...problems].map(({ lineNumber }) => lineNumber),
  );
  const keptLines: string[] = [];
  // A row with a quoted line break continues until the next row starts.
  let isInPartyRow = false;
  for (const [index, line] of text
    .replace(LINE_BREAK, '\n')
    .split('\n')
    .entries()) {
    if (partyLineNumbers.has(index + 1)) isInPartyRow = true;
    if (otherLineNumbers.has(index + 1)) isInPartyRow = false;
    if (!isInPartyRow) keptLines.push(line);
  }
  return keptLines.join('\n');
}

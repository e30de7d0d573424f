import { randomUUID } from 'node:crypto';
import { documentPaths } from '@/domain/documentPaths';
import type { HistoryContent, HistoryEntry } from '@/schemas/history';
import type { EventScope } from '@/functions/backend';

type NewEntry = Pick<HistoryEntry, 'action' | 'partyId' | 'actorId'> &
  Partial<HistoryContent>;

export function addHistoryEntry(
  { unit, eventId, now }: EventScope,
  entry: NewEntry,
): void {
  const id = randomUUID();
  unit.set(documentPaths.historyEntry(eventId, id), {
    items: [],
    method: null,
    note: null,
    ...entry,
    id,
    createdAt: now,
  });
}

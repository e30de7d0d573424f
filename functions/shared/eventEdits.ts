import { randomUUID } from 'node:crypto';
import { dequal } from 'dequal';
import { documentPaths } from '@/domain/documentPaths';
import { listEventChanges } from '@/domain/event/eventChanges';
import { assertEditFitsPlaces } from '@/domain/event/mergeEventEdit';
import { RefusalError } from '@/domain/refusal';
import type { EventContent } from '@/schemas/event';
import type { Notice } from '@/schemas/notice';
import type { EventScope } from '@/functions/backend';
import { serverPaths } from '@/functions/store/serverDocuments';
import { patchEvent, requireEvent, requirePlaces } from './documents';
import { addNotice } from './notices';
import { settleWaitingLists } from './waitingLists';

/** An event deletes the file that it names, so it may name only its own. */
export function assertOwnsMenuPdf(
  eventId: string,
  { menuPdfKey }: EventContent,
): void {
  if (menuPdfKey !== null && !menuPdfKey.startsWith(`${eventId}/`))
    throw new RefusalError('invalidInput');
}

function scheduleFileRemoval({ unit }: EventScope, key: string | null): void {
  if (key !== null)
    unit.set(serverPaths.job(randomUUID()), { kind: 'removeFile', key });
}

/** Saves new content, and returns the one Notice that reports its important changes, if it has any. */
export async function saveEventContent(
  scope: EventScope,
  content: EventContent,
  authorId: string,
): Promise<Notice | null> {
  const { unit, eventId, now } = scope;
  const event = await requireEvent(scope);
  // A list whose deadline has passed must end before the edit can extend that deadline.
  await settleWaitingLists(scope);
  assertOwnsMenuPdf(eventId, content);
  assertEditFitsPlaces(event, content, await requirePlaces(scope));

  const changes = listEventChanges(event, content);
  const dressCodeChangedAt = changes.some(({ topic }) => topic === 'dressCode')
    ? now
    : event.dressCodeChangedAt;
  await patchEvent(scope, { ...content, dressCodeChangedAt, updatedAt: now });

  if (
    !dequal(
      [event.attendance, event.questions],
      [content.attendance, content.questions],
    )
  ) {
    unit.set(serverPaths.job(randomUUID()), {
      kind: 'reconcileParties',
      eventId,
      cursor: '',
    });
  }
  if (event.menuPdfKey !== content.menuPdfKey)
    scheduleFileRemoval(scope, event.menuPdfKey);
  return changes.length > 0
    ? addNotice(scope, { authorId }, { kind: 'update', body: null, changes })
    : null;
}

export function getPurgeJobPath(eventId: string) {
  return serverPaths.job(`purgeEvent-${eventId}`);
}

/** Deletes the event and its code now, and leaves everything under it to a job. */
export async function beginEventDeletion(scope: EventScope): Promise<void> {
  const { unit, eventId } = scope;
  const { code, menuPdfKey } = await requireEvent(scope);
  unit.delete(documentPaths.event(eventId));
  unit.delete(serverPaths.code(code));
  unit.set(getPurgeJobPath(eventId), { kind: 'purgeEvent', eventId });
  scheduleFileRemoval(scope, menuPdfKey);
}

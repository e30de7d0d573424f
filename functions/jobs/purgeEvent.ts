import { collectionPaths, documentPaths } from '@/domain/documentPaths';
import type { Backend } from '@/functions/backend';
import { detachMember } from '@/functions/shared/members';
import { listUserDocumentPaths } from '@/functions/shared/profiles';
import {
  PERSONAL_LINKS_PATH,
  serverPaths,
  type Job,
  type JobOf,
} from '@/functions/store/serverDocuments';
import { runUnitOfWork } from '@/functions/store/unitOfWork';
import { readPage } from './readPage';

/** Removes what a deleted event left: its members first, which ends all access, then everything else. */
export async function purgeEvent(
  backend: Backend,
  job: JobOf<'purgeEvent'>,
): Promise<Job | null> {
  const { eventId } = job;
  const { documents: members } = await readPage(
    backend,
    collectionPaths.members(eventId),
    'userId',
    '',
  );
  if (members.length > 0) {
    await runUnitOfWork(backend.database, async (unit) => {
      await unit.preload(
        members.flatMap(({ userId }) => listUserDocumentPaths(userId)),
      );
      for (const member of members) await detachMember(unit, member);
    });
    return job;
  }

  await runUnitOfWork(backend.database, async (unit) => {
    const links = await unit.findAll(PERSONAL_LINKS_PATH, {
      field: 'eventId',
      operator: '==',
      value: eventId,
    });
    for (const { id } of links) unit.delete(serverPaths.personalLink(id));
  });
  await backend.database.deleteTree(documentPaths.event(eventId));
  return null;
}

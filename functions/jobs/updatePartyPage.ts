import { collectionPaths, documentPaths } from '@/domain/documentPaths';
import type { EventRecord } from '@/schemas/event';
import type { Party } from '@/schemas/party';
import type { Backend, EventScope } from '@/functions/backend';
import { runEventOperation } from '@/functions/shared/eventOperations';
import { getDocument } from '@/functions/store/database';
import { readPage } from './readPage';

type PartyTask = {
  isAffected: (party: Party, event: EventRecord) => boolean;
  update: (
    scope: EventScope,
    party: Party,
    event: EventRecord,
  ) => Promise<void>;
};

/**
 * Runs `update` on the affected parties of the job's next page, and returns the
 * job that remains. The page is scanned without locks; only affected parties
 * are read again, and checked again, in the transaction.
 */
export async function updatePartyPage<
  PartyJob extends { eventId: string; cursor: string },
>(
  backend: Backend,
  job: PartyJob,
  { isAffected, update }: PartyTask,
): Promise<PartyJob | null> {
  const { eventId, cursor } = job;
  const scannedEvent = await getDocument(
    backend.database,
    documentPaths.event(eventId),
  );
  if (!scannedEvent) return null;
  const { documents, nextCursor } = await readPage(
    backend,
    collectionPaths.parties(eventId),
    'id',
    cursor,
  );
  const paths = documents
    .filter((party) => isAffected(party, scannedEvent))
    .map(({ id }) => documentPaths.party(eventId, id));

  if (paths.length > 0) {
    await runEventOperation(backend, { eventId }, async (scope) => {
      const event = await scope.unit.get(documentPaths.event(eventId));
      await scope.unit.preload(paths);
      for (const path of paths) {
        const party = await scope.unit.get(path);
        if (event && party && isAffected(party, event))
          await update(scope, party, event);
      }
    });
  }
  return nextCursor === null ? null : { ...job, cursor: nextCursor };
}

import { randomUUID } from 'node:crypto';
import { collectionPaths, documentPaths } from '@/domain/documentPaths';
import { mergeParties } from '@/domain/party/mergeParties';
import type { Party } from '@/schemas/party';
import type { EventScope } from '@/functions/backend';
import { requireEvent } from './documents';
import { addHistoryEntry } from './history';
import { deleteParty } from './parties';
import { deletePersonalLinks } from './personalLinks';

async function findPartyRecords(
  { unit, eventId }: EventScope,
  partyId: string,
) {
  const match = { operator: '==', value: partyId } as const;
  return {
    historyEntries: await unit.findAll(collectionPaths.history(eventId), {
      ...match,
      field: 'partyId',
    }),
    notices: await unit.findAll(collectionPaths.notices(eventId), {
      ...match,
      field: 'audience',
    }),
  };
}

/** Deletes a party with its history, its personal links and the Notices addressed to it. */
export async function eraseParty(
  scope: EventScope,
  partyId: string,
): Promise<void> {
  const { unit, eventId } = scope;
  const { historyEntries, notices } = await findPartyRecords(scope, partyId);
  for (const { id } of historyEntries)
    unit.delete(documentPaths.historyEntry(eventId, id));
  for (const { id } of notices) unit.delete(documentPaths.notice(eventId, id));
  await deletePersonalLinks(scope, partyId);
  await deleteParty(scope, partyId);
}

/** Deletes `source`, moves its history and Notices to `target`, and returns the merged party, unsaved. */
export async function absorbParty(
  scope: EventScope,
  target: Party,
  source: Party,
  actorId: string,
): Promise<Party> {
  const { unit, eventId } = scope;
  const { historyEntries, notices } = await findPartyRecords(scope, source.id);
  for (const entry of historyEntries) {
    unit.set(documentPaths.historyEntry(eventId, entry.id), {
      ...entry,
      partyId: target.id,
      actorId: entry.actorId === source.id ? target.id : entry.actorId,
    });
  }
  for (const notice of notices)
    unit.set(documentPaths.notice(eventId, notice.id), {
      ...notice,
      audience: target.id,
    });
  await deletePersonalLinks(scope, source.id);
  await deleteParty(scope, source.id);
  addHistoryEntry(scope, { action: 'merge', partyId: target.id, actorId });
  return mergeParties(target, source, await requireEvent(scope), randomUUID);
}

import { collectionPaths, documentPaths } from '@/domain/documentPaths';
import { RefusalError } from '@/domain/refusal';
import type { EventRecord } from '@/schemas/event';
import type { Member } from '@/schemas/member';
import type { Party } from '@/schemas/party';
import type { Places } from '@/schemas/places';
import type { EventScope } from '@/functions/backend';

export async function requireEvent({
  unit,
  eventId,
}: EventScope): Promise<EventRecord> {
  const event = await unit.get(documentPaths.event(eventId));
  if (!event) throw new RefusalError('eventNotFound');
  return event;
}

export async function requirePlaces({
  unit,
  eventId,
}: EventScope): Promise<Places> {
  const places = await unit.get(documentPaths.places(eventId));
  if (!places) throw new RefusalError('eventNotFound');
  return places;
}

export async function requireParty(
  { unit, eventId }: EventScope,
  partyId: string,
): Promise<Party> {
  const party = await unit.get(documentPaths.party(eventId, partyId));
  if (!party) throw new RefusalError('partyNotFound');
  return party;
}

export async function requireActiveParty(
  scope: EventScope,
  partyId: string,
): Promise<Party> {
  const party = await requireParty(scope, partyId);
  if (party.status !== 'active') throw new RefusalError('partyNotFound');
  return party;
}

export async function findPartyMember(
  { unit, eventId }: EventScope,
  party: Party,
): Promise<Member | null> {
  if (!party.hasMember) return null;
  return unit.findOne(collectionPaths.members(eventId), {
    field: 'partyId',
    operator: '==',
    value: party.id,
  });
}

export async function patchEvent(
  scope: EventScope,
  fields: Partial<EventRecord>,
): Promise<void> {
  scope.unit.set(documentPaths.event(scope.eventId), {
    ...(await requireEvent(scope)),
    ...fields,
  });
}

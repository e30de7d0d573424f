import { randomInt } from 'node:crypto';
import { dequal } from 'dequal';
import { EVENT_CODE_LETTERS } from '@/constants/eventCode';
import { collectionPaths, documentPaths } from '@/domain/documentPaths';
import { getNameKey } from '@/domain/names/shownName';
import { applyPartyCommand } from '@/domain/party/applyPartyCommand';
import { createParty } from '@/domain/party/persons';
import { toPaymentItem } from '@/domain/payments/paymentRecords';
import { needsReview } from '@/domain/payments/status';
import { updatePlaces } from '@/domain/places/counters';
import type { PartyCommand } from '@/schemas/commands';
import type { Party } from '@/schemas/party';
import type { EventScope } from '@/functions/backend';
import {
  findPartyMember,
  patchEvent,
  requireEvent,
  requirePlaces,
} from './documents';
import { addHistoryEntry } from './history';

/** The fields of a member document that are copies of its party's. */
export function getMemberProjection({
  status,
  persons,
  nameKey,
  nameMark,
}: Party) {
  const [guest, ...companions] = persons;
  return {
    removed: status !== 'active',
    shownName: guest.name,
    nameKey,
    nameMark,
    isGoing: guest.attending === 'yes',
    goingCompanionCount: companions.filter(
      ({ attending }) => attending === 'yes',
    ).length,
  };
}

/** A party keeps its mark while its name stays the same, and otherwise takes the lowest free one. */
async function assignNameMark(
  { unit, eventId }: EventScope,
  party: Party,
  stored: Party | null,
): Promise<Party> {
  const nameKey = getNameKey(party.persons[0].name);
  if (nameKey === stored?.nameKey)
    return { ...party, nameKey, nameMark: stored.nameMark };
  const namesakes = await unit.findAll(collectionPaths.parties(eventId), {
    field: 'nameKey',
    operator: '==',
    value: nameKey,
  });
  const usedMarks = new Set(namesakes.map((namesake) => namesake.nameMark));
  let nameMark = 1;
  while (usedMarks.has(nameMark)) nameMark += 1;
  return { ...party, nameKey, nameMark };
}

async function syncMember(
  scope: EventScope,
  party: Party,
  stored: Party | null,
): Promise<void> {
  const projection = getMemberProjection(party);
  if (stored && dequal(projection, getMemberProjection(stored))) return;
  const member = await findPartyMember(scope, party);
  if (!member) return;
  scope.unit.set(documentPaths.member(scope.eventId, member.userId), {
    ...member,
    ...projection,
  });
  if (member.role === 'organizer')
    await patchEvent(scope, { hostName: projection.shownName });
}

function recordNewFlags(
  scope: EventScope,
  party: Party,
  stored: Party | null,
): void {
  const flaggedIds = new Set(
    stored?.payments.filter(({ flag }) => flag).map(({ id }) => id),
  );
  const items = party.payments
    .filter((payment) => needsReview(payment) && !flaggedIds.has(payment.id))
    .map(toPaymentItem);
  if (items.length > 0)
    addHistoryEntry(scope, {
      action: 'flag',
      partyId: party.id,
      actorId: null,
      items,
    });
}

async function savePlaces(
  scope: EventScope,
  before: Party | null,
  after: Party | null,
): Promise<void> {
  const places = updatePlaces(
    await requirePlaces(scope),
    await requireEvent(scope),
    before,
    after,
  );
  scope.unit.set(documentPaths.places(scope.eventId), places);
}

/** The only way a party is written. Checks capacity and updates every copy of the party's data. */
export async function saveParty(
  scope: EventScope,
  changedParty: Party,
): Promise<void> {
  const path = documentPaths.party(scope.eventId, changedParty.id);
  const stored = await scope.unit.get(path);
  await savePlaces(scope, stored, changedParty);
  const party = await assignNameMark(scope, changedParty, stored);
  scope.unit.set(path, party);
  recordNewFlags(scope, party, stored);
  await syncMember(scope, party, stored);
}

/** Frees the party's places and deletes its document. */
export async function deleteParty(
  scope: EventScope,
  partyId: string,
): Promise<void> {
  const path = documentPaths.party(scope.eventId, partyId);
  await savePlaces(scope, await scope.unit.get(path), null);
  scope.unit.delete(path);
}

/** Returns an unsaved party. Its reference is two random letters and a serial number: "KM042". */
export async function buildParty(
  scope: EventScope,
  fields: { id: string; name: string },
): Promise<Party> {
  const places = await requirePlaces(scope);
  scope.unit.set(documentPaths.places(scope.eventId), {
    ...places,
    nextPartyNumber: places.nextPartyNumber + 1,
  });
  const pickLetter = () =>
    EVENT_CODE_LETTERS.charAt(randomInt(EVENT_CODE_LETTERS.length));
  const reference =
    pickLetter() +
    pickLetter() +
    String(places.nextPartyNumber).padStart(3, '0');
  return createParty({ ...fields, reference, createdAt: scope.now });
}

/** Returns `party` after `commands`, without saving it. */
export async function applyCommands(
  scope: EventScope,
  party: Party,
  commands: PartyCommand[],
  { isAdministrator }: { isAdministrator: boolean },
): Promise<Party> {
  const { nextTicket } = await requirePlaces(scope);
  const context = {
    event: await requireEvent(scope),
    isAdministrator,
    now: scope.now,
  };
  return commands.reduce(
    (current, command, index) =>
      applyPartyCommand(current, command, {
        ...context,
        nextTicket: nextTicket + index,
      }),
    party,
  );
}

import { collectionPaths, documentPaths } from '@/domain/documentPaths';
import {
  applyWaitingStep,
  findWaitingStep,
  holdsTicket,
} from '@/domain/places/waitingList';
import type { EventScope } from '@/functions/backend';
import { requirePlaces } from './documents';
import { addNotice } from './notices';
import { saveParty } from './parties';

/** Gives each free place to the first in line, and ends the lists of closed or removed options. */
export async function settleWaitingLists(scope: EventScope): Promise<void> {
  const { unit, eventId, now } = scope;
  const event = await unit.get(documentPaths.event(eventId));
  if (!event) return;

  let step = findWaitingStep(event, await requirePlaces(scope), now);
  while (step) {
    const { ticket, grant } = step;
    const party = await unit.findOne(collectionPaths.parties(eventId), {
      field: 'waitingTickets',
      operator: 'array-contains',
      value: ticket,
    });
    const person = party?.persons.find((candidate) =>
      holdsTicket(candidate, ticket),
    );
    if (!party || !person)
      throw new Error(
        `No party of event ${eventId} holds waiting ticket ${ticket}`,
      );

    await saveParty(scope, applyWaitingStep(party, step, event, now));
    if (grant && party.hasMember) {
      await addNotice(
        scope,
        { audience: party.id },
        {
          kind: 'placeGranted',
          personId: person.id,
          label: grant.option.label,
        },
      );
    }
    step = findWaitingStep(event, await requirePlaces(scope), now);
  }
}

import { buildContent } from './eventContent';

/** An event record and the user's membership of it, without a back end. */
export function buildMemberEvent({
  role = 'organizer',
  id = 'event-1',
  ...fields
} = {}) {
  return {
    event: {
      ...buildContent(),
      id,
      code: 'K7M3Q9TXA',
      status: 'active',
      hostName: 'Olga Ortiz',
      ...fields,
    },
    member: {
      userId: 'user-1',
      eventId: id,
      partyId: 'party-1',
      role,
      removed: false,
    },
  };
}

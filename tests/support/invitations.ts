import { randomUUID } from 'node:crypto';
import { documentPaths } from '@/domain/documentPaths';
import { readDocument } from './scenario';

/** Adds a party as the organizer and returns the token of its personal link. */
export async function createPersonalInvitation(
  { eventId, organizer },
  name,
  companionNames = [],
) {
  const partyId = randomUUID();
  await organizer.call('addParties', {
    eventId,
    attending: 'yes',
    parties: [{ partyId, name, companionNames, unnamedCompanionCount: 0 }],
  });
  const { token } = await organizer.call('createPersonalLink', {
    eventId,
    partyId,
  });
  return { partyId, token };
}

/** The session record that the app copies from Firebase Auth, or `null`. */
export function readDeviceUser(page) {
  return page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) =>
      name.endsWith('/device/session'),
    );
    return key ? JSON.parse(localStorage.getItem(key)) : null;
  });
}

export async function readDeviceParty(page, eventId) {
  const { id: userId } = await readDeviceUser(page);
  const { partyId } = await readDocument(documentPaths.member(eventId, userId));
  return readDocument(documentPaths.party(eventId, partyId));
}

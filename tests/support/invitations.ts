import { documentPaths } from '@/domain/documentPaths';
import { addListedParties } from './panelScenario';
import { readDocument } from './scenario';

/** Adds a party as the organizer and returns the token of its personal link. */
export async function createPersonalInvitation(
  { eventId, organizer },
  name,
  companionNames = [],
) {
  const [{ id: partyId }] = await addListedParties({ eventId, organizer }, [
    [name, ...companionNames],
  ]);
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

import { documentPaths } from '@/domain/documentPaths';
import { createId } from './createId';
import { callFunction } from './firebase/callFunction';
import { createOutbox, type Outbox } from './outbox';
import type { UserData } from './userData';

const outboxesByUser = new WeakMap<UserData, Map<string, Outbox>>();

/**
 * Returns the queue for an administrator's changes to another party. It lives
 * in memory, because other people's names and answers are never stored on the device.
 */
export function getPartyOutbox(
  userData: UserData,
  eventId: string,
  partyId: string,
): Outbox {
  const outboxes = outboxesByUser.get(userData) ?? new Map<string, Outbox>();
  const key = documentPaths.party(eventId, partyId);
  const outbox =
    outboxes.get(key) ??
    createOutbox({
      storage: null,
      deviceId: createId(),
      sendItem: ({ command, stamp }) =>
        callFunction('submitAnswer', { eventId, partyId, command, stamp }),
    });
  outboxesByUser.set(userData, outboxes.set(key, outbox));
  return outbox;
}

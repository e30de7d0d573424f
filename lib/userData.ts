import { createId } from './createId';
import { openDeviceStorage } from './deviceStorage';
import { callFunction } from './firebase/callFunction';
import {
  CACHE_PREFIX,
  createLiveResource,
  type LiveResource,
  type LiveSource,
} from './live/liveResource';
import { createOutbox } from './outbox';
import { sessionStore } from './session';

/** Short, so that a network that leads nowhere soon shows as offline. A repeated command is harmless. */
const COMMAND_TIMEOUT_MS = 15_000;

function createUserData(userId: string) {
  const storage = openDeviceStorage(userId);
  const resources = new Map<string, LiveResource<unknown>>();
  const outbox = createOutbox({
    storage,
    deviceId: createId(),
    sendItem: ({ eventId, command, stamp }) =>
      callFunction(
        'submitAnswer',
        { eventId, partyId: null, command, stamp },
        COMMAND_TIMEOUT_MS,
      ),
  });

  return {
    userId,
    storage,
    outbox,
    getResource<Data>(source: LiveSource<Data>): LiveResource<Data> {
      if (!resources.has(source.key))
        resources.set(source.key, createLiveResource(source, storage));
      // A key determines its source, and so the type of its data.
      return resources.get(source.key) as LiveResource<Data>;
    },
    /** Denies every resource whose key starts with `keyPrefix`, and deletes those caches. */
    revokeResources(keyPrefix: string): void {
      for (const [key, resource] of resources)
        if (key.startsWith(keyPrefix)) resource.revoke();
      void storage.removeAll(CACHE_PREFIX + keyPrefix);
    },
    retryFailedResources(): void {
      resources.forEach((resource) => resource.retry());
    },
    dispose(): void {
      outbox.dispose();
      resources.forEach((resource) => resource.dispose());
    },
  };
}

export type UserData = ReturnType<typeof createUserData>;

let userData: UserData | null = null;

/** Returns the signed-in user's listeners, storage and outbox. A change of user disposes of them. */
export function getUserData(): UserData | null {
  const userId = sessionStore.getState().user?.id;
  if (userData?.userId !== userId) {
    userData?.dispose();
    userData = userId === undefined ? null : createUserData(userId);
  }
  return userData;
}

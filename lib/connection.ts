import { createStore } from 'zustand/vanilla';

export type ConnectionState = {
  /** The last callable got a reply. */
  areFunctionsReachable: boolean;
  /** Firestore's listeners are in step with the server. */
  areListenersCurrent: boolean;
};

export const connectionStore = createStore<ConnectionState>(() => ({
  areFunctionsReachable: true,
  areListenersCurrent: true,
}));

export function isOffline({
  areFunctionsReachable,
  areListenersCurrent,
}: ConnectionState): boolean {
  return !(areFunctionsReachable && areListenersCurrent);
}

/** Calls `listener` when the back end comes back. Returns a function that unsubscribes. */
export function subscribeToReconnect(listener: () => void): () => void {
  return connectionStore.subscribe((state, previous) => {
    if (state.areFunctionsReachable && !previous.areFunctionsReachable)
      listener();
  });
}

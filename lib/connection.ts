import { createStore } from 'zustand/vanilla';

export type ConnectionState = {
  /** The operating system reports a network. It may still lead nowhere. */
  hasNetwork: boolean;
  /** The last callable got a reply. */
  areFunctionsReachable: boolean;
  /** Firestore's listeners are in step with the server. */
  areListenersCurrent: boolean;
};

export const connectionStore = createStore<ConnectionState>(() => ({
  hasNetwork: true,
  areFunctionsReachable: true,
  areListenersCurrent: true,
}));

export function isOffline({
  hasNetwork,
  areFunctionsReachable,
  areListenersCurrent,
}: ConnectionState): boolean {
  return !(hasNetwork && areFunctionsReachable && areListenersCurrent);
}

/** Calls `listener` when the network or the back end comes back. Returns a function that unsubscribes. */
export function subscribeToReconnect(listener: () => void): () => void {
  return connectionStore.subscribe((state, previous) => {
    const isNetworkBack = state.hasNetwork && !previous.hasNetwork;
    const areFunctionsBack =
      state.areFunctionsReachable && !previous.areFunctionsReachable;
    if (isNetworkBack || areFunctionsBack) listener();
  });
}

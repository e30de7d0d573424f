import { createStore } from 'zustand/vanilla';

export type ConnectionState = {
  /** The last callable got a reply. */
  areFunctionsReachable: boolean;
  /** Firestore's listeners are in step with the server. */
  areListenersCurrent: boolean;
  /** When the app last returned to the foreground; `null` in the background. */
  foregroundSince: number | null;
};

export const connectionStore = createStore<ConnectionState>(() => ({
  areFunctionsReachable: true,
  areListenersCurrent: true,
  foregroundSince: 0,
}));

export function isOffline({
  areFunctionsReachable,
  areListenersCurrent,
}: ConnectionState): boolean {
  return !(areFunctionsReachable && areListenersCurrent);
}

/** The system suspends a background app's requests and timers, so neither proves anything about the connection. */
export function isInForegroundSince(time: number): boolean {
  const { foregroundSince } = connectionStore.getState();
  return foregroundSince !== null && foregroundSince <= time;
}

/** Calls `listener` when the back end comes back. Returns a function that unsubscribes. */
export function subscribeToReconnect(listener: () => void): () => void {
  return connectionStore.subscribe((state, previous) => {
    if (state.areFunctionsReachable && !previous.areFunctionsReachable)
      listener();
  });
}

import NetInfo from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';
import { connectionStore, isOffline, subscribeToReconnect } from './connection';
import { callFunction } from './firebase/callFunction';
import {
  restartFirestoreNetwork,
  watchListenerHealth,
} from './firebase/firestore';
import { buildMembershipsQuery } from './firebase/queries';

const PROBE_INTERVAL_MS = 3000;
const PROBE_TIMEOUT_MS = 10_000;
/** A listener starts from its cache, so it counts as disconnected only after this long. */
const LISTENER_GRACE_MS = 5000;

/** `callFunction` records the outcome in `connectionStore`. */
async function probeBackend(): Promise<void> {
  await Promise.allSettled([
    callFunction('checkConnection', {}, PROBE_TIMEOUT_MS),
  ]);
}

/** While offline, calls the back end until it replies. */
function startProbing(): () => void {
  let isProbing = false;
  const interval = setInterval(async () => {
    if (isProbing || !isOffline(connectionStore.getState())) return;
    isProbing = true;
    await probeBackend();
    isProbing = false;
  }, PROBE_INTERVAL_MS);
  return () => clearInterval(interval);
}

/**
 * The operating system's report only triggers a probe, because it can be wrong
 * both ways: a network may lead nowhere, and a back end on loopback needs none.
 */
function startWatchingNetwork(): () => void {
  let hadNetwork = true;
  // NetInfo's own reachability check would call a third party's host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => {
    const hasNetwork = isConnected !== false;
    if (!hasNetwork || !hadNetwork) void probeBackend();
    hadNetwork = hasNetwork;
  });
}

function startWatchingListeners(userId: string): () => void {
  let graceTimeout: ReturnType<typeof setTimeout> | undefined;
  const reportHealth = (isCurrent: boolean) => {
    if (!isCurrent) {
      graceTimeout ??= setTimeout(
        () => connectionStore.setState({ areListenersCurrent: false }),
        LISTENER_GRACE_MS,
      );
      return;
    }
    clearTimeout(graceTimeout);
    graceTimeout = undefined;
    connectionStore.setState({ areListenersCurrent: true });
  };
  reportHealth(false);
  const unsubscribe = watchListenerHealth(
    buildMembershipsQuery(userId),
    reportHealth,
  );
  return () => {
    unsubscribe();
    reportHealth(true);
  };
}

function startChecks(userId: string | null): () => void {
  const stopFunctions = [startWatchingNetwork(), startProbing()];
  if (userId !== null)
    stopFunctions.push(
      subscribeToReconnect(() => void restartFirestoreNetwork()),
      startWatchingListeners(userId),
    );
  return () => stopFunctions.forEach((stop) => stop());
}

/**
 * Keeps `connectionStore` up to date while the app is in the foreground.
 * `userId` is `null` when nobody is signed in. Returns a function that stops.
 */
export function monitorConnection(userId: string | null): () => void {
  let stopChecks: (() => void) | null = null;

  function handleBackground() {
    stopChecks?.();
    stopChecks = null;
    connectionStore.setState({ foregroundSince: null });
  }

  function handleForeground() {
    if (connectionStore.getState().foregroundSince === null) {
      connectionStore.setState({ foregroundSince: Date.now() });
      // The system may have closed Firestore's stream, leaving the SDK in its backoff.
      if (userId !== null) void restartFirestoreNetwork();
      if (isOffline(connectionStore.getState())) void probeBackend();
    }
    stopChecks ??= startChecks(userId);
  }

  function handleAppState(appState: AppStateStatus) {
    if (appState === 'background') handleBackground();
    else handleForeground();
  }

  handleAppState(AppState.currentState);
  const subscription = AppState.addEventListener('change', handleAppState);
  return () => {
    subscription.remove();
    stopChecks?.();
  };
}

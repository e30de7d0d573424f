import NetInfo from '@react-native-community/netinfo';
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

/** While offline, calls the back end until it replies. `callFunction` records each outcome. */
function startProbing(): () => void {
  let isProbing = false;
  const interval = setInterval(async () => {
    const state = connectionStore.getState();
    if (isProbing || !state.hasNetwork || !isOffline(state)) return;
    isProbing = true;
    await Promise.allSettled([
      callFunction('checkConnection', {}, PROBE_TIMEOUT_MS),
    ]);
    isProbing = false;
  }, PROBE_INTERVAL_MS);
  return () => clearInterval(interval);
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

/** Keeps `connectionStore` up to date. Returns a function that stops. */
export function monitorConnection(userId: string): () => void {
  // NetInfo's own reachability check would call a third party's host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopFunctions = [
    NetInfo.addEventListener(({ isConnected }) =>
      connectionStore.setState({ hasNetwork: isConnected !== false }),
    ),
    subscribeToReconnect(() => void restartFirestoreNetwork()),
    startWatchingListeners(userId),
    startProbing(),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}

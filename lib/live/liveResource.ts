import type * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import type { DeviceStorage } from '@/lib/deviceStorage';

/** `denied` means that the security rules refuse the read, or that nobody is signed in. */
export type LiveState<Data> =
  | { status: 'ready'; data: Data }
  | { status: 'loading' | 'error' | 'denied'; data?: undefined };

export type LiveObserver<Data> = {
  onData: (data: Data) => void;
  onFailure: (status: 'error' | 'denied') => void;
};

export type LiveSource<Data> = {
  /** Sources with the same key share one listener. */
  key: string;
  /** Reports only what the server has confirmed. Returns a function that unsubscribes. */
  listen: (observer: LiveObserver<Data>) => () => void;
  /** If set, the latest data is kept on the device and shown until the server replies. */
  cacheSchema?: z.ZodType<Data>;
  /** How long the listener outlives its last subscriber, so that going back costs no reads. */
  retainMs?: number;
};

export const CACHE_PREFIX = 'cache/';
const DEFAULT_RETAIN_MS = 60_000;

export function createLiveResource<Data>(
  source: LiveSource<Data>,
  storage: DeviceStorage,
) {
  const { key, listen, cacheSchema, retainMs = DEFAULT_RETAIN_MS } = source;
  const cacheName = CACHE_PREFIX + key;
  const store = createStore<LiveState<Data>>(() => ({ status: 'loading' }));
  let subscriberCount = 0;
  let unlisten: (() => void) | null = null;
  let releaseTimeout: ReturnType<typeof setTimeout> | undefined;

  function stopListening() {
    clearTimeout(releaseTimeout);
    unlisten?.();
    unlisten = null;
  }

  function releaseData() {
    stopListening();
    store.setState({ status: 'loading' }, true);
  }

  function handleFailure(status: 'error' | 'denied') {
    stopListening();
    store.setState({ status: subscriberCount > 0 ? status : 'loading' }, true);
    if (status === 'denied') void storage.remove(cacheName);
  }

  async function loadCache() {
    const data = cacheSchema && (await storage.read(cacheName, cacheSchema));
    if (data !== undefined && store.getState().status === 'loading')
      store.setState({ status: 'ready', data }, true);
  }

  function startListening() {
    if (unlisten) return;
    if (store.getState().status !== 'loading')
      store.setState({ status: 'loading' }, true);
    void loadCache();
    unlisten = listen({
      onData(data) {
        store.setState({ status: 'ready', data }, true);
        // A full device loses its offline copy, never the data on screen.
        if (cacheSchema)
          storage.write(cacheName, data).catch(() => storage.remove(cacheName));
      },
      onFailure: handleFailure,
    });
  }

  return {
    getState: store.getState,
    subscribe(listener: () => void) {
      const unsubscribe = store.subscribe(listener);
      subscriberCount += 1;
      clearTimeout(releaseTimeout);
      startListening();
      return () => {
        unsubscribe();
        subscriberCount -= 1;
        if (subscriberCount === 0)
          releaseTimeout = setTimeout(releaseData, unlisten ? retainMs : 0);
      };
    },
    /** Restarts a listener that failed while it had subscribers. */
    retry() {
      if (subscriberCount > 0) startListening();
    },
    revoke: () => handleFailure('denied'),
    dispose: stopListening,
  };
}

export type LiveResource<Data> = ReturnType<typeof createLiveResource<Data>>;

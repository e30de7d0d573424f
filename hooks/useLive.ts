import { useMemo, useSyncExternalStore } from 'react';
import { shallow } from 'zustand/vanilla/shallow';
import { useSession } from '@/hooks/useSession';
import { useUserData } from '@/hooks/useUserData';
import type { LiveSource, LiveState } from '@/lib/live/liveResource';
import type { UserData } from '@/lib/userData';

const LOADING_STATE = { status: 'loading' } as const;
const SIGNED_OUT_STATE = { status: 'denied' } as const;

function combineResources<Data>(
  userData: UserData | null,
  sources: LiveSource<Data>[],
) {
  const resources = userData
    ? sources.map((source) => userData.getResource(source))
    : [];
  let states: LiveState<Data>[] = [];
  return {
    subscribe(listener: () => void) {
      const unsubscribers = resources.map((resource) =>
        resource.subscribe(listener),
      );
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    getStates() {
      const nextStates = resources.map((resource) => resource.getState());
      if (!shallow(states, nextStates)) states = nextStates;
      return states;
    },
  };
}

/** Returns the state of each source, in order; an empty list when nobody is signed in. */
export function useLiveList<Data>(
  sources: LiveSource<Data>[],
): LiveState<Data>[] {
  const userData = useUserData();
  const combinedKey = sources.map(({ key }) => key).join('\n');
  const combined = useMemo(
    () => combineResources(userData, sources),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- Sources are rebuilt on every render; their keys identify them.
    [userData, combinedKey],
  );
  return useSyncExternalStore(combined.subscribe, combined.getStates);
}

/** Listens to one of `liveSources`. A `null` source stays `loading`. */
export function useLive<Data>(
  source: LiveSource<Data> | null,
): LiveState<Data> {
  const { isLoading, user } = useSession();
  const [state] = useLiveList(source ? [source] : []);
  return state ?? (user || isLoading ? LOADING_STATE : SIGNED_OUT_STATE);
}

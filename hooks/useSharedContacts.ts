import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { fetchSharedContacts, type SharedContact } from '@/lib/contacts';
import type { LiveState } from '@/lib/live/liveResource';
import type { Member } from '@/schemas/member';

/**
 * Fetches the contacts whenever the screen gains focus or the app returns to the
 * foreground, and drops them on blur, so that a withdrawn permission takes effect.
 */
export function useSharedContacts({ userId, eventId }: Member) {
  const [state, setState] = useState<LiveState<SharedContact[]>>({
    status: 'loading',
  });
  const latestRequestId = useRef(0);

  const refetch = useCallback(async () => {
    const requestId = ++latestRequestId.current;
    const data = await fetchSharedContacts(userId, eventId).catch(() => null);
    if (requestId === latestRequestId.current)
      setState(data ? { status: 'ready', data } : { status: 'error' });
  }, [userId, eventId]);

  useFocusEffect(
    useCallback(() => {
      void refetch();
      const subscription = AppState.addEventListener('change', (status) => {
        if (status === 'active') void refetch();
      });
      return () => {
        subscription.remove();
        latestRequestId.current += 1;
        setState({ status: 'loading' });
      };
    }, [refetch]),
  );

  function reloadContacts() {
    setState({ status: 'loading' });
    void refetch();
  }

  return { state, reloadContacts };
}

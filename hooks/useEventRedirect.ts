import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRootNavigation } from '@/hooks/useRootNavigation';

/** Replaces this screen with the event, once `eventId` is set and no other screen covers this one. */
export function useEventRedirect(eventId: string | null): void {
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (eventId !== null && isFocused) navigation.replace('Event', { eventId });
  }, [eventId, isFocused, navigation]);
}

import {
  getFocusedRouteNameFromRoute,
  type Route,
} from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { showToast } from '@/components/ui/showToast';
import { useDeadlineReminders } from '@/hooks/useDeadlineReminders';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { usePushGateway } from '@/hooks/usePushGateway';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { watchNotificationTaps } from '@/lib/notifications/systemNotifications';
import type { ReceivedNotice } from '@/types/services';

function isEventRoute(
  { params = {} }: Route<string>,
  eventId: string,
): boolean {
  return 'eventId' in params && params.eventId === eventId;
}

/** Runs the permission request, deadline reminders and push, and opens the event of a tapped notification. */
export function useNotifications(): void {
  const navigation = useRootNavigation();
  const openEvent = useCallback(
    (eventId: string) => navigation.navigate('Event', { eventId }),
    [navigation],
  );

  const handleNotice = useCallback(
    ({ eventId, title, body, isOpened }: ReceivedNotice) => {
      if (isOpened) return openEvent(eventId);
      const route = navigation.getState().routes.at(-1);
      // The feed already shows the Notice.
      if (!route || getFocusedRouteNameFromRoute(route) === 'Notices') return;
      const [headline] = body.split('\n');
      const onPress = isEventRoute(route, eventId)
        ? undefined
        : () => openEvent(eventId);
      showToast(`${title}: ${headline}`, 'info', onPress);
    },
    [navigation, openEvent],
  );

  useDeadlineReminders(useNotificationPermission());
  usePushGateway(handleNotice);
  useEffect(() => watchNotificationTaps(openEvent), [openEvent]);
}

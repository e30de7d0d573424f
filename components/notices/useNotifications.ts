import { useCallback, useEffect } from 'react';
import { showToast } from '@/components/ui/showToast';
import { useDeadlineReminders } from '@/hooks/useDeadlineReminders';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { usePushGateway } from '@/hooks/usePushGateway';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { watchNotificationTaps } from '@/lib/notifications/systemNotifications';
import type { RootNavigation } from '@/types/routes';
import type { ReceivedNotice } from '@/types/services';

function isViewingEvent(navigation: RootNavigation, eventId: string): boolean {
  const params = navigation.getState()?.routes.at(-1)?.params ?? {};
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
      const [headline] = body.split('\n');
      const onPress = isViewingEvent(navigation, eventId)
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

import { Mutex } from 'async-mutex';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { DeadlineReminder } from '@/domain/notices/deadlineReminders';
import type { DeviceStorage } from '@/lib/deviceStorage';
import { i18n } from '@/lib/i18n';
import {
  notificationDataSchema,
  permissionRequestSchema,
} from '@/schemas/notificationRecords';

const CHANNEL_ID = 'events';
const PERMISSION_REQUEST_RECORD = 'notificationPermissionRequest';

const scheduleMutex = new Mutex();

// Without a handler, a notification that triggers in the foreground is discarded.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/**
 * Shows the system prompt at most once for the owner of `storage`, and resolves
 * to whether notifications are allowed. The request is recorded because Android
 * reports `denied` both before the first prompt and after it is declined.
 */
export async function requestNotificationPermission(
  storage: DeviceStorage,
): Promise<boolean> {
  if (Platform.OS === 'android') {
    // Android 13 shows no prompt until a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: i18n.t('notices.channelName'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain) return granted;
  if (await storage.read(PERMISSION_REQUEST_RECORD, permissionRequestSchema))
    return false;
  await storage.write(PERMISSION_REQUEST_RECORD, { requestedAt: Date.now() });
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** Makes `reminders` the only scheduled notifications. Overlapping calls apply in order. */
export function replaceScheduledReminders(
  reminders: DeadlineReminder[],
): Promise<void> {
  return scheduleMutex.runExclusive(async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const { eventId, triggerAt, title, body } of reminders) {
      // iOS rejects a date trigger in the past.
      if (triggerAt <= Date.now()) continue;
      await Notifications.scheduleNotificationAsync({
        content: { title, body, data: { eventId } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: triggerAt,
          channelId: CHANNEL_ID,
        },
      });
    }
  });
}

/** Removes scheduled and already delivered notifications. */
export async function clearNotifications(): Promise<void> {
  await replaceScheduledReminders([]);
  await Notifications.dismissAllNotificationsAsync();
}

/** Reports the notification that launched the app, then each later tap. Returns a function that unsubscribes. */
export function watchNotificationTaps(
  onTap: (eventId: string) => void,
): () => void {
  function handleResponse({
    notification,
  }: Notifications.NotificationResponse) {
    // Otherwise the next subscriber would handle the same tap again.
    Notifications.clearLastNotificationResponse();
    const { data } = notificationDataSchema.safeParse(
      notification.request.content.data,
    );
    if (data) onTap(data.eventId);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription =
    Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

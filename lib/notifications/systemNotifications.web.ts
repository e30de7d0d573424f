// A browser cannot schedule a notification for when the page is closed, so the web build has none.

export function requestNotificationPermission(): Promise<boolean> {
  return Promise.resolve(false);
}

export function replaceScheduledReminders(): Promise<void> {
  return Promise.resolve();
}

export function clearNotifications(): Promise<void> {
  return Promise.resolve();
}

export function watchNotificationTaps(): () => void {
  return () => undefined;
}

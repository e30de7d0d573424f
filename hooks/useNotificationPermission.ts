import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useMemberships } from '@/hooks/useMemberships';
import { useUserData } from '@/hooks/useUserData';
import { requestNotificationPermission } from '@/lib/notifications/systemNotifications';

/** Requests the permission once the user is in an event, and returns whether it is granted. */
export function useNotificationPermission(): boolean {
  const storage = useUserData()?.storage;
  const hasMembership = Boolean(useMemberships().data?.length);
  const [isGranted, setIsGranted] = useState(false);

  useEffect(() => {
    if (!storage || !hasMembership) return;
    const refreshPermission = () =>
      void requestNotificationPermission(storage).then(setIsGranted);
    refreshPermission();
    // The user may have changed the permission in the system settings.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshPermission();
    });
    return () => subscription.remove();
  }, [storage, hasMembership]);

  return isGranted;
}

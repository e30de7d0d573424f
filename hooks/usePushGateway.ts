import { useEffect, useRef } from 'react';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useMemberships } from '@/hooks/useMemberships';
import { useUserData } from '@/hooks/useUserData';
import type { UserData } from '@/lib/userData';
import { getAppServices } from '@/lib/appServices';
import type { ReceivedNotice } from '@/types/services';

/** Registers this device once the user is in an event, and passes each push to `onNotice`. */
export function usePushGateway(
  onNotice: (notice: ReceivedNotice) => void,
): void {
  const { pushGateway } = getAppServices();
  const userData = useUserData();
  const hasMembership = Boolean(useMemberships().data?.length);
  const isOffline = useIsOffline();
  const registeredUserData = useRef<UserData | null>(null);

  useEffect(() => {
    if (!pushGateway || !hasMembership || isOffline) return;
    if (registeredUserData.current === userData) return;
    // After a failure the effect runs again on the next launch or reconnection.
    void Promise.allSettled([
      pushGateway.registerToken().then(() => {
        registeredUserData.current = userData;
      }),
    ]);
  }, [pushGateway, userData, hasMembership, isOffline]);

  useEffect(() => {
    if (userData) return pushGateway?.onNotice(onNotice);
  }, [pushGateway, userData, onNotice]);
}

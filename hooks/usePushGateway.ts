import { useEffect } from 'react';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useMemberships } from '@/hooks/useMemberships';
import { useSession } from '@/hooks/useSession';
import { getAppServices } from '@/lib/appServices';
import type { ReceivedNotice } from '@/types/services';

/** Registers this device once the user is in an event, and passes each push to `onNotice`. */
export function usePushGateway(
  onNotice: (notice: ReceivedNotice) => void,
): void {
  const { pushGateway } = getAppServices();
  const userId = useSession().user?.id;
  const hasMembership = Boolean(useMemberships().data?.length);
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!pushGateway || !hasMembership || isOffline) return;
    // After a failure the effect runs again on the next launch or reconnection.
    void Promise.allSettled([pushGateway.registerToken()]);
  }, [pushGateway, userId, hasMembership, isOffline]);

  useEffect(() => {
    if (userId) return pushGateway?.onNotice(onNotice);
  }, [pushGateway, userId, onNotice]);
}

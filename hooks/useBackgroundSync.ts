import { useEffect } from 'react';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useLanguage } from '@/hooks/useLanguage';
import { useProfile } from '@/hooks/useProfile';
import { useSession } from '@/hooks/useSession';
import { useUserData } from '@/hooks/useUserData';
import { subscribeToReconnect } from '@/lib/connection';
import { monitorConnection } from '@/lib/monitorConnection';
import { saveProfileSettings } from '@/lib/profileSettings';
import { watchAccess } from '@/lib/watchAccess';

/** Keeps the profile's language, which pushes use, and its `isAnonymous` up to date. */
function useProfileSync(): void {
  const { user } = useSession();
  const profile = useProfile().data;
  const language = useLanguage();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!user || !profile || isOffline) return;
    if (
      profile.language === language &&
      profile.isAnonymous === user.isAnonymous
    )
      return;
    // After a failure the effect runs again on the next launch or reconnection.
    void Promise.allSettled([
      saveProfileSettings(user.id, { language, isAnonymous: user.isAnonymous }),
    ]);
  }, [user, profile, language, isOffline]);
}

/** Runs the connection monitor, and the signed-in user's outbox and access checks. */
export function useBackgroundSync(): void {
  const userData = useUserData();
  const userId = userData?.userId ?? null;
  useProfileSync();

  useEffect(() => monitorConnection(userId), [userId]);

  useEffect(() => {
    if (!userData) return;
    const flushOutbox = () => void userData.outbox.flushQueue();
    const stopFunctions = [
      subscribeToReconnect(flushOutbox),
      watchAccess(userData),
    ];
    flushOutbox();
    return () => stopFunctions.forEach((stop) => stop());
  }, [userData]);
}

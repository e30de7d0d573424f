import { useLive } from '@/hooks/useLive';
import { useSession } from '@/hooks/useSession';
import { liveSources } from '@/lib/live/sources';

/** `data` is `null` until the user first publishes, joins or saves a name. */
export function useProfile() {
  const { user } = useSession();
  return useLive(user && liveSources.profile(user.id));
}

import { liveSources } from '@/lib/live/sources';
import { useLive } from './useLive';
import { useSession } from './useSession';

/** `data` is `null` until the user first publishes, joins or saves a name. */
export function useProfile() {
  const { user } = useSession();
  return useLive(user && liveSources.profile(user.id));
}

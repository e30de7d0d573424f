import { useEffect, useState } from 'react';
import { toRefusal } from '@/domain/refusal';
import { useSession } from '@/hooks/useSession';
import type { Refusal } from '@/schemas/refusal';

/**
 * Loads the invitation for a code or a link token, and again when the user
 * signs in to an account. `data` is retained after a failed reload, so that a form stays
 * on screen. `fetchInvitation` must be stable.
 */
export function useInvitationLookup<Data>(
  key: string | null,
  fetchInvitation: (key: string) => Promise<Data>,
) {
  const { isLoading: isSessionLoading, user } = useSession();
  const [reloadCount, setReloadCount] = useState(0);
  const [loaded, setLoaded] = useState<{ key: string; data: Data }>();
  const [outcome, setOutcome] = useState<{
    requestId: string;
    refusal: Refusal | null;
  }>();
  // The anonymous user that joining creates has nothing to look up.
  const accountId = user && !user.isAnonymous ? user.id : '';
  const requestId = `${key}/${accountId}/${reloadCount}`;

  useEffect(() => {
    if (key === null || isSessionLoading) return;
    let isCurrent = true;
    fetchInvitation(key).then(
      (data) => {
        if (!isCurrent) return;
        setLoaded({ key, data });
        setOutcome({ requestId, refusal: null });
      },
      (error: unknown) => {
        if (isCurrent) setOutcome({ requestId, refusal: toRefusal(error) });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [key, requestId, isSessionLoading, fetchInvitation]);

  const isSettled = outcome?.requestId === requestId;
  return {
    data: loaded?.key === key ? loaded.data : undefined,
    refusal: isSettled ? outcome.refusal : null,
    isLoading: key !== null && !isSettled,
    reload: () => setReloadCount((count) => count + 1),
  };
}

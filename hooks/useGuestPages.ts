import { useEffect, useEffectEvent, useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { fetchGuestPage } from '@/lib/guestPages';
import type { Member } from '@/schemas/member';

/** Fetches the first page of an event's guest list on mount. `hasMore` is `true` until the last page arrives. */
export function useGuestPages(eventId: string) {
  const [members, setMembers] = useState<Member[]>([]);
  const [hasMore, setHasMore] = useState(true);
  const {
    run: loadNextPage,
    isPending,
    errorMessage,
  } = useAction(async () => {
    const page = await fetchGuestPage(eventId, members.at(-1) ?? null);
    // A member who is renamed between two requests can appear in both pages.
    const pageIds = new Set(page.members.map(({ partyId }) => partyId));
    setMembers([
      ...members.filter(({ partyId }) => !pageIds.has(partyId)),
      ...page.members,
    ]);
    setHasMore(page.hasMore);
  });

  const loadFirstPage = useEffectEvent(loadNextPage);
  useEffect(() => {
    void loadFirstPage();
  }, []);

  return { members, hasMore, loadNextPage, isPending, errorMessage };
}

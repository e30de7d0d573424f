import { useEffect, useMemo } from 'react';
import { isAdministrator } from '@/domain/members/roles';
import { isPendingForEvent } from '@/domain/party/outboxItems';
import { buildPartyView, type PartyView } from '@/domain/party/partyView';
import type { MemberEvent } from '@/hooks/useMemberships';
import { useNow } from '@/hooks/useNow';
import { useOutboxSelection } from '@/hooks/useOutboxSelection';
import type { LiveState } from '@/lib/live/liveResource';
import type { Outbox } from '@/lib/outbox';
import type { Party } from '@/schemas/party';

/** Replays the pending commands of `outbox` over a party's snapshot, and drops those that it includes. */
export function usePartyView(
  { event, member }: MemberEvent,
  { status, data: confirmedParty }: LiveState<Party | null>,
  outbox: Outbox | undefined,
): LiveState<PartyView> {
  const now = useNow();
  const items = useOutboxSelection(outbox, (item) =>
    isPendingForEvent(item, event.id),
  );

  useEffect(() => {
    if (confirmedParty && items.length > 0)
      outbox?.acknowledgeSnapshot(event.id, confirmedParty);
  }, [outbox, event.id, confirmedParty, items]);

  return useMemo(() => {
    if (status !== 'ready') return { status };
    if (!confirmedParty) return { status: 'denied' };
    const context = { event, isAdministrator: isAdministrator(member), now };
    return { status, data: buildPartyView(confirmedParty, items, context) };
  }, [status, confirmedParty, items, event, member, now]);
}

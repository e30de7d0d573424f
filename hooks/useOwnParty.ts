import { useEffect, useMemo } from 'react';
import { isPendingItem, replayCommands } from '@/domain/party/replayCommands';
import { isStampApplied } from '@/domain/party/stamps';
import { isAdministrator } from '@/domain/roles';
import type { LiveState } from '@/lib/live/liveResource';
import { liveSources } from '@/lib/live/sources';
import type { PartyCommand } from '@/schemas/commands';
import type { Party } from '@/schemas/party';
import { useLive } from './useLive';
import type { MemberEvent } from './useMemberships';
import { useNow } from './useNow';
import { useOutboxItems } from './useOutboxItems';
import { useUserData } from './useUserData';

export type PartyView = {
  /** The last server snapshot with `pendingCommands` replayed over it. */
  party: Party;
  /** Only what the server has confirmed. A place counts as held only if it is here. */
  confirmedParty: Party;
  pendingCommands: PartyCommand[];
};

/** The user's party in an event. Changes go to `useUserData().outbox.enqueueCommand`. */
export function useOwnParty({
  event,
  member,
}: MemberEvent): LiveState<PartyView> {
  const now = useNow();
  const outbox = useUserData()?.outbox;
  const state = useLive(liveSources.ownParty(member));
  const items = useOutboxItems(
    (item) => item.eventId === event.id && isPendingItem(item),
  );

  useEffect(() => {
    if (state.data && items.length > 0)
      outbox?.acknowledgeSnapshot(event.id, state.data);
  }, [outbox, event.id, state.data, items]);

  return useMemo(() => {
    if (state.status !== 'ready') return state;
    const confirmedParty = state.data;
    if (confirmedParty === null) return { status: 'denied' };
    const pendingCommands = items
      .filter(({ stamp }) => !isStampApplied(confirmedParty, stamp))
      .map(({ command }) => command);
    const party = replayCommands(confirmedParty, pendingCommands, {
      event,
      isAdministrator: isAdministrator(member),
      now,
    });
    return {
      status: 'ready',
      data: { party, confirmedParty, pendingCommands },
    };
  }, [state, items, event, member, now]);
}

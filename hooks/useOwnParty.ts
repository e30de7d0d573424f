import type { PartyView } from '@/domain/party/partyView';
import { useLive } from '@/hooks/useLive';
import type { MemberEvent } from '@/hooks/useMemberships';
import { usePartyView } from '@/hooks/usePartyView';
import { useUserData } from '@/hooks/useUserData';
import type { LiveState } from '@/lib/live/liveResource';
import { liveSources } from '@/lib/live/sources';

/** The user's party in an event. Changes go to `useUserData().outbox.enqueueCommand`. */
export function useOwnParty(memberEvent: MemberEvent): LiveState<PartyView> {
  const snapshot = useLive(liveSources.ownParty(memberEvent.member));
  return usePartyView(memberEvent, snapshot, useUserData()?.outbox);
}

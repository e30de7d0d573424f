import type { LiveState } from '@/lib/live/liveResource';
import { liveSources } from '@/lib/live/sources';
import { useLive } from './useLive';
import type { MemberEvent } from './useMemberships';
import { usePartyView, type PartyView } from './usePartyView';
import { useUserData } from './useUserData';

export type { PartyView };

/** The user's party in an event. Changes go to `useUserData().outbox.enqueueCommand`. */
export function useOwnParty(memberEvent: MemberEvent): LiveState<PartyView> {
  const snapshot = useLive(liveSources.ownParty(memberEvent.member));
  return usePartyView(memberEvent, snapshot, useUserData()?.outbox);
}

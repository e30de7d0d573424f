import { useMemo } from 'react';
import { useLive, useLiveList } from '@/hooks/useLive';
import { useSession } from '@/hooks/useSession';
import type { LiveState } from '@/lib/live/liveResource';
import { liveSources } from '@/lib/live/sources';
import type { EventRecord } from '@/schemas/event';
import type { Member } from '@/schemas/member';

export type MemberEvent = { event: EventRecord; member: Member };

export function useMemberships() {
  const { user } = useSession();
  return useLive(user && liveSources.memberships(user.id));
}

/** The user's events. It is `ready` as soon as any of them has loaded. */
export function useMemberEvents(): LiveState<MemberEvent[]> {
  const memberships = useMemberships();
  const eventStates = useLiveList(
    (memberships.data ?? []).map(({ eventId }) => liveSources.event(eventId)),
  );

  return useMemo(() => {
    if (memberships.status !== 'ready') return memberships;
    const data = memberships.data.flatMap((member, index) => {
      const event = eventStates[index]?.data;
      return event ? { event, member } : [];
    });
    if (eventStates.some(({ status }) => status === 'error'))
      return { status: 'error' };
    if (
      data.length === 0 &&
      eventStates.some(({ status }) => status === 'loading')
    )
      return { status: 'loading' };
    return { status: 'ready', data };
  }, [memberships, eventStates]);
}

/** `denied` means that the event is gone or the user is not in it. */
export function useMemberEvent(eventId: string): LiveState<MemberEvent> {
  const memberships = useMemberships();
  const eventState = useLive(liveSources.event(eventId));
  const member = memberships.data?.find(
    (membership) => membership.eventId === eventId,
  );
  const hasMembershipError = memberships.status === 'error';

  return useMemo(() => {
    if (eventState.status !== 'ready') return eventState;
    if (eventState.data === null) return { status: 'denied' };
    if (member)
      return { status: 'ready', data: { event: eventState.data, member } };
    // Just after joining, the event can arrive before the membership.
    return { status: hasMembershipError ? 'error' : 'loading' };
  }, [eventState, member, hasMembershipError]);
}

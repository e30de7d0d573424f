import {
  getDeletionOutcome,
  type DeletionOutcome,
} from '@/domain/members/accountDeletion';
import { useLiveList } from '@/hooks/useLive';
import { useMemberEvents } from '@/hooks/useMemberships';
import type { LiveState } from '@/lib/live/liveResource';
import { liveSources } from '@/lib/live/sources';
import type { EventRecord } from '@/schemas/event';

export type EventOutcome = { event: EventRecord; outcome: DeletionOutcome };

const SEVERITY_ORDER: DeletionOutcome['kind'][] = [
  'delete',
  'handOver',
  'leave',
];

/** What deleting the account would do to each of its events, most severe first. */
export function useDeletionOutcomes(): LiveState<EventOutcome[]> {
  const memberEvents = useMemberEvents();
  const administratorStates = useLiveList(
    (memberEvents.data ?? [])
      .filter(({ member }) => member.role === 'organizer')
      .map(({ event }) => liveSources.administrators(event.id)),
  );

  if (memberEvents.status !== 'ready') return memberEvents;
  if (administratorStates.some(({ status }) => status === 'error'))
    return { status: 'error' };
  if (administratorStates.some(({ status }) => status !== 'ready'))
    return { status: 'loading' };

  const administrators = administratorStates.flatMap(({ data }) => data ?? []);
  const eventOutcomes = memberEvents.data.map(({ event, member }) => ({
    event,
    outcome: getDeletionOutcome(
      member,
      administrators.filter(({ eventId }) => eventId === event.id),
    ),
  }));
  return {
    status: 'ready',
    data: SEVERITY_ORDER.flatMap((kind) =>
      eventOutcomes.filter(({ outcome }) => outcome.kind === kind),
    ),
  };
}

import type { TFunction } from 'i18next';
import { getDaysUntil } from '@/domain/dates';
import { isEventOver } from '@/domain/event/questions';
import { isAdministrator } from '@/domain/members/roles';
import type { EventRecord, EventTime } from '@/schemas/event';
import type { Member } from '@/schemas/member';

type Entry = { event: EventRecord; member: Member };

/** Upcoming events are soonest first, past ones latest first. `next` is never a cancelled event. */
export function groupHomeEvents(entries: Entry[], now: number) {
  const sorted = [...entries].sort(
    (first, second) => first.event.startsAt - second.event.startsAt,
  );
  const upcoming = sorted.filter(({ event }) => !isEventOver(event, now));
  return {
    next: upcoming.find(({ event }) => event.status === 'active'),
    organizing: upcoming.filter(({ member }) => isAdministrator(member)),
    attending: upcoming.filter(({ member }) => !isAdministrator(member)),
    past: sorted.filter(({ event }) => isEventOver(event, now)).reverse(),
  };
}

/** For an event that is not over. Days are calendar days in the event's time zone. */
export function formatCountdown(
  { startsAt, timeZone }: EventTime,
  now: number,
  t: TFunction,
): string {
  if (now >= startsAt) return t('home.countdown.now');
  return t('home.countdown.days', {
    count: getDaysUntil(startsAt, { now, timeZone }),
  });
}

/** `hour` is from 0 to 23. */
export function getGreetingPeriod(
  hour: number,
): 'morning' | 'afternoon' | 'evening' {
  if (hour < 5 || hour >= 19) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

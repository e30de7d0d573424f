import { TZDate } from '@date-fns/tz';

/** Evening dress is traditionally worn from six o'clock. */
const EVENING_START_HOUR = 18;
const EVENING_END_HOUR = 5;
const DECEMBER_INDEX = 11;

export type EventStart = { startsAt: number | null; timeZone: string };

/** Classifies the start in the event's own time zone; `null` while it has no start time. */
export function getDayPeriod({
  startsAt,
  timeZone,
}: EventStart): 'day' | 'evening' | null {
  if (startsAt === null) return null;
  const hour = new TZDate(startsAt, timeZone).getHours();
  return hour >= EVENING_START_HOUR || hour < EVENING_END_HOUR
    ? 'evening'
    : 'day';
}

export function startsInDecember({ startsAt, timeZone }: EventStart): boolean {
  return (
    startsAt !== null &&
    new TZDate(startsAt, timeZone).getMonth() === DECEMBER_INDEX
  );
}

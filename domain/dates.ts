import { TZDate, tzOffset } from '@date-fns/tz';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import type { TFunction } from 'i18next';
import type { Language } from '@/constants/languages';

/** A local date ('yyyy-MM-dd') and time ('HH:mm') without a time zone. */
type WallClock = { date: string; time: string };

type DateOptions = {
  timeZone: string;
  language: Language;
  /** When given, the year is omitted for dates in the same year as `now`. */
  now?: number;
};

type RelativeDateOptions = DateOptions & { now: number; t: TFunction };

type EventTime = { startsAt: number; endsAt: number | null; timeZone: string };

type EventTimeOptions = Omit<DateOptions, 'timeZone'> & {
  viewerTimeZone: string;
  t: TFunction;
};

const DATE_LOCALES = { en: enGB, es };
/** The largest day distance at which a weekday name is unambiguous. */
const NEAR_DAY_COUNT = 6;
const LAST_MINUTE_OF_DAY = '23:59';

function formatPattern(time: number, pattern: string, options: DateOptions) {
  return format(new TZDate(time, options.timeZone), pattern, {
    locale: DATE_LOCALES[options.language],
  });
}

function getOffsetMs(time: number, timeZone: string): number {
  return tzOffset(timeZone, new Date(time)) * millisecondsInMinute;
}

export function toWallClock(time: number, timeZone: string): WallClock {
  const zonedDate = new TZDate(time, timeZone);
  return {
    date: format(zonedDate, 'yyyy-MM-dd'),
    time: format(zonedDate, 'HH:mm'),
  };
}

/**
 * Converts a wall clock, encoded as if it were UTC, to epoch milliseconds.
 * `TZDate`'s constructor is not used because it resolves DST transitions
 * differently depending on the system time zone.
 */
function resolveLocalTime(localTime: number, timeZone: string): number {
  const offsetBefore = getOffsetMs(localTime - millisecondsInDay, timeZone);
  const offsetAfter = getOffsetMs(localTime + millisecondsInDay, timeZone);
  const validOffset = [offsetBefore, offsetAfter].find(
    (offset) => getOffsetMs(localTime - offset, timeZone) === offset,
  );
  return localTime - (validOffset ?? offsetBefore);
}

/**
 * Returns epoch milliseconds, or NaN for malformed input. A time skipped by DST
 * moves forward by the gap; a repeated time resolves to its first occurrence.
 */
export function fromWallClock(wallClock: WallClock, timeZone: string): number {
  const localTime = Date.parse(`${wallClock.date}T${wallClock.time}:00Z`);
  return resolveLocalTime(localTime, timeZone);
}

/** Returns the instant with the same wall clock in `targetTimeZone`. */
export function moveToTimeZone(
  time: number,
  sourceTimeZone: string,
  targetTimeZone: string,
): number {
  if (sourceTimeZone === targetTimeZone) return time;
  const localTime = time + getOffsetMs(time, sourceTimeZone);
  return resolveLocalTime(localTime, targetTimeZone);
}

/** Returns the last millisecond of the day that contains `time` in `timeZone`. */
export function getEndOfDay(time: number, timeZone: string): number {
  const localMidnight = Date.parse(toWallClock(time, timeZone).date);
  return resolveLocalTime(localMidnight + millisecondsInDay, timeZone) - 1;
}

/** Counts calendar days in `timeZone`: 0 today, 1 tomorrow, -1 yesterday. */
export function getDaysUntil(
  time: number,
  { now, timeZone }: { now: number; timeZone: string },
): number {
  return differenceInCalendarDays(
    new TZDate(time, timeZone),
    new TZDate(now, timeZone),
  );
}

/** Example: "Sat 3 Apr 2027". */
export function formatDay(time: number, options: DateOptions): string {
  const { now, timeZone } = options;
  const isCurrentYear =
    now !== undefined &&
    new TZDate(now, timeZone).getFullYear() ===
      new TZDate(time, timeZone).getFullYear();
  const pattern = isCurrentYear ? 'EEE d MMM' : 'EEE d MMM yyyy';
  return formatPattern(time, pattern, options);
}

/** Example: "21:00". */
export function formatTime(
  time: number,
  { timeZone }: { timeZone: string },
): string {
  return toWallClock(time, timeZone).time;
}

/** Example: "Sat 3 Apr 2027, 21:00". */
export function formatDateTime(time: number, options: DateOptions): string {
  return `${formatDay(time, options)}, ${formatTime(time, options)}`;
}

/** Example: "GMT+2". */
export function formatUtcOffset(time: number, timeZone: string): string {
  return format(new TZDate(time, timeZone), 'O');
}

/** Example: "New York time" for America/New_York. */
export function formatTimeZone(timeZone: string, t: TFunction): string {
  // The sign of an Etc/GMT identifier is the inverse of its UTC offset.
  if (/^Etc\/GMT[+-]/.test(timeZone)) {
    return formatUtcOffset(0, timeZone);
  }
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
  const isAbbreviation = city === city.toUpperCase();
  if (isAbbreviation) return city;
  return t('dates.timeZone', {
    city: t(`dates.cities.${city}`, { defaultValue: city }),
  });
}

function appendTimeZone(
  text: string,
  time: number,
  options: { timeZone: string; viewerTimeZone?: string; t: TFunction },
): string {
  const { timeZone, viewerTimeZone = timeZone, t } = options;
  return getOffsetMs(time, timeZone) === getOffsetMs(time, viewerTimeZone)
    ? text
    : `${text} (${formatTimeZone(timeZone, t)})`;
}

function formatRange(
  { startsAt, endsAt }: EventTime,
  options: DateOptions,
): string {
  const start = formatDateTime(startsAt, options);
  if (endsAt === null) return start;
  return endsAt - startsAt < millisecondsInDay
    ? `${start}–${formatTime(endsAt, options)}`
    : `${start} – ${formatDateTime(endsAt, options)}`;
}

/**
 * Formats in the event's time zone, which is named when the viewer's offset
 * differs. Example: "Sat 3 Apr 2027, 21:00–02:00 (Madrid time)".
 */
export function formatEventTime(
  event: EventTime,
  options: EventTimeOptions,
): string {
  const zonedOptions = { ...options, timeZone: event.timeZone };
  const range = formatRange(event, zonedOptions);
  return appendTimeZone(range, event.startsAt, zonedOptions);
}

function formatRelativeDay(time: number, options: RelativeDateOptions): string {
  const dayCount = getDaysUntil(time, options);
  if (dayCount === -1) return options.t('dates.yesterday');
  if (dayCount === 0) return options.t('dates.today');
  if (dayCount === 1) return options.t('dates.tomorrow');
  const isNear = dayCount > 0 && dayCount <= NEAR_DAY_COUNT;
  const day = isNear
    ? formatPattern(time, 'EEEE', options)
    : formatDay(time, options);
  return options.t('dates.dayInSentence', { day });
}

/**
 * Returns a phrase to follow "by" or "hasta": "tomorrow", "Friday at 18:00",
 * "el sáb 3 abr". The time is omitted for a deadline at the end of its day.
 */
export function formatDeadline(
  deadline: number,
  options: RelativeDateOptions & { viewerTimeZone?: string },
): string {
  const day = formatRelativeDay(deadline, options);
  const time = formatTime(deadline, options);
  // The hour selects the plural form: "a la 01:00", "a las 18:00".
  const hour = new TZDate(deadline, options.timeZone).getHours();
  const phrase =
    time === LAST_MINUTE_OF_DAY
      ? day
      : options.t('dates.dayAtTime', { day, time, count: hour });
  return appendTimeZone(phrase, deadline, options);
}

/** Examples: "just now", "5 min ago", "yesterday"; the date after six days. */
export function formatTimeAgo(
  time: number,
  options: RelativeDateOptions,
): string {
  const { now, t } = options;
  const elapsedMs = now - time;
  if (elapsedMs < millisecondsInMinute) return t('dates.justNow');
  if (elapsedMs < millisecondsInHour) {
    const count = Math.floor(elapsedMs / millisecondsInMinute);
    return t('dates.minutesAgo', { count });
  }
  const dayCount = -getDaysUntil(time, options);
  if (elapsedMs < millisecondsInDay || dayCount === 0) {
    const count = Math.floor(elapsedMs / millisecondsInHour);
    return t('dates.hoursAgo', { count });
  }
  if (dayCount === 1) return t('dates.yesterday');
  return dayCount <= NEAR_DAY_COUNT
    ? t('dates.daysAgo', { count: dayCount })
    : formatDay(time, options);
}

/** Sort comparator: earliest first, `null` last. */
export function compareDeadlines(
  first: number | null,
  second: number | null,
): number {
  return (
    (first ?? Number.MAX_SAFE_INTEGER) - (second ?? Number.MAX_SAFE_INTEGER)
  );
}

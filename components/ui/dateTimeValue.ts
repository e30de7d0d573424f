import { fromWallClock, getEndOfDay, toWallClock } from '@/domain/dates';

export type DateTimeMode = 'date' | 'time' | 'datetime';

export type DateTimeFieldProps = {
  label: string;
  /** Epoch milliseconds. */
  value: number | null;
  /** In `date` mode, receives the last millisecond of the chosen day. */
  onChange: (value: number | null) => void;
  /** The IANA time zone in which the value is displayed and chosen. */
  timeZone: string;
  mode?: DateTimeMode;
  /** Where the picker starts while `value` is null; in `time` mode it supplies the day. */
  initialValue?: number;
  /** Guides the picker only; the form's schema must still validate the value. */
  minimumValue?: number;
  isClearable?: boolean;
  hint?: string;
  error?: string;
};

/** Returns the end of the day in `date` mode, and otherwise `time` without seconds. */
export function normalizePickedTime(
  time: number,
  mode: DateTimeMode,
  timeZone: string,
): number {
  return mode === 'date'
    ? getEndOfDay(time, timeZone)
    : fromWallClock(toWallClock(time, timeZone), timeZone);
}

import {
  formatDeadline,
  formatEventTime,
  formatTimeAgo,
  formatTimeZone,
  fromWallClock,
  getDaysUntil,
  getEndOfDay,
  moveToTimeZone,
  toWallClock,
} from '@/domain/dates';
import { createTranslator } from '@/locales';

const MADRID = 'Europe/Madrid';
const TOKYO = 'Asia/Tokyo';
const startsAt = Date.parse('2027-04-03T19:00Z');
const now = Date.parse('2027-01-08T10:00Z');
const dinner = { startsAt, endsAt: null, timeZone: MADRID };

function createOptions(language, viewerTimeZone = MADRID) {
  return {
    language,
    t: createTranslator(language),
    timeZone: MADRID,
    viewerTimeZone,
    now,
  };
}

describe('wall clock conversion', () => {
  test.each([
    ['a summer time', '2027-04-03', '21:00', '2027-04-03T19:00Z'],
    ['a time skipped by DST', '2027-03-28', '02:30', '2027-03-28T01:30Z'],
    ['a time repeated by DST', '2027-10-31', '02:30', '2027-10-31T00:30Z'],
    [
      'a time after a DST transition',
      '2027-10-31',
      '03:00',
      '2027-10-31T02:00Z',
    ],
  ])('resolves %s', (_, date, time, expected) => {
    expect(fromWallClock({ date, time }, MADRID)).toBe(Date.parse(expected));
  });

  test('returns NaN for an empty date', () => {
    expect(fromWallClock({ date: '', time: '21:00' }, MADRID)).toBeNaN();
  });

  test('reads the date in the given time zone', () => {
    expect(toWallClock(startsAt, TOKYO)).toEqual({
      date: '2027-04-04',
      time: '04:00',
    });
  });

  test('moveToTimeZone preserves the wall clock', () => {
    expect(moveToTimeZone(startsAt, MADRID, TOKYO)).toBe(
      Date.parse('2027-04-03T12:00Z'),
    );
  });

  test.each([
    [MADRID, '2027-03-28T00:00Z', '2027-03-28T21:59:59.999Z'],
    [MADRID, '2027-10-31T00:00Z', '2027-10-31T22:59:59.999Z'],
    ['America/Santiago', '2024-04-06T12:00Z', '2024-04-07T03:59:59.999Z'],
    ['America/Santiago', '2024-09-07T12:00Z', '2024-09-08T03:59:59.999Z'],
  ])(
    'getEndOfDay handles the DST transition in %s near %s',
    (timeZone, time, expected) => {
      expect(getEndOfDay(Date.parse(time), timeZone)).toBe(
        Date.parse(expected),
      );
    },
  );

  test('getDaysUntil counts calendar days in the given time zone', () => {
    expect(
      getDaysUntil(Date.parse('2027-01-08T23:30Z'), { now, timeZone: MADRID }),
    ).toBe(1);
  });
});

describe('formatEventTime', () => {
  test.each([
    ['en', TOKYO, 'Sat 3 Apr, 21:00 (Madrid time)'],
    ['es', TOKYO, 'sáb 3 abr, 21:00 (hora de Madrid)'],
    ['en', 'Europe/Paris', 'Sat 3 Apr, 21:00'],
  ])(
    'formats in %s for a viewer in %s',
    (language, viewerTimeZone, expected) => {
      expect(
        formatEventTime(dinner, createOptions(language, viewerTimeZone)),
      ).toBe(expected);
    },
  );

  test.each([
    ['2027-04-04T00:00Z', 'Sat 3 Apr, 21:00–02:00'],
    ['2027-04-05T10:00Z', 'Sat 3 Apr, 21:00 – Mon 5 Apr, 12:00'],
  ])('formats a range that ends at %s', (end, expected) => {
    expect(
      formatEventTime(
        { ...dinner, endsAt: Date.parse(end) },
        createOptions('en'),
      ),
    ).toBe(expected);
  });
});

test.each([
  ['America/Argentina/Buenos_Aires', 'Buenos Aires time'],
  ['UTC', 'UTC'],
  ['Etc/GMT+5', 'GMT-5'],
])('names the time zone %s', (timeZone, expected) => {
  expect(formatTimeZone(timeZone, createTranslator('en'))).toBe(expected);
});

test.each([
  ['2027-01-08T22:59:59.999Z', 'en', 'today'],
  ['2027-01-09T00:00Z', 'es', 'mañana a la 01:00'],
  ['2027-01-12T17:00Z', 'es', 'el martes a las 18:00'],
  ['2027-01-15T22:59:59.999Z', 'en', 'Fri 15 Jan'],
  ['2028-01-14T22:59:59.999Z', 'en', 'Fri 14 Jan 2028'],
])('formats the deadline %s in %s', (deadline, language, expected) => {
  expect(formatDeadline(Date.parse(deadline), createOptions(language))).toBe(
    expected,
  );
});

test.each([
  ['2027-01-08T10:02Z', 'just now'],
  ['2027-01-08T09:55Z', '5 min ago'],
  ['2027-01-08T07:00Z', '3 h ago'],
  ['2027-01-07T07:00Z', 'yesterday'],
  ['2027-01-05T07:00Z', '3 days ago'],
  ['2026-12-25T07:00Z', 'Fri 25 Dec 2026'],
])('formats the time since %s as %j', (time, expected) => {
  expect(formatTimeAgo(Date.parse(time), createOptions('en'))).toBe(expected);
});

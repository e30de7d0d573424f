import '@/lib/i18n';
import { fromWallClock, toWallClock } from '@/domain/dates';

test('the app installs the Intl.DateTimeFormat polyfill', () => {
  expect(Intl.DateTimeFormat.polyfilled).toBe(true);
});

describe.each([
  ['Europe/Madrid', '2027-04-03T19:00Z'],
  ['Asia/Kolkata', '2027-04-03T15:30Z'],
  ['Asia/Calcutta', '2027-04-03T15:30Z'],
  ['America/St_Johns', '2027-04-03T23:30Z'],
  ['UTC', '2027-04-03T21:00Z'],
])('21:00 on 3 April in %s', (timeZone, instant) => {
  const wallClock = { date: '2027-04-03', time: '21:00' };

  test('converts to an instant', () => {
    expect(fromWallClock(wallClock, timeZone)).toBe(Date.parse(instant));
  });

  test('converts from an instant', () => {
    expect(toWallClock(Date.parse(instant), timeZone)).toEqual(wallClock);
  });
});

import { formatCountdown, groupHomeEvents } from '@/domain/event/homeEvents';
import { createTranslator } from '@/locales';
import { DAY_MS } from '@/tests/support/eventContent';
import { buildMemberEvent } from '@/tests/support/memberEvents';

// 22:00 in Madrid.
const NOW = Date.UTC(2027, 0, 8, 21);
const HOUR_MS = DAY_MS / 24;

describe('groupHomeEvents', () => {
  const groups = groupHomeEvents(
    [
      buildMemberEvent({
        id: 'organized',
        role: 'organizer',
        startsAt: NOW + 9 * DAY_MS,
      }),
      buildMemberEvent({
        id: 'administered',
        role: 'admin',
        startsAt: NOW + 5 * DAY_MS,
      }),
      buildMemberEvent({
        id: 'cancelled',
        role: 'guest',
        startsAt: NOW + DAY_MS,
        status: 'cancelled',
      }),
      buildMemberEvent({
        id: 'last-month',
        role: 'guest',
        startsAt: NOW - 30 * DAY_MS,
      }),
      buildMemberEvent({
        id: 'last-week',
        role: 'organizer',
        startsAt: NOW - 7 * DAY_MS,
      }),
    ],
    NOW,
  );

  test.each([
    ['organizing', ['administered', 'organized']],
    ['attending', ['cancelled']],
    ['past', ['last-week', 'last-month']],
  ])('%s lists %j', (groupName, expectedIds) => {
    expect(groups[groupName].map(({ event }) => event.id)).toEqual(expectedIds);
  });

  test('the next event skips a cancelled one', () => {
    expect(groups.next.event.id).toBe('administered');
  });
});

test.each([
  [-1, 'Happening now'],
  [1, 'Today'],
  [3, 'Tomorrow'],
  [11 * 24, 'In 11 days'],
])(
  'formatCountdown words a start in %i hours as "%s"',
  (hourCount, expectedText) => {
    const { event } = buildMemberEvent({ startsAt: NOW + hourCount * HOUR_MS });
    expect(formatCountdown(event, NOW, createTranslator('en'))).toBe(
      expectedText,
    );
  },
);

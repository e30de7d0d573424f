import { createTranslator } from '@/locales';
import { buildCalendarFile } from '@/domain/event/calendarFile';
import { buildMemberEvent } from '@/tests/support/memberEvents';

jest.mock('expo-crypto', () => ({
  getRandomValues: jest.fn((array) => array),
}));

test('the calendar file is built on a runtime without Web Crypto', () => {
  const { event } = buildMemberEvent({ createdAt: 0, updatedAt: 0 });
  Reflect.deleteProperty(globalThis, 'crypto');
  jest.requireActual('@/lib/randomValues');

  expect(
    buildCalendarFile(
      event,
      'https://brindalo.example',
      createTranslator('en'),
    ),
  ).toContain('BEGIN:VEVENT');
  expect(jest.requireMock('expo-crypto').getRandomValues).toHaveBeenCalled();
});

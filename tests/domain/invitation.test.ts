import { buildEventPreview } from '@/domain/event/buildEventPreview';
import { findEventCode } from '@/domain/invitation/eventCode';
import {
  buildInvitationText,
  getInvitationState,
} from '@/domain/invitation/invitation';
import {
  findInvitationKey,
  parseInvitationQr,
} from '@/domain/invitation/invitationLinks';
import { EMPTY_PLACES } from '@/domain/places/counters';
import { sanitizeFileName } from '@/domain/text/fileNames';
import { createTranslator } from '@/locales';
import { buildMemberEvent } from '@/tests/support/memberEvents';

const NOW = Date.UTC(2027, 0, 8);
const TOKEN = '0123456789abcdef0123456789abcdef';
const { event } = buildMemberEvent({
  emoji: '🎂',
  startsAt: Date.UTC(2027, 3, 3, 19),
  venueName: 'Casa Lucio',
  address: 'Cava Baja 35',
  dressCode: 'Something red',
});
const textOptions = {
  linkOrigin: 'https://brindalo.example',
  language: 'en',
  viewerTimeZone: 'Europe/Madrid',
  t: createTranslator('en'),
};

describe('getInvitationState', () => {
  test.each([
    ['open', {}],
    ['full', { goingAvailability: 'full' }],
    ['repliesClosed', { goingAvailability: 'closed' }],
    ['over', { goingAvailability: 'closed', startsAt: Date.UTC(2026, 0, 1) }],
    ['joiningClosed', { isJoiningOpen: false, goingAvailability: 'full' }],
    ['cancelled', { status: 'cancelled', isJoiningOpen: false }],
  ])('returns %s for %j', (expectedState, fields) => {
    const preview = {
      ...buildEventPreview(event, EMPTY_PLACES, NOW),
      ...fields,
    };
    expect(getInvitationState(preview, NOW)).toBe(expectedState);
  });
});

describe('buildInvitationText', () => {
  test('holds the title, date, venue, dress code, link and code, and not the host', () => {
    expect(buildInvitationText(event, textOptions).split('\n')).toEqual([
      '🎂 Team dinner',
      'Sat 3 Apr 2027, 21:00',
      'Casa Lucio, Cava Baja 35',
      'Dress code: Something red',
      '',
      'Say if you’re coming: https://brindalo.example/e/K7M3Q9TXA',
      'Code: K7M 3Q9 TXA',
    ]);
  });

  test('omits the lines of an absent venue and dress code', () => {
    const plainEvent = {
      ...event,
      venueName: null,
      address: null,
      dressCode: null,
    };
    expect(buildInvitationText(plainEvent, textOptions)).toContain(
      '21:00\n\nSay if',
    );
  });

  test('yields the code when pasted into Join', () => {
    expect(findEventCode(buildInvitationText(event, textOptions))).toBe(
      event.code,
    );
  });
});

describe('findInvitationKey', () => {
  test.each([
    `Your link: https://brindalo.example/p/${TOKEN}. The code is K7M3Q9TXA`,
    `HTTPS://BRINDALO.EXAMPLE/P/${TOKEN.toUpperCase()}/`,
    `https://mail.example/redirect?to=https%3A%2F%2Fbrindalo.example%2Fp%2F${TOKEN}`,
  ])('finds the personal link in %s', (text) => {
    expect(findInvitationKey(text)).toEqual({
      kind: 'personalLink',
      token: TOKEN,
    });
  });
});

describe('parseInvitationQr', () => {
  test.each([
    'https://brindalo.example/e/K7M3Q9TXA',
    'http://192.168.1.20:8081/e/k7m3q9txa/?source=poster',
    'brindalo://e/K7M3Q9TXA',
  ])('accepts %s', (text) => {
    expect(parseInvitationQr(text)).toEqual({
      kind: 'code',
      code: 'K7M3Q9TXA',
    });
  });

  test.each([
    'WIFI:T:WPA;S:Home;P:K7M3Q9TXA;;',
    'https://restaurant.example/menu',
    'https://tickets.example/e/concert-2027',
    '',
  ])('rejects "%s"', (text) => {
    expect(parseInvitationQr(text)).toBeNull();
  });
});

test('sanitizeFileName replaces path separators and keeps accents', () => {
  expect(sanitizeFileName('Cena 24/12: ¿vienes?.csv')).toBe(
    'Cena-24-12-¿vienes-.csv',
  );
});

test('a file name is truncated to 255 bytes and keeps its extension', () => {
  expect(sanitizeFileName(`${'🎂'.repeat(80)}.csv`)).toBe(
    `${'🎂'.repeat(62)}.csv`,
  );
});

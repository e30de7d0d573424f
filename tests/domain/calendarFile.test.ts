import ICAL from 'ical.js';
import { buildCalendarFile } from '@/domain/event/calendarFile';
import { createTranslator } from '@/locales';
import { buildMemberEvent } from '@/tests/support/memberEvents';

const STARTS_AT = Date.UTC(2027, 3, 3, 19);

function exportAndParse(fields = {}) {
  const { event } = buildMemberEvent({
    startsAt: STARTS_AT,
    createdAt: 0,
    updatedAt: 0,
    ...fields,
  });
  const text = buildCalendarFile(
    event,
    'https://brindalo.example',
    createTranslator('en'),
  );
  return new ICAL.Event(
    new ICAL.Component(ICAL.parse(text)).getFirstSubcomponent('vevent'),
  );
}

test('keeps the start and end instants', () => {
  const entry = exportAndParse({ endsAt: Date.UTC(2027, 3, 4, 0, 30) });
  expect([String(entry.startDate), String(entry.endDate)]).toEqual([
    '2027-04-03T19:00:00Z',
    '2027-04-04T00:30:00Z',
  ]);
});

test('an event without an end lasts three hours', () => {
  expect(String(exportAndParse().endDate)).toBe('2027-04-03T22:00:00Z');
});

test('a long title with punctuation, accents and emoji reads back unchanged', () => {
  const title =
    'Cena de fin de año; "gala", baile \\ karaoke 🎉 con todo el equipo de Logroño';
  expect(exportAndParse({ title }).summary).toBe(title);
});

test('the location is the venue and its address', () => {
  const entry = exportAndParse({
    venueName: 'Casa Lucio',
    address: 'Cava Baja, 35',
  });
  expect(entry.location).toBe('Casa Lucio, Cava Baja, 35');
});

test('the description holds the dress code and the event’s link', () => {
  expect(exportAndParse({ dressCode: 'Something red' }).description).toBe(
    'Dress code: Something red\n\nhttps://brindalo.example/e/K7M3Q9TXA',
  );
});

test('a host’s note that looks like iCalendar stays text', () => {
  const hostNote = 'See you\nEND:VEVENT\nSUMMARY:Other';
  expect(exportAndParse({ hostNote }).description).toContain(hostNote);
});

test('an edited event keeps its uid and has a higher sequence', () => {
  const original = exportAndParse();
  const edited = exportAndParse({ updatedAt: 60_000 });
  expect(edited.uid).toBe(original.uid);
  expect(edited.sequence).toBeGreaterThan(original.sequence);
});

import fc from 'fast-check';
import {
  buildEventLink,
  findEventCode,
  formatEventCode,
  generateEventCode,
} from '@/domain/invitation/eventCode';

test.each([
  'k7m3q9txa',
  ' k7m 3q9 txa\n',
  'K7M-3Q9-TXA',
  'K7M – 3Q9 – TXA',
  'K7M3 Q9TXA',
  'K7M3\u200BQ9TXA',
  'https://example.com/e/k7m3q9txa/',
  'example.com/e/K7M3Q9TXA?utm_source=ABC234DEF#top',
  'https://example.com/?url=https%3A%2F%2Fexample.com%2Fe%2FK7M3Q9TXA&a=1',
  'Dinner on WEDNESDAY! Join with *k7m3q9txa*.',
  'See you Sat 3rd May, use k7m 3q9 txa and say yes',
  'Dress code: RED HAT BAG. Call 655443322. Código: K7M 3Q9 TXA',
  'Responde las preguntas: K7M-3Q9-TXA',
])('finds the code in %j', (text) => {
  expect(findEventCode(text)).toBe('K7M3Q9TXA');
});

test.each([
  '',
  'K7M3Q9TX',
  'K7M3Q9TXAB',
  'K7M3Q9TX0',
  'See you on Wednesday',
  'we are the new team',
  'Call 655 443 322',
  'on Sat 3rd May',
  'https://example.com/watch/ABC234DEF',
  'https://example.com/e/K7M3Q9TXAB',
])('finds no code in %j', (text) => {
  expect(findEventCode(text)).toBeNull();
});

test('a generated code starts with a letter and a digit', () => {
  expect(generateEventCode((maxExclusive) => maxExclusive - 1)).toBe(
    'Z9ZZZZZZZ',
  );
});

test('formats a code in three groups', () => {
  expect(formatEventCode('K7M3Q9TXA')).toBe('K7M 3Q9 TXA');
});

test.each([
  ['a link', (code) => buildEventLink('https://example.com/', code)],
  [
    'a message',
    (code) =>
      `Breakfast on Wednesday, use ${formatEventCode(code)} and say yes`,
  ],
])('every generated code is found in %s', (_, buildText) => {
  fc.assert(
    fc.property(fc.gen(), (generate) => {
      const code = generateEventCode((maxExclusive) =>
        generate(fc.nat, maxExclusive - 1),
      );
      expect(findEventCode(buildText(code))).toBe(code);
    }),
    { seed: 1, numRuns: 500 },
  );
});

import fc from 'fast-check';
import {
  cleanLine,
  cleanParagraph,
  createLineSchema,
  nameSchema,
  optionalHttpsUrlSchema,
  optionalNameSchema,
} from '@/schemas/text';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

function listErrors(schema, input) {
  return schema.safeParse(input).error?.issues.map((issue) => issue.message);
}

describe('cleaning', () => {
  test.each([
    ['collapses whitespace', ' Ana\u00A0\t\nGarcía ', 'Ana García'],
    ['composes accents', 'Jose\u0301', 'José'],
    ['removes direction overrides', '\u202EAna\u2066', 'Ana'],
    ['removes control characters', 'A\u0000na\u007F', 'Ana'],
    ['removes lone surrogates', '\uDC00Ana🎉\uD83D', 'Ana🎉'],
    ['empties invisible text', '\u3164\u200D \u2800\uFE0F\u200B', ''],
    ['preserves the Persian non-joiner', 'علی\u200Cرضا', 'علی\u200Cرضا'],
    ['preserves emoji joiners', FAMILY_EMOJI, FAMILY_EMOJI],
  ])('cleanLine %s', (_, input, expected) => {
    expect(cleanLine(input)).toBe(expected);
  });

  test('cleanParagraph allows at most one empty line in a row', () => {
    expect(cleanParagraph('\nOne \r\n\r\n \r\nTwo\rThree\n')).toBe(
      'One\n\nTwo\nThree',
    );
  });

  test.each([cleanLine, cleanParagraph])('%p is idempotent', (cleanText) => {
    const unit = fc.oneof(
      fc.constantFrom(
        ' ',
        '\n',
        'e',
        '\u0301',
        '\u200D',
        '\u202E',
        '\uD83D',
        '\uDE00',
      ),
      fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    );
    fc.assert(
      fc.property(
        fc.string({ unit }),
        (text) => cleanText(cleanText(text)) === cleanText(text),
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('text schemas', () => {
  const schema = createLineSchema(200);

  test('a limit counts grapheme clusters', () => {
    expect(schema.parse(FAMILY_EMOJI.repeat(200))).toBe(
      FAMILY_EMOJI.repeat(200),
    );
  });

  test.each([201, 5_000_000])(
    '%i characters exceed a limit of 200',
    (length) => {
      expect(listErrors(schema, 'a'.repeat(length))).toEqual([
        'validation.tooLong',
      ]);
    },
  );

  test('stacked combining marks are rejected', () => {
    expect(listErrors(schema, `a${'\u0316'.repeat(40)}`)).toEqual([
      'validation.tooManyMarks',
    ]);
  });

  test('a required field rejects invisible text', () => {
    expect(listErrors(nameSchema, ' \u3164')).toEqual(['validation.required']);
  });

  test.each([null, '', ' \u200B'])(
    'an optional field parses %j to null',
    (input) => {
      expect(optionalNameSchema.parse(input)).toBeNull();
    },
  );
});

describe('optionalHttpsUrlSchema', () => {
  test.each([
    [' example.com/menú ', 'https://example.com/men%C3%BA'],
    ['https://example.com/men%C3%BA', 'https://example.com/men%C3%BA'],
    ['HTTPS://Example.com', 'https://example.com/'],
    ['example.com:8443/a', 'https://example.com:8443/a'],
    ['', null],
  ])('parses %j', (input, expected) => {
    expect(optionalHttpsUrlSchema.parse(input)).toBe(expected);
  });

  test.each([
    'http://example.com',
    'javascript:alert(1)',
    'menu',
    'see example.com',
    'ana@example.com',
    '612345678',
  ])('rejects %j', (input) => {
    expect(listErrors(optionalHttpsUrlSchema, input)).toEqual([
      'validation.urlInvalid',
    ]);
  });
});

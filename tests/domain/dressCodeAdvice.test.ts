import { TEMPLATE_KEYS } from '@/constants/templateKeys';
import { findContradictions } from '@/domain/dressCode/contradictions';
import { EMPTY_DRESS_CODE } from '@/domain/dressCode/details';
import {
  applySuggestion,
  canApplySuggestion,
  suggestDressCodes,
} from '@/domain/dressCode/suggestions';
import { buildTeamQuestion } from '@/domain/dressCode/teamQuestion';
import { createTranslator } from '@/locales';
import {
  createColorRule,
  createDressCode,
  WEDDING_DRESS_CODE,
} from '@/tests/support/dressCode';

const t = createTranslator('en');
const NOON = {
  startsAt: Date.parse('2027-06-05T12:00+02:00'),
  timeZone: 'Europe/Madrid',
};
const EVENING = { ...NOON, startsAt: Date.parse('2027-06-05T20:00+02:00') };
const DECEMBER = { ...NOON, startsAt: Date.parse('2027-12-17T21:00+01:00') };

describe('suggestions', () => {
  test.each([
    ['morningDress', NOON],
    ['blackTie', EVENING],
  ])('include %s for a wedding at the matching time', (formality, start) => {
    expect(suggestDressCodes('wedding', start, t)).toContainEqual(
      expect.objectContaining({ formality }),
    );
  });

  test('start with festive jumpers for a company dinner in December', () => {
    expect(suggestDressCodes('companyDinner', DECEMBER, t)[0]).toEqual({
      theme: { kind: 'festiveJumpers' },
    });
  });

  test.each(TEMPLATE_KEYS)('have no contradictions for %s', (templateKey) => {
    const contradictions = [NOON, EVENING, DECEMBER].flatMap((start) =>
      suggestDressCodes(templateKey, start, t).flatMap((suggestion) =>
        findContradictions(
          applySuggestion(EMPTY_DRESS_CODE, suggestion),
          start,
        ),
      ),
    );

    expect(contradictions).toEqual([]);
  });

  test('keep the text, colors, hints and link when applied', () => {
    const result = applySuggestion(WEDDING_DRESS_CODE, {
      formality: 'cocktail',
      avoid: createColorRule(['red']),
    });

    expect(result).toEqual(
      createDressCode(
        { ...WEDDING_DRESS_CODE.dressCodeDetails, formality: 'cocktail' },
        'Be ready to dance',
      ),
    );
  });

  test('cannot replace a typed costume subject', () => {
    const fields = createDressCode({
      theme: { kind: 'costume', subject: 'Pirates' },
    });

    expect(canApplySuggestion(fields, { theme: { kind: 'allWhite' } })).toBe(
      false,
    );
  });
});

describe('findContradictions', () => {
  test('names the colors that are both worn and avoided', () => {
    const fields = createDressCode({
      wear: createColorRule(['red', 'gold']),
      avoid: createColorRule(['red']),
    });

    expect(findContradictions(fields, NOON)).toEqual([
      { kind: 'wornAndAvoided', swatches: ['red'] },
    ]);
  });

  test.each([
    [
      'allWhiteAvoidsWhite',
      { theme: { kind: 'allWhite' }, avoid: createColorRule(['white']) },
      NOON,
    ],
    [
      'allWhiteRequiresColors',
      {
        theme: { kind: 'allWhite' },
        wear: createColorRule(['red'], { isRequired: true }),
      },
      NOON,
    ],
    ['morningDressAtNight', { formality: 'morningDress' }, EVENING],
    ['whiteTieByDay', { formality: 'whiteTie' }, NOON],
    ['noneWithRules', { formality: 'none', theme: { kind: 'allWhite' } }, NOON],
  ])('finds %s', (kind, details, start) => {
    expect(findContradictions(createDressCode(details), start)).toEqual([
      { kind },
    ]);
  });

  test('reads the hour in the time zone of the event', () => {
    const start = { ...EVENING, timeZone: 'America/Mexico_City' };

    expect(
      findContradictions(createDressCode({ formality: 'morningDress' }), start),
    ).toEqual([]);
  });

  test('skips time checks without a start time', () => {
    expect(
      findContradictions(createDressCode({ formality: 'whiteTie' }), {
        ...NOON,
        startsAt: null,
      }),
    ).toEqual([]);
  });
});

describe('buildTeamQuestion', () => {
  test('creates one limited option per color to wear', () => {
    expect(
      buildTeamQuestion(
        createDressCode({ wear: createColorRule(['navy', 'gold']) }),
        t,
      ),
    ).toEqual({
      prompt: 'Pick your team colour',
      options: [
        { label: 'Gold', swatch: 'gold', capacity: 10 },
        { label: 'Navy', swatch: 'navy', capacity: 10 },
      ],
    });
  });

  test('replaces an avoided color in the default teams', () => {
    const { options } = buildTeamQuestion(
      createDressCode({ avoid: createColorRule(['red']) }),
      t,
    );

    expect(options.map(({ swatch }) => swatch)).toEqual([
      'yellow',
      'blue',
      'green',
      'orange',
    ]);
  });
});

import { EMPTY_DRESS_CODE } from '@/domain/dressCode/details';
import {
  hasDressCode,
  isSameDressCode,
  summarizeDressCode,
  summarizeDressCodeChange,
} from '@/domain/dressCode/summary';
import { createTranslator } from '@/locales';
import {
  createColorRule,
  createDressCode,
  WEDDING_DRESS_CODE,
} from '@/tests/support/dressCode';

const t = createTranslator('en');

describe('summarizeDressCode', () => {
  test('returns null when nothing is set', () => {
    expect(summarizeDressCode(createDressCode(), t)).toBeNull();
  });

  test('puts free text on one line', () => {
    expect(
      summarizeDressCode(
        { dressCode: 'Hats.\n\nBig ones.', dressCodeDetails: null },
        t,
      ),
    ).toBe('Hats. Big ones.');
  });

  test('lists the level, the colors and the text', () => {
    expect(summarizeDressCode(WEDDING_DRESS_CODE, t)).toBe(
      'Black tie (dinner jacket or long dress) · Ideally in burgundy, navy and emerald · Avoid white and ivory · Be ready to dance',
    );
  });

  test.each([
    [{ kind: 'costume', subject: 'Pirates' }, 'Costume: Pirates'],
    [{ kind: 'costume', subject: null }, 'Costume'],
    [{ kind: 'decade', decade: '1970s' }, 'The 1970s'],
    [{ kind: 'custom', name: 'A touch of gold' }, 'A touch of gold'],
  ])('names the theme %j', (theme, expected) => {
    expect(summarizeDressCode(createDressCode({ theme }), t)).toBe(expected);
  });

  test.each([
    ['blackTie', 'esmoquin'],
    ['morningDress', 'chaqué'],
    ['whiteTie', 'frac'],
  ])('names the garment of %s in Spanish', (formality, garment) => {
    expect(
      summarizeDressCode(
        createDressCode({ formality }),
        createTranslator('es'),
      ),
    ).toContain(garment);
  });

  test('falls back to the hints', () => {
    expect(
      summarizeDressCode(createDressCode({ hints: ['pool', 'sand'] }), t),
    ).toBe('On sand · Pool');
  });
});

describe('summarizeDressCodeChange', () => {
  test('returns both summaries', () => {
    expect(
      summarizeDressCodeChange(
        EMPTY_DRESS_CODE,
        createDressCode({ formality: 'none' }),
        t,
      ),
    ).toEqual({ before: null, after: 'No dress code' });
  });

  test('names a hint when only the hint changed', () => {
    const before = createDressCode({ formality: 'cocktail' });
    const after = createDressCode({ formality: 'cocktail', hints: ['grass'] });

    expect(summarizeDressCodeChange(before, after, t)).toEqual({
      before: 'Cocktail',
      after: 'Cocktail · On grass',
    });
  });
});

describe('hasDressCode', () => {
  test('is true for an explicit "No dress code"', () => {
    expect(hasDressCode(createDressCode({ formality: 'none' }))).toBe(true);
  });

  test('is false for blank text and empty details', () => {
    expect(hasDressCode(createDressCode({}, '  '))).toBe(false);
  });
});

describe('isSameDressCode', () => {
  test('ignores the order of picks', () => {
    const first = createDressCode({
      wear: createColorRule(['red', 'gold']),
      hints: ['pool', 'sand'],
    });
    const second = createDressCode({
      wear: createColorRule(['gold', 'red']),
      hints: ['sand', 'pool'],
    });

    expect(isSameDressCode(first, second)).toBe(true);
  });

  test('ignores a reason without colors', () => {
    const fields = createDressCode({
      avoid: createColorRule([], { reason: 'Reserved' }),
    });

    expect(isSameDressCode(fields, EMPTY_DRESS_CODE)).toBe(true);
  });

  test('detects a color becoming required', () => {
    const suggested = createDressCode({ wear: createColorRule(['red']) });
    const required = createDressCode({
      wear: createColorRule(['red'], { isRequired: true }),
    });

    expect(isSameDressCode(suggested, required)).toBe(false);
  });
});

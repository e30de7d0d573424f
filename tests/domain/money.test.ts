import fc from 'fast-check';
import { CURRENCIES } from '@/constants/currencies';
import { LIMITS } from '@/constants/limits';
import {
  formatAmount,
  formatAmountForInput,
  parseAmount,
} from '@/domain/money';

describe.each(['en', 'es'])('parseAmount in locale %s', (locale) => {
  test.each([
    ['15,38', 1538],
    ['15.38', 1538],
    ['15,38\u00A0€', 1538],
    ["15'38", 1538],
    ['15´38 euros', 1538],
    ['EUR 15.38', 1538],
    ['15,5', 1550],
    ['€.50', 50],
    ['EUR ,50', 50],
    ['15,-', 1500],
    ['15.', 1500],
    ['0', 0],
    ['1.234,56', 123456],
    ['1,234.56', 123456],
    ['1\u202F234,56', 123456],
    ["1'234.56", 123456],
    ['1.234.567', 123456700],
  ])('parses %j as %i cents', (text, cents) => {
    expect(parseAmount(text, 'EUR', locale)).toEqual({ ok: true, cents });
  });

  test.each(['25000', '25.000', '$25,000', '25000.00'])(
    'parses %j in a currency without decimals',
    (text) => {
      expect(parseAmount(text, 'CLP', locale)).toEqual({
        ok: true,
        cents: 25000,
      });
    },
  );

  test.each([
    [' ', 'required'],
    ['free', 'amountInvalid'],
    ['1e3', 'amountInvalid'],
    ['15 38', 'amountInvalid'],
    ['1.2.3', 'amountInvalid'],
    ['10-15', 'amountInvalid'],
    ['2k', 'amountInvalid'],
    ['$15', 'amountWrongCurrency'],
    ['15 gbp', 'amountWrongCurrency'],
    ['₹15', 'amountWrongCurrency'],
    ['-5', 'amountNegative'],
    ['(5,00 €)', 'amountNegative'],
    ['0,125', 'amountTooManyDecimals'],
    ['10000000,01', 'amountTooLarge'],
  ])('rejects %j with %s', (text, key) => {
    expect(parseAmount(text, 'EUR', locale)).toEqual({
      ok: false,
      error: `validation.${key}`,
    });
  });
});

test.each([
  ['1.250', 'es'],
  ['1,250', 'en'],
])('%j groups thousands in locale %s', (text, locale) => {
  expect(parseAmount(text, 'EUR', locale).cents).toBe(125000);
});

test.each([
  ['1,250', 'es'],
  ['1.250', 'en'],
  ["1'250", 'es'],
])('%j is ambiguous in locale %s', (text, locale) => {
  expect(parseAmount(text, 'EUR', locale).error).toBe(
    'validation.amountAmbiguous',
  );
});

test('a fraction is rejected in a currency without decimals', () => {
  expect(parseAmount('15.5', 'JPY', 'en').error).toBe(
    'validation.amountNoDecimals',
  );
});

test('the dot of a currency abbreviation is not a decimal separator', () => {
  expect(parseAmount('S/.15', 'PEN', 'es').cents).toBe(1500);
});

test.each([
  [3500, 'EUR', 'en', '€35.00'],
  [3500, 'EUR', 'es', '35,00\u00A0€'],
  [25000, 'JPY', 'en', '¥25,000'],
])('formats %i %s in locale %s', (cents, currency, locale, expected) => {
  expect(formatAmount(cents, currency, locale)).toBe(expected);
});

test.each([formatAmount, formatAmountForInput])(
  'parseAmount inverts %p',
  (formatCents) => {
    fc.assert(
      fc.property(
        fc.nat(LIMITS.amountCents),
        fc.constantFrom(...CURRENCIES),
        fc.constantFrom('en', 'en-GB', 'es', 'es-MX', 'de-CH'),
        (cents, currency, locale) => {
          const text = formatCents(cents, currency, locale);
          expect(parseAmount(text, currency, locale)).toEqual({
            ok: true,
            cents,
          });
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  },
);

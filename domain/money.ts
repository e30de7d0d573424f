import {
  CURRENCIES,
  CURRENCY_DETAILS,
  type Currency,
} from '@/constants/currencies';
import { LIMITS } from '@/constants/limits';
import { cleanLine, type ValidationKey } from '@/schemas/text';

type AmountResult =
  { ok: true; cents: number } | { ok: false; error: ValidationKey };

const MAX_TYPED_DECIMALS = 2;
const APOSTROPHE = /[’‘´`]/g;
const PREFIX_NUMBER_SUFFIX = /^(\D*)(\d(?:[\d.,' ]*\d)?)(\D*)$/;
/** Matches the prefix of ".50" and "€ ,50", but not the abbreviation in "Fr.50". */
const MISSING_LEADING_ZERO = /^(?:\D*[-$€£ ])?(?=[.,]\d)/;
/** The "no cents" notation of "15,-" and "15.–". */
const DASH_FRACTION = /(\d)[.,][-–—]+(?=\D*$)/;
const NEGATIVE_SIGN = /[-−–—]|\(.*\)/;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*$/;
const SINGLE_GROUP_INTEGER = /^\d+([.,'])\d{3}$/;
const INTEGER_SEPARATOR_FRACTION = /^(.+)([.,'])(\d+)$/;
const DIGITS = /^\d+$/;

const currencyFormatters = new Map<string, Intl.NumberFormat>();

export function getCurrencyDecimals(currency: Currency): number {
  return CURRENCY_DETAILS[currency].decimals;
}

function createFailure(error: ValidationKey): AmountResult {
  return { ok: false, error };
}

/** Reads the separators from a sample: Hermes on iOS has no `formatToParts`. */
function readSeparators(locale: string) {
  const sample = new Intl.NumberFormat(locale)
    .format(1234567.5)
    .replace(APOSTROPHE, "'");
  return {
    group: /(\D)567/.exec(sample)?.[1],
    decimal: sample.endsWith(',5') ? ',' : '.',
  };
}

const separatorsByLocale = new Map<string, ReturnType<typeof readSeparators>>();

function getSeparators(locale: string) {
  const separators = separatorsByLocale.get(locale) ?? readSeparators(locale);
  separatorsByLocale.set(locale, separators);
  return separators;
}

function isSymbolOf(symbol: string, currency: Currency): boolean {
  return (
    symbol === currency.toLowerCase() ||
    CURRENCY_DETAILS[currency].symbols.includes(symbol)
  );
}

function findAffixError(
  affix: string,
  currency: Currency,
): ValidationKey | null {
  const symbol = affix.toLowerCase().replace(/[\s.,]/g, '');
  if (symbol === '' || isSymbolOf(symbol, currency)) return null;
  const isForeign =
    /^\p{Sc}$/u.test(symbol) ||
    CURRENCIES.some((candidate) => isSymbolOf(symbol, candidate));
  return isForeign
    ? 'validation.amountWrongCurrency'
    : 'validation.amountInvalid';
}

function convertToMinorUnits(
  integer: string,
  fraction: string,
  decimals: number,
): AmountResult {
  if (decimals === 0 && /[1-9]/.test(fraction)) {
    return createFailure('validation.amountNoDecimals');
  }
  if (fraction.length > MAX_TYPED_DECIMALS) {
    return createFailure('validation.amountTooManyDecimals');
  }
  const minorDigits = fraction.padEnd(decimals, '0').slice(0, decimals);
  const cents = Number(integer.replace(/\D/g, '') + minorDigits);
  return cents > LIMITS.amountCents
    ? createFailure('validation.amountTooLarge')
    : { ok: true, cents };
}

function parseNumber(
  number: string,
  decimals: number,
  locale: string,
): AmountResult {
  if (DIGITS.test(number) || GROUPED_INTEGER.test(number)) {
    const separator = SINGLE_GROUP_INTEGER.exec(number)?.[1];
    const isAmbiguous =
      decimals > 0 &&
      separator !== undefined &&
      separator !== getSeparators(locale).group;
    return isAmbiguous
      ? createFailure('validation.amountAmbiguous')
      : convertToMinorUnits(number, '', decimals);
  }

  const [, integer = '', separator = '', fraction = ''] =
    INTEGER_SEPARATOR_FRACTION.exec(number) ?? [];
  const isIntegerValid =
    DIGITS.test(integer) ||
    (GROUPED_INTEGER.test(integer) && !integer.includes(separator));
  return isIntegerValid
    ? convertToMinorUnits(integer, fraction, decimals)
    : createFailure('validation.amountInvalid');
}

/**
 * Parses a typed or pasted amount to integer minor units of `currency`.
 *
 * A comma, dot or apostrophe is a decimal separator in every locale. `locale`
 * only decides a single separator before three digits ("1.250"): it groups
 * thousands if it is the locale's group separator, and is ambiguous otherwise.
 */
export function parseAmount(
  text: string,
  currency: Currency,
  locale: string,
): AmountResult {
  const input = cleanLine(text)
    .replace(APOSTROPHE, "'")
    .replace(DASH_FRACTION, '$1')
    .replace(MISSING_LEADING_ZERO, (prefix) => `${prefix}0`);
  if (input === '') return createFailure('validation.required');

  const match = PREFIX_NUMBER_SUFFIX.exec(input);
  if (!match) return createFailure('validation.amountInvalid');
  const [, prefix = '', number = '', suffix = ''] = match;
  if (NEGATIVE_SIGN.test(prefix + suffix)) {
    return createFailure('validation.amountNegative');
  }

  const affixError =
    findAffixError(prefix, currency) ?? findAffixError(suffix, currency);
  if (affixError) return createFailure(affixError);
  return parseNumber(number, getCurrencyDecimals(currency), locale);
}

/** Formats `cents` with the currency's symbol and all of its decimals. */
export function formatAmount(
  cents: number,
  currency: Currency,
  locale: string,
): string {
  const decimals = getCurrencyDecimals(currency);
  const cacheKey = `${locale}:${currency}`;
  let formatter = currencyFormatters.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    currencyFormatters.set(cacheKey, formatter);
  }
  return formatter.format(cents / 10 ** decimals);
}

/** Formats non-negative `cents` without grouping or symbol, for `parseAmount`. */
export function formatAmountForInput(
  cents: number,
  currency: Currency,
  locale: string,
): string {
  const decimals = getCurrencyDecimals(currency);
  if (decimals === 0) return String(cents);
  const digits = String(cents).padStart(decimals + 1, '0');
  const { decimal } = getSeparators(locale);
  return `${digits.slice(0, -decimals)}${decimal}${digits.slice(-decimals)}`;
}

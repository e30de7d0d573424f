export const CURRENCIES = [
  'EUR',
  'GBP',
  'USD',
  'CHF',
  'SEK',
  'NOK',
  'DKK',
  'PLN',
  'CZK',
  'RON',
  'CAD',
  'MXN',
  'ARS',
  'BRL',
  'CLP',
  'COP',
  'PEN',
  'UYU',
  'AUD',
  'JPY',
] as const;

export type Currency = (typeof CURRENCIES)[number];

export const DEFAULT_CURRENCY: Currency = 'EUR';

type CurrencyDetails = {
  /** ISO 4217 minor unit digits. Fixed here because `Intl` varies by device. */
  decimals: number;
  /** Symbols and words typed beside an amount: lower case, without dots. */
  symbols: readonly string[];
};

const DOLLAR_SYMBOLS = [
  '$',
  'dollar',
  'dollars',
  'dólar',
  'dólares',
  'dolares',
];
const PESO_SYMBOLS = ['$', 'peso', 'pesos'];

export const CURRENCY_DETAILS: Record<Currency, CurrencyDetails> = {
  EUR: { decimals: 2, symbols: ['€', 'e', 'euro', 'euros'] },
  GBP: { decimals: 2, symbols: ['£', 'pound', 'pounds', 'libra', 'libras'] },
  USD: { decimals: 2, symbols: [...DOLLAR_SYMBOLS, 'us$'] },
  CHF: { decimals: 2, symbols: ['fr', 'francs', 'francos'] },
  SEK: { decimals: 2, symbols: ['kr'] },
  NOK: { decimals: 2, symbols: ['kr'] },
  DKK: { decimals: 2, symbols: ['kr'] },
  PLN: { decimals: 2, symbols: ['zł', 'zl'] },
  CZK: { decimals: 2, symbols: ['kč', 'kc'] },
  RON: { decimals: 2, symbols: ['leu', 'lei'] },
  CAD: { decimals: 2, symbols: [...DOLLAR_SYMBOLS, 'ca$', 'c$'] },
  MXN: { decimals: 2, symbols: [...PESO_SYMBOLS, 'mx$'] },
  ARS: { decimals: 2, symbols: [...PESO_SYMBOLS, 'ar$'] },
  BRL: { decimals: 2, symbols: ['r$', 'real', 'reais', 'reales'] },
  CLP: { decimals: 0, symbols: [...PESO_SYMBOLS, 'clp$'] },
  COP: { decimals: 2, symbols: [...PESO_SYMBOLS, 'col$'] },
  PEN: { decimals: 2, symbols: ['s/', 'sol', 'soles'] },
  UYU: { decimals: 2, symbols: [...PESO_SYMBOLS, '$u'] },
  AUD: { decimals: 2, symbols: [...DOLLAR_SYMBOLS, 'a$', 'au$'] },
  JPY: { decimals: 0, symbols: ['¥', '￥', 'jp¥', '円', 'yen', 'yenes'] },
};

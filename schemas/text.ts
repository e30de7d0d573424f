import type { ParseKeys } from 'i18next';
import { collectGraphemes, countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';
import { LIMITS } from '@/constants/limits';

/** Translation key of a validation message. None takes parameters. */
export type ValidationKey = Extract<ParseKeys, `validation.${string}`>;

/** The longest emoji sequence has 15 UTF-16 code units. */
const MAX_CODE_UNITS_PER_CHARACTER = 20;

const SURROGATE_PAIR_OR_LONE_SURROGATE =
  /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\uD800-\uDFFF]/g;
const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
/** Whitespace controls, Hangul fillers and the blank Braille pattern. */
const BLANK_CHARACTER = /[\t\n\r\v\f\u0085\u115F\u2800\u1160\u3164\uFFA0]/g;
/**
 * Control, bidirectional and zero-width characters. U+200C and U+200D are
 * excluded because Persian and emoji sequences need them.
 */
const CONTROL_CHARACTER =
  /[\p{Cc}\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060-\u206F\uFEFF\uFFF9-\uFFFC]/gu;
const VISIBLE_CHARACTER = /[^\p{M}\p{Cf}]/u;
const URL_SCHEME = /^[a-z][a-z\d+-]*:/i;
const TOP_LEVEL_DOMAIN = /[^.]\.[a-z][a-z\d-]+$/;

/** Counts grapheme clusters, the unit of every text limit. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** Returns `text` as one trimmed NFC line, or '' if nothing in it is visible. */
export function cleanLine(text: string): string {
  return text
    .replace(SURROGATE_PAIR_OR_LONE_SURROGATE, '$1')
    .replace(BLANK_CHARACTER, ' ')
    .replace(CONTROL_CHARACTER, '')
    .split(/\s+/)
    .filter((word) => VISIBLE_CHARACTER.test(word))
    .join(' ')
    .normalize('NFC');
}

/** Applies `cleanLine` to each line and collapses runs of empty lines to one. */
export function cleanParagraph(text: string): string {
  return text
    .split(LINE_BREAK)
    .map(cleanLine)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

function hasOnlyBoundedCharacters(text: string): boolean {
  return collectGraphemes(text).every(
    (character) => character.length <= MAX_CODE_UNITS_PER_CHARACTER,
  );
}

function createTextSchema(
  maxLength: number,
  cleanText: (text: string) => string,
) {
  const maxCodeUnits = maxLength * MAX_CODE_UNITS_PER_CHARACTER;
  return z
    .string('validation.required')
    .refine((text) => text.length <= maxCodeUnits, {
      error: 'validation.tooLong',
      abort: true,
    })
    .overwrite(cleanText)
    .refine((text) => countCharacters(text) <= maxLength, 'validation.tooLong')
    .refine(hasOnlyBoundedCharacters, 'validation.tooManyMarks');
}

function makeRequired(schema: z.ZodString) {
  return schema.refine((text) => text !== '', 'validation.required');
}

function makeOptional(schema: z.ZodString) {
  return schema.nullable().transform((text) => text || null);
}

export function createLineSchema(maxLength: number) {
  return makeRequired(createTextSchema(maxLength, cleanLine));
}

export function createParagraphSchema(maxLength: number) {
  return makeRequired(createTextSchema(maxLength, cleanParagraph));
}

/** Accepts a string or null; blank input parses to null. */
export function createOptionalLineSchema(maxLength: number) {
  return makeOptional(createTextSchema(maxLength, cleanLine));
}

/** Accepts a string or null; blank input parses to null. */
export function createOptionalParagraphSchema(maxLength: number) {
  return makeOptional(createTextSchema(maxLength, cleanParagraph));
}

export const nameSchema = createLineSchema(LIMITS.nameLength);

export const optionalNameSchema = createOptionalLineSchema(LIMITS.nameLength);

/**
 * Parses an address whose scheme is https or missing. Returns null for other
 * schemes, embedded credentials and hosts that are not domain names.
 */
export function parseHttpsUrl(text: string): URL | null {
  if (/\s/.test(text)) return null;
  try {
    const url = new URL(URL_SCHEME.test(text) ? text : `https://${text}`);
    const hasCredentials = url.username !== '' || url.password !== '';
    const hasDomain = TOP_LEVEL_DOMAIN.test(url.hostname);
    return url.protocol === 'https:' && hasDomain && !hasCredentials
      ? url
      : null;
  } catch {
    return null;
  }
}

export const optionalHttpsUrlSchema = createOptionalLineSchema(LIMITS.urlLength)
  .transform((text, context) => {
    if (text === null) return null;
    const url = parseHttpsUrl(text);
    if (url) return url.href;
    context.addIssue({ code: 'custom', message: 'validation.urlInvalid' });
    return z.NEVER;
  })
  // Percent-encoding can lengthen the address.
  .pipe(z.string().max(LIMITS.urlLength, 'validation.tooLong').nullable());

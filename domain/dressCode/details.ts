import { dequal } from 'dequal';
import { VENUE_HINTS, type FormalityLevel } from '@/constants/dressCode';
import { SWATCH_KEYS } from '@/constants/dressCodeColors';
import type {
  ColorRule,
  DressCodeDetails,
  DressCodeFields,
  DressCodeTheme,
} from '@/schemas/dressCode';

const EMPTY_COLOR_RULE: ColorRule = {
  swatches: [],
  isRequired: false,
  reason: null,
};

export const EMPTY_DETAILS: DressCodeDetails = {
  formality: null,
  theme: null,
  wear: EMPTY_COLOR_RULE,
  avoid: EMPTY_COLOR_RULE,
  hints: [],
  inspirationUrl: null,
};

export const EMPTY_DRESS_CODE: DressCodeFields = {
  dressCode: null,
  dressCodeDetails: null,
};

/** A dress code in canonical form, with the host's free text as `text`. */
export type NormalizedDressCode = DressCodeDetails & { text: string | null };

function trimToNull(text: string | null): string | null {
  return text?.trim() || null;
}

function normalizeColorRule(rule: ColorRule): ColorRule {
  if (rule.swatches.length === 0) return EMPTY_COLOR_RULE;
  return {
    swatches: SWATCH_KEYS.filter((key) => rule.swatches.includes(key)),
    isRequired: rule.isRequired,
    reason: trimToNull(rule.reason),
  };
}

function normalizeTheme(theme: DressCodeTheme | null): DressCodeTheme | null {
  if (theme?.kind === 'costume') {
    return { kind: 'costume', subject: trimToNull(theme.subject) };
  }
  if (theme?.kind === 'custom') {
    const name = trimToNull(theme.name);
    return name === null ? null : { kind: 'custom', name };
  }
  return theme;
}

/**
 * Reduces stored or partly typed `fields` to what guests see: trimmed text,
 * unique picks in a fixed order, and no reason on a rule without colors.
 */
export function normalizeDressCode(
  fields: DressCodeFields,
): NormalizedDressCode {
  const details = fields.dressCodeDetails ?? EMPTY_DETAILS;
  return {
    text: trimToNull(fields.dressCode),
    formality: details.formality,
    theme: normalizeTheme(details.theme),
    wear: normalizeColorRule(details.wear),
    avoid: normalizeColorRule(details.avoid),
    hints: VENUE_HINTS.filter((hint) => details.hints.includes(hint)),
    inspirationUrl: trimToNull(details.inspirationUrl),
  };
}

/** Merges `patch` into the details. Details with nothing left in them become `null`. */
export function updateDetails(
  fields: DressCodeFields,
  patch: Partial<DressCodeDetails>,
): DressCodeFields {
  const details = { ...(fields.dressCodeDetails ?? EMPTY_DETAILS), ...patch };
  return {
    dressCode: fields.dressCode,
    dressCodeDetails: dequal(details, EMPTY_DETAILS) ? null : details,
  };
}

/** Returns the level on the scale, or `null` for both "No dress code" and not set. */
export function getFormalityLevel({
  formality,
}: DressCodeDetails): FormalityLevel | null {
  return formality === 'none' ? null : formality;
}

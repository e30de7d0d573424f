import { dequal } from 'dequal';
import { VENUE_HINTS, type FormalityLevel } from '@/constants/dressCode';
import {
  COLOR_RULE_KINDS,
  SWATCH_KEYS,
  type ColorRuleKind,
} from '@/constants/dressCodeColors';
import type {
  ColorRule,
  DressCodeDetails,
  DressCodeFields,
  DressCodeTheme,
} from '@/schemas/dressCode';
import { cleanLine, cleanParagraph } from '@/schemas/text';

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
type NormalizedDressCode = DressCodeDetails & { text: string | null };

function cleanOptionalLine(text: string | null): string | null {
  return cleanLine(text ?? '') || null;
}

function normalizeColorRule(rule: ColorRule): ColorRule {
  if (rule.swatches.length === 0) return EMPTY_COLOR_RULE;
  return {
    swatches: SWATCH_KEYS.filter((key) => rule.swatches.includes(key)),
    isRequired: rule.isRequired,
    reason: cleanOptionalLine(rule.reason),
  };
}

function normalizeTheme(theme: DressCodeTheme | null): DressCodeTheme | null {
  if (theme?.kind === 'costume') {
    return { kind: 'costume', subject: cleanOptionalLine(theme.subject) };
  }
  if (theme?.kind === 'custom') {
    const name = cleanOptionalLine(theme.name);
    return name === null ? null : { kind: 'custom', name };
  }
  return theme;
}

/**
 * Reduces stored or partly typed `fields` to what guests see: cleaned text,
 * unique picks in a fixed order, and no reason on a rule without colors.
 */
export function normalizeDressCode(
  fields: DressCodeFields,
): NormalizedDressCode {
  const details = fields.dressCodeDetails ?? EMPTY_DETAILS;
  return {
    text: cleanParagraph(fields.dressCode ?? '') || null,
    formality: details.formality,
    theme: normalizeTheme(details.theme),
    wear: normalizeColorRule(details.wear),
    avoid: normalizeColorRule(details.avoid),
    hints: VENUE_HINTS.filter((hint) => details.hints.includes(hint)),
    inspirationUrl: cleanOptionalLine(details.inspirationUrl),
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

/** Lists the color rules that have at least one color. */
export function listColorRuleKinds(details: DressCodeDetails): ColorRuleKind[] {
  return COLOR_RULE_KINDS.filter((kind) => details[kind].swatches.length > 0);
}

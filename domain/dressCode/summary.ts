import { dequal } from 'dequal';
import type { TFunction } from 'i18next';
import type { ColorRuleKind } from '@/constants/dressCodeColors';
import {
  EMPTY_DRESS_CODE,
  normalizeDressCode,
} from '@/domain/dressCode/details';
import { joinDetails } from '@/domain/text/joinDetails';
import type {
  ColorRule,
  DressCodeDetails,
  DressCodeFields,
  DressCodeTheme,
  SwatchKey,
} from '@/schemas/dressCode';

function joinParts(parts: (string | null)[]): string | null {
  return joinDetails(parts) || null;
}

/** Lists color names for use inside a sentence: "white, ivory and gold". */
export function formatSwatchList(swatches: SwatchKey[], t: TFunction): string {
  const names = swatches.map((swatch) =>
    t(`dressCode.swatches.${swatch}`).toLowerCase(),
  );
  if (names.length < 2) return names.join('');
  return t('dressCode.summary.list', {
    leading: names.slice(0, -1).join(', '),
    last: names.at(-1),
  });
}

export function formatTheme(theme: DressCodeTheme, t: TFunction): string {
  if (theme.kind === 'custom') return theme.name;
  if (theme.kind === 'decade')
    return t(`dressCode.decades.${theme.decade}.name`);
  if (theme.kind === 'costume' && theme.subject !== null) {
    return t('dressCode.summary.costume', { subject: theme.subject });
  }
  return t(`dressCode.themes.${theme.kind}.name`);
}

function formatFormality(
  { formality }: DressCodeDetails,
  t: TFunction,
): string | null {
  if (formality === null) return null;
  if (formality === 'none') return t('dressCode.none.name');
  return t(`dressCode.levels.${formality}.summary`);
}

export function formatColorRule(
  kind: ColorRuleKind,
  rule: ColorRule,
  t: TFunction,
): string | null {
  if (rule.swatches.length === 0) return null;
  const strictness = rule.isRequired ? 'required' : 'suggested';
  return t(`dressCode.summary.${kind}.${strictness}`, {
    colors: formatSwatchList(rule.swatches, t),
  });
}

/** Returns the one-line summary shown wherever an event is, or `null` when no dress code is set. */
export function summarizeDressCode(
  fields: DressCodeFields,
  t: TFunction,
): string | null {
  const code = normalizeDressCode(fields);
  const essentials = joinParts([
    formatFormality(code, t),
    code.theme && formatTheme(code.theme, t),
    formatColorRule('wear', code.wear, t),
    formatColorRule('avoid', code.avoid, t),
    code.text && code.text.replace(/\s*\n\s*/g, ' '),
  ]);
  return (
    essentials ??
    joinParts([
      ...code.hints.map((hint) => t(`dressCode.hints.${hint}.name`)),
      code.inspirationUrl && t('dressCode.summary.inspiration'),
    ])
  );
}

/** Lists the details that `summarizeDressCode` omits. */
function listSecondaryDetails(
  fields: DressCodeFields,
  t: TFunction,
): string | null {
  const { wear, avoid, hints, inspirationUrl } = normalizeDressCode(fields);
  return joinParts([
    wear.reason,
    avoid.reason,
    ...hints.map((hint) => t(`dressCode.hints.${hint}.name`)),
    inspirationUrl,
  ]);
}

/**
 * Formats both sides of a change for a Notice. When only a hint, a reason or the
 * link changed, the summaries are equal, so those details are appended.
 */
export function summarizeDressCodeChange(
  before: DressCodeFields,
  after: DressCodeFields,
  t: TFunction,
): { before: string | null; after: string | null } {
  const beforeSummary = summarizeDressCode(before, t);
  const afterSummary = summarizeDressCode(after, t);
  if (beforeSummary !== afterSummary)
    return { before: beforeSummary, after: afterSummary };
  return {
    before: joinParts([beforeSummary, listSecondaryDetails(before, t)]),
    after: joinParts([afterSummary, listSecondaryDetails(after, t)]),
  };
}

/** Compares what guests see: the order of picks and empty details make no difference. */
export function isSameDressCode(
  first: DressCodeFields,
  second: DressCodeFields,
): boolean {
  return dequal(normalizeDressCode(first), normalizeDressCode(second));
}

/** True when the host set anything, including an explicit "No dress code". */
export function hasDressCode(fields: DressCodeFields): boolean {
  return !isSameDressCode(fields, EMPTY_DRESS_CODE);
}

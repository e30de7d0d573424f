import type { TFunction } from 'i18next';
import { normalizeDressCode } from '@/domain/dressCode/details';
import { getDayPeriod, type EventStart } from '@/domain/dressCode/startTime';
import { formatSwatchList } from '@/domain/dressCode/summary';
import type { DressCodeFields, SwatchKey } from '@/schemas/dressCode';

export type Contradiction =
  | { kind: 'wornAndAvoided'; swatches: SwatchKey[] }
  | {
      kind:
        | 'allWhiteAvoidsWhite'
        | 'allWhiteRequiresColors'
        | 'morningDressAtNight'
        | 'whiteTieByDay'
        | 'noneWithRules';
    };

/** Finds choices that would confuse a guest. They are advice and never block saving. */
export function findContradictions(
  fields: DressCodeFields,
  start: EventStart,
): Contradiction[] {
  const { formality, theme, wear, avoid } = normalizeDressCode(fields);
  const dayPeriod = getDayPeriod(start);
  const isAllWhite = theme?.kind === 'allWhite';
  const overlap = wear.swatches.filter((key) => avoid.swatches.includes(key));
  const contradictions: Contradiction[] = [];

  if (overlap.length > 0) {
    contradictions.push({ kind: 'wornAndAvoided', swatches: overlap });
  }
  if (isAllWhite && avoid.swatches.includes('white')) {
    contradictions.push({ kind: 'allWhiteAvoidsWhite' });
  }
  if (isAllWhite && wear.isRequired && !wear.swatches.includes('white')) {
    contradictions.push({ kind: 'allWhiteRequiresColors' });
  }
  if (formality === 'morningDress' && dayPeriod === 'evening') {
    contradictions.push({ kind: 'morningDressAtNight' });
  }
  if (formality === 'whiteTie' && dayPeriod === 'day') {
    contradictions.push({ kind: 'whiteTieByDay' });
  }
  if (formality === 'none' && (theme !== null || wear.isRequired)) {
    contradictions.push({ kind: 'noneWithRules' });
  }
  return contradictions;
}

export function describeContradiction(
  contradiction: Contradiction,
  t: TFunction,
): string {
  if (contradiction.kind === 'wornAndAvoided') {
    return t('dressCode.contradictions.wornAndAvoided', {
      colors: formatSwatchList(contradiction.swatches, t),
    });
  }
  return t(`dressCode.contradictions.${contradiction.kind}`);
}

export function isFormalityContradiction({ kind }: Contradiction): boolean {
  return (
    kind === 'morningDressAtNight' ||
    kind === 'whiteTieByDay' ||
    kind === 'noneWithRules'
  );
}

import type { TFunction } from 'i18next';
import type { Decade, FormalityLevel, ThemeKind } from '@/constants/dressCode';
import { formatTheme } from '@/domain/dressCode/summary';
import type { DressCodeDetails, DressCodeTheme } from '@/schemas/dressCode';

export type IllustrationKey =
  FormalityLevel | 'none' | Exclude<ThemeKind, 'decade'> | Decade;

/** A level or a theme as guests see it. */
export type Headline = {
  illustration: IllustrationKey;
  name: string;
  garment: string | null;
  meaning: string;
};

export function describeFormality(
  formality: FormalityLevel | 'none',
  t: TFunction,
): Headline {
  if (formality === 'none') {
    return {
      illustration: 'none',
      name: t('dressCode.none.name'),
      garment: null,
      meaning: t('dressCode.none.meaning'),
    };
  }
  return {
    illustration: formality,
    name: t(`dressCode.levels.${formality}.name`),
    garment: t(`dressCode.levels.${formality}.garment`),
    meaning: t(`dressCode.levels.${formality}.meaning`),
  };
}

export function describeTheme(theme: DressCodeTheme, t: TFunction): Headline {
  return {
    illustration: theme.kind === 'decade' ? theme.decade : theme.kind,
    name: formatTheme(theme, t),
    garment: null,
    meaning:
      theme.kind === 'decade'
        ? t(`dressCode.decades.${theme.decade}.meaning`)
        : t(`dressCode.themes.${theme.kind}.meaning`),
  };
}

/**
 * Returns the level and the theme, whichever the host chose. A costume or a
 * festive jumper decides the outfit, so it precedes the level.
 */
export function listHeadlines(
  { formality, theme }: DressCodeDetails,
  t: TFunction,
): Headline[] {
  const headlines: Headline[] = [];
  if (formality !== null) headlines.push(describeFormality(formality, t));
  if (theme !== null) headlines.push(describeTheme(theme, t));
  const isThemeFirst =
    theme?.kind === 'costume' || theme?.kind === 'festiveJumpers';
  return isThemeFirst ? headlines.reverse() : headlines;
}

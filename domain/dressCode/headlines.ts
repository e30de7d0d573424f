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

export function getThemeIllustration(theme: DressCodeTheme): IllustrationKey {
  return theme.kind === 'decade' ? theme.decade : theme.kind;
}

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

function describeTheme(theme: DressCodeTheme, t: TFunction): Headline {
  return {
    illustration: getThemeIllustration(theme),
    name: formatTheme(theme, t),
    garment: null,
    meaning:
      theme.kind === 'decade'
        ? t(`dressCode.decades.${theme.decade}.meaning`)
        : t(`dressCode.themes.${theme.kind}.meaning`),
  };
}

/** Returns the level, then the theme; empty when the host chose neither. */
export function listHeadlines(
  { formality, theme }: DressCodeDetails,
  t: TFunction,
): Headline[] {
  const headlines: Headline[] = [];
  if (formality !== null) headlines.push(describeFormality(formality, t));
  if (theme !== null) headlines.push(describeTheme(theme, t));
  return headlines;
}

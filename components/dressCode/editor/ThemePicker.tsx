import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IllustratedChoices } from '@/components/dressCode/editor/IllustratedChoices';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { TextField } from '@/components/ui/TextField';
import {
  DECADES,
  THEME_KINDS,
  type Decade,
  type ThemeKind,
} from '@/constants/dressCode';
import { LIMITS } from '@/constants/limits';
import { describeTheme } from '@/domain/dressCode/headlines';
import type { OutfitColors } from '@/domain/dressCode/outfitPalette';
import type { DressCodeTheme } from '@/schemas/dressCode';

type ThemePickerProps = {
  theme: DressCodeTheme | null;
  colors: OutfitColors;
  error?: string;
  onChange: (theme: DressCodeTheme | null) => void;
};

const INITIAL_THEMES: Record<ThemeKind, DressCodeTheme> = {
  allWhite: { kind: 'allWhite' },
  costume: { kind: 'costume', subject: null },
  decade: { kind: 'decade', decade: '1980s' },
  festiveJumpers: { kind: 'festiveJumpers' },
  custom: { kind: 'custom', name: '' },
};

const ALL_WHITE_COLORS: OutfitColors = {
  wear: [],
  avoid: [],
  isAllWhite: true,
};

export function ThemePicker({
  theme,
  colors,
  error,
  onChange,
}: ThemePickerProps) {
  const { t } = useTranslation();
  // Keeps a typed subject or name while the host tries other themes.
  const [drafts, setDrafts] = useState(INITIAL_THEMES);
  const themes = theme ? { ...drafts, [theme.kind]: theme } : drafts;

  function selectKind(kind: ThemeKind | null) {
    setDrafts(themes);
    onChange(kind === null ? null : themes[kind]);
  }

  const choices = THEME_KINDS.map((kind) => ({
    ...describeTheme(themes[kind], t),
    value: kind,
    name: t(`dressCode.themes.${kind}.name`),
    colors:
      kind === 'allWhite' ? ALL_WHITE_COLORS : { ...colors, isAllWhite: false },
  }));

  return (
    <IllustratedChoices
      label={t('dressCode.theme')}
      choices={choices}
      value={theme?.kind ?? null}
      onChange={selectKind}
    >
      {theme?.kind === 'costume' && (
        <TextField
          label={t('dressCode.editor.costumeSubject')}
          placeholder={t('dressCode.editor.costumeSubjectPlaceholder')}
          value={theme.subject ?? ''}
          onChangeText={(subject) =>
            onChange({ ...theme, subject: subject || null })
          }
          counterLimit={LIMITS.nameLength}
          error={error}
        />
      )}
      {theme?.kind === 'decade' && (
        <ChipGroup
          label={t('dressCode.editor.decade')}
          isLabelHidden
          options={DECADES.map((decade) => ({
            value: decade,
            label: t(`dressCode.decades.${decade}.name`),
          }))}
          value={theme.decade}
          onChange={(decade: Decade) => onChange({ ...theme, decade })}
        />
      )}
      {theme?.kind === 'custom' && (
        <TextField
          label={t('dressCode.editor.themeName')}
          placeholder={t('dressCode.editor.themeNamePlaceholder')}
          value={theme.name}
          onChangeText={(name) => onChange({ ...theme, name })}
          counterLimit={LIMITS.nameLength}
          error={error}
        />
      )}
    </IllustratedChoices>
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PaletteIcon } from '@/components/dressCode/editor/PaletteIcon';
import { Swatch } from '@/components/dressCode/Swatch';
import { ErrorBanner } from '@/components/forms/ErrorBanner';
import { Chip } from '@/components/ui/Chip';
import { PressableScale } from '@/components/ui/PressableScale';
import { Row } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import {
  PALETTES,
  PALETTES_BY_RULE,
  SWATCH_KEYS,
  type ColorRuleKind,
} from '@/constants/dressCodeColors';
import { LIMITS } from '@/constants/limits';
import { radii, spacing } from '@/constants/theme';
import { toggleItem } from '@/domain/listEdits';
import { useTheme } from '@/hooks/useTheme';
import type { ColorRule, SwatchKey } from '@/schemas/dressCode';

type ColorRuleEditorProps = {
  kind: ColorRuleKind;
  rule: ColorRule;
  swatchesError?: string;
  reasonError?: string;
  onChange: (rule: ColorRule) => void;
};

/** Window width that one column needs for the longest color name. */
const WIDTH_PER_COLUMN = 90;
const MIN_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 7;

export function ColorRuleEditor({
  kind,
  rule,
  swatchesError,
  reasonError,
  onChange,
}: ColorRuleEditorProps) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(width / fontScale / WIDTH_PER_COLUMN);
  const columnCount = Math.min(
    Math.max(fittingCount, MIN_COLUMN_COUNT),
    MAX_COLUMN_COUNT,
  );
  const { swatches } = rule;

  function matchesSelection(palette: SwatchKey[]) {
    return (
      palette.length === swatches.length &&
      palette.every((swatch) => swatches.includes(swatch))
    );
  }

  return (
    <>
      <Text variant="label">{t('dressCode.editor.palettes')}</Text>
      <Row
        role="radiogroup"
        aria-label={t('dressCode.editor.palettes')}
        isWrapping
      >
        {PALETTES_BY_RULE[kind].map((key) => (
          <Chip
            key={key}
            role="radio"
            label={t(`dressCode.palettes.${key}`)}
            leading={<PaletteIcon swatches={PALETTES[key]} />}
            isSelected={matchesSelection(PALETTES[key])}
            onPress={() => onChange({ ...rule, swatches: PALETTES[key] })}
          />
        ))}
      </Row>
      <Row justify="space-between" isWrapping>
        <Text variant="label">{t('dressCode.editor.singleColors')}</Text>
        <Text
          variant="caption"
          tone={swatchesError ? 'danger' : 'secondary'}
        >{`${swatches.length}/${LIMITS.dressCodeColors}`}</Text>
      </Row>
      <Row
        role="group"
        aria-label={t(`dressCode.colors.${kind}`)}
        gap="none"
        align="stretch"
        isWrapping
      >
        {SWATCH_KEYS.map((swatch) => {
          const name = t(`dressCode.swatches.${swatch}`);
          const isSelected = swatches.includes(swatch);
          return (
            <PressableScale
              key={swatch}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={t(`dressCode.editor.swatch.${kind}`, { name })}
              onPress={() =>
                onChange({ ...rule, swatches: toggleItem(swatches, swatch) })
              }
              style={[
                styles.swatch,
                { width: `${Math.floor(100 / columnCount)}%` },
              ]}
            >
              <View
                style={[
                  styles.ring,
                  isSelected && { borderColor: tones.primary.solid },
                ]}
              >
                <Swatch
                  swatch={swatch}
                  size={36}
                  mark={isSelected ? 'check' : undefined}
                />
              </View>
              <Text
                variant="small"
                weight={isSelected ? 'semibold' : 'regular'}
                tone={isSelected ? 'primary' : 'secondary'}
                align="center"
              >
                {name}
              </Text>
            </PressableScale>
          );
        })}
      </Row>
      <ErrorBanner message={swatchesError} />
      <SwitchRow
        label={t(`dressCode.editor.strictness.${kind}`)}
        detail={t('dressCode.editor.strictnessHint')}
        value={rule.isRequired}
        onChange={(isRequired) => onChange({ ...rule, isRequired })}
        isFlush
      />
      <TextField
        label={t(`dressCode.editor.reason.${kind}`)}
        placeholder={t(`dressCode.editor.reasonPlaceholder.${kind}`)}
        value={rule.reason ?? ''}
        onChangeText={(reason) => onChange({ ...rule, reason: reason || null })}
        counterLimit={LIMITS.labelLength}
        error={reasonError}
      />
    </>
  );
}

const styles = StyleSheet.create({
  swatch: {
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  ring: {
    padding: 1,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.pill,
  },
});

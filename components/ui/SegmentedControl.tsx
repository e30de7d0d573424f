import { StyleSheet } from 'react-native';
import { type ChoiceOption } from '@/components/ui/ChipGroup';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { DISABLED_OPACITY, radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type SegmentedControlProps<Value> = {
  /** The accessible name of the group. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isDisabled = false,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();

  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap="none"
      align="stretch"
      isWrapping
      style={[
        styles.track,
        { backgroundColor: colors.surfaceMuted, borderColor: colors.track },
      ]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const isOptionDisabled = isDisabled || option.isDisabled;
        const tone = isSelected ? 'onPrimary' : 'default';
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            isDisabled={isOptionDisabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && { backgroundColor: colors.primary },
              isOptionDisabled && styles.disabled,
            ]}
          >
            {option.icon && <Icon name={option.icon} size={16} tone={tone} />}
            <Text
              variant="label"
              weight="semibold"
              tone={tone}
              align="center"
              style={styles.label}
            >
              {option.label}
            </Text>
          </PressableScale>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { padding: spacing.xxs, borderRadius: radii.hero, borderWidth: 1 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: sizes.touchTarget / 2,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});

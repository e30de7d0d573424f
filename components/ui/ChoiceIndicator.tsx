import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { memoizeStyle } from '@/components/ui/memoizeStyle';
import { DISABLED_OPACITY, radii } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type ChoiceIndicatorProps = {
  kind: 'radio' | 'checkbox';
  isSelected: boolean;
  isDisabled?: boolean;
};

const getColorStyle = memoizeStyle(
  (borderColor: string, backgroundColor?: string) => ({
    borderColor,
    backgroundColor,
  }),
);

export function ChoiceIndicator({
  kind,
  isSelected,
  isDisabled,
}: ChoiceIndicatorProps) {
  const { colors } = useTheme();
  const isRadio = kind === 'radio';
  // A selected radio's dot is the fill that its thick border leaves.
  const fillColor = isRadio ? colors.onPrimary : colors.primary;

  return (
    <View
      style={[
        styles.indicator,
        isRadio && styles.radio,
        isRadio && isSelected && styles.selectedRadio,
        isSelected
          ? getColorStyle(colors.primary, fillColor)
          : getColorStyle(colors.controlBorder),
        isDisabled && styles.disabled,
      ]}
    >
      {isSelected && !isRadio && (
        <Icon name="check" size={16} tone="onPrimary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 2,
  },
  radio: { borderRadius: radii.pill },
  selectedRadio: { borderWidth: 7 },
  disabled: { opacity: DISABLED_OPACITY },
});

import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { DISABLED_OPACITY, radii } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type ChoiceIndicatorProps = {
  kind: 'radio' | 'checkbox';
  isSelected: boolean;
  isDisabled?: boolean;
};

export function ChoiceIndicator({
  kind,
  isSelected,
  isDisabled,
}: ChoiceIndicatorProps) {
  const { colors } = useTheme();
  const colorStyle = isSelected
    ? { borderColor: colors.primary, backgroundColor: colors.primary }
    : { borderColor: colors.controlBorder };

  return (
    <View
      style={[
        styles.indicator,
        kind === 'radio' && styles.radio,
        colorStyle,
        isDisabled && styles.disabled,
      ]}
    >
      {isSelected && kind === 'checkbox' && (
        <Icon name="check" size={16} tone="onPrimary" />
      )}
      {isSelected && kind === 'radio' && (
        <View style={[styles.dot, { backgroundColor: colors.onPrimary }]} />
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
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  disabled: { opacity: DISABLED_OPACITY },
});

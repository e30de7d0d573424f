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

  return (
    <View
      style={[
        styles.indicator,
        isRadio && styles.radio,
        isSelected
          ? getColorStyle(colors.primary, colors.primary)
          : getColorStyle(colors.controlBorder),
        isDisabled && styles.disabled,
      ]}
    >
      {/* The dot stays mounted, so that selecting a radio needs no layout. */}
      {isRadio && (
        <View
          style={[
            styles.dot,
            isSelected && getColorStyle(colors.onPrimary, colors.onPrimary),
          ]}
        />
      )}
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
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  disabled: { opacity: DISABLED_OPACITY },
});

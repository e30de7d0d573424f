import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { radii } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type FabProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  testID?: string;
};

/** Goes in the `fab` slot of `Screen`, which positions it. */
export function Fab({ label, icon = 'plus', ...pressableProps }: FabProps) {
  const { colors, shadows } = useTheme();

  return (
    <PressableScale
      {...pressableProps}
      aria-label={label}
      style={[
        styles.button,
        { backgroundColor: colors.primary, boxShadow: shadows.floating },
      ]}
    >
      <Icon name={icon} size={26} tone="onPrimary" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 58,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});

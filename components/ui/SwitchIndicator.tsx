import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';

type SwitchIndicatorProps = { isOn: boolean };

/** Display only: the enclosing row handles the press and carries the role. */
export function SwitchIndicator({ isOn }: SwitchIndicatorProps) {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.container}>
      <Switch
        value={isOn}
        thumbColor={colors.switchThumb}
        trackColor={{ false: colors.controlBorder, true: colors.primary }}
        ios_backgroundColor={colors.controlBorder}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
});

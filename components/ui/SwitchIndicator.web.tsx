import { StyleSheet, View } from 'react-native';
import { radii } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type SwitchIndicatorProps = { isOn: boolean };

/** react-native-web's Switch renders an input, which cannot nest in the row's control. */
export function SwitchIndicator({ isOn }: SwitchIndicatorProps) {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.track,
        isOn && styles.trackOn,
        { backgroundColor: isOn ? colors.primary : colors.controlBorder },
      ]}
    >
      <View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? colors.onPrimary : colors.switchThumb },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radii.pill },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: radii.pill },
});

import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { sizes, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type IconChipProps = {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isOnTint?: boolean;
};

export function IconChip({
  icon,
  tone = 'primary',
  size = sizes.touchTarget,
  isOnTint = false,
}: IconChipProps) {
  const { colors, tones } = useTheme();
  const backgroundColor = isOnTint ? colors.surface : tones[tone].background;

  return (
    <View
      style={[
        styles.chip,
        {
          width: size,
          height: size,
          borderRadius: size * 0.32,
          backgroundColor,
        },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.46)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { alignItems: 'center', justifyContent: 'center' },
});

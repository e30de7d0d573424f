import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { avatarColors, radii } from '@/constants/theme';

export type AvatarProps = {
  initials: string;
  /** Any integer; it wraps around `avatarColors`. */
  colorIndex: number;
  size?: number;
};

/** Decorative: the name is shown beside it. */
export function Avatar({ initials, colorIndex, size = 36 }: AvatarProps) {
  const backgroundColor =
    avatarColors[Math.abs(colorIndex) % avatarColors.length];

  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      <Text
        tone="onCover"
        weight="semibold"
        allowFontScaling={false}
        numberOfLines={1}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.6 }}
      >
        {initials}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});

import { StyleSheet, Text, View } from 'react-native';
import { fixedColors, radii } from '@/constants/theme';

type CoverMedallionProps = { emoji: string; size: number };

export function CoverMedallion({ emoji, size }: CoverMedallionProps) {
  const boxShadow = `0 0 0 ${Math.round(size / 14)}px ${fixedColors.coverOutline}`;

  return (
    <View
      aria-hidden
      style={[styles.medallion, { width: size, height: size, boxShadow }]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.emoji, { fontSize: size * 0.52 }]}
      >
        {emoji}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  medallion: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: fixedColors.coverMedallion,
  },
  // Android applies the default text color's transparency to emoji.
  emoji: { color: fixedColors.ink },
});

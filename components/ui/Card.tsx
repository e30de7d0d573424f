import { StyleSheet, View, type ViewProps } from 'react-native';
import { PressableScale } from '@/components/ui/PressableScale';
import { radii, spacing, type Spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type CardProps = ViewProps & {
  tone?: Tone;
  gap?: Spacing;
  padding?: Spacing;
  /** Makes the whole card one button, so its children must not be interactive. */
  onPress?: () => void;
};

export function Card({
  tone,
  gap = 'md',
  padding = 'lg',
  onPress,
  style,
  ...viewProps
}: CardProps) {
  const { colors, tones, shadows } = useTheme();
  const surfaceStyle = tone
    ? {
        backgroundColor: tones[tone].background,
        borderColor: tones[tone].background,
      }
    : {
        backgroundColor: colors.surface,
        borderColor: colors.border,
        boxShadow: shadows.card,
      };
  const cardStyle = [
    styles.card,
    surfaceStyle,
    { gap: spacing[gap], padding: spacing[padding] },
    style,
  ];

  return onPress ? (
    <PressableScale {...viewProps} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1 },
});

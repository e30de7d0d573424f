import { View, type ViewProps } from 'react-native';
import { memoizeStyle } from '@/components/ui/memoizeStyle';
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

const getLayoutStyle = memoizeStyle((gap: Spacing, padding: Spacing) => ({
  gap: spacing[gap],
  padding: spacing[padding],
  borderRadius: radii.card,
  borderWidth: 1,
}));
const getSurfaceStyle = memoizeStyle(
  (backgroundColor: string, borderColor: string, boxShadow?: string) => ({
    backgroundColor,
    borderColor,
    boxShadow,
  }),
);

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
    ? getSurfaceStyle(tones[tone].background, tones[tone].background)
    : getSurfaceStyle(colors.surface, colors.border, shadows.card);
  const cardStyle = [getLayoutStyle(gap, padding), surfaceStyle, style];

  return onPress ? (
    <PressableScale {...viewProps} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

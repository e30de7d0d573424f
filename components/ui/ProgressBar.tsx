import { StyleSheet, View } from 'react-native';
import { radii, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type ProgressBarProps = {
  /** The accessible name. */
  label: string;
  max: number;
  value?: number;
  tone?: Tone;
  /** Adjacent fills that replace `value` and `tone`. */
  segments?: readonly { value: number; tone: Tone }[];
};

export function ProgressBar({
  label,
  max,
  value = 0,
  tone = 'primary',
  segments = [{ value, tone }],
}: ProgressBarProps) {
  const { colors, tones } = useTheme();
  const filledSegments = segments.filter((segment) => segment.value > 0);
  const total = filledSegments.reduce((sum, segment) => sum + segment.value, 0);
  const toPercent = (amount: number) =>
    (amount / Math.max(max, total, 1)) * 100;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(toPercent(total))}
      style={[styles.track, { backgroundColor: colors.track }]}
    >
      {filledSegments.map((segment, index) => (
        <View
          key={index}
          style={[
            styles.fill,
            {
              width: `${toPercent(segment.value)}%`,
              backgroundColor: tones[segment.tone].solid,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    flexDirection: 'row',
    gap: spacing.xxs,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  fill: { flexShrink: 1, minWidth: 4 },
});

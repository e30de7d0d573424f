import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { RowContent } from '@/components/ui/RowContent';
import { radii, sizes, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type LegendRowProps = {
  label: string;
  tone: Tone;
  onPress: () => void;
  testID: string;
  children: ReactNode;
};

/** Names one segment of a widget's bar and opens the list behind it. */
export function LegendRow({
  label,
  tone,
  children,
  ...pressableProps
}: LegendRowProps) {
  const { tones } = useTheme();
  return (
    <PressableScale {...pressableProps} isRow style={styles.row}>
      <View style={[styles.marker, { backgroundColor: tones[tone].solid }]} />
      <RowContent title={label} trailing={children} />
      <Icon name="chevron-right" size={18} tone="secondary" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.sm,
  },
  marker: { width: 10, height: 10, borderRadius: radii.pill },
});

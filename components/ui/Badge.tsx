import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { memoizeStyle } from '@/components/ui/memoizeStyle';
import { Text } from '@/components/ui/Text';
import { fixedColors, radii, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type BadgeProps = { label: string; icon?: IconName; tone?: Tone | 'onCover' };

const getFillStyle = memoizeStyle((backgroundColor: string) => ({
  backgroundColor,
}));

export const Badge = memo(function Badge({
  label,
  icon,
  tone = 'neutral',
}: BadgeProps) {
  const { tones } = useTheme();
  const backgroundColor =
    tone === 'onCover' ? fixedColors.coverChip : tones[tone].background;

  return (
    <View style={styles.container}>
      <View style={[styles.badge, getFillStyle(backgroundColor)]}>
        {icon && <Icon name={icon} size={12} tone={tone} />}
        <Text variant="small" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // Keeps the pill at its content width without overriding the parent's alignment.
  container: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { DISABLED_OPACITY, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type ChipProps = {
  label: string;
  onPress: () => void;
  /** Omit for a chip that only runs an action. */
  isSelected?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconName;
  leading?: ReactNode;
  isDisabled?: boolean;
  'aria-label'?: string;
};

export function Chip({
  label,
  isSelected,
  role = isSelected === undefined ? 'button' : 'checkbox',
  icon,
  leading,
  isDisabled,
  ...pressableProps
}: ChipProps) {
  const { colors } = useTheme();
  const tone = isSelected ? 'onPrimary' : 'default';
  const iconName = isSelected && role === 'checkbox' ? 'check' : icon;
  const colorStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.track };

  return (
    <PressableScale
      {...pressableProps}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected === true}
      isDisabled={isDisabled}
      style={[styles.chip, colorStyle, isDisabled && styles.disabled]}
    >
      {leading}
      {iconName && <Icon name={iconName} size={16} tone={tone} />}
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});

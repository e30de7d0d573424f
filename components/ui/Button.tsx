import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { getTextColor, Text, type TextTone } from '@/components/ui/Text';
import {
  DISABLED_OPACITY,
  sizes,
  spacing,
  type Theme,
} from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type ButtonVariant =
  'primary' | 'secondary' | 'tinted' | 'ghost' | 'danger' | 'dangerGhost';

/** A button that a containing component renders in its own style. */
export type ButtonAction = {
  label: string;
  onPress: () => void;
  icon?: IconName;
};

type ButtonProps = ButtonAction & {
  /** Artwork shown where `icon` would be, such as a provider's logo. */
  leading?: ReactNode;
  variant?: ButtonVariant;
  isSmall?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

const LABEL_TONES: Record<ButtonVariant, TextTone> = {
  primary: 'onPrimary',
  secondary: 'primary',
  tinted: 'primary',
  ghost: 'primary',
  danger: 'onDanger',
  dangerGhost: 'danger',
};

function getVariantStyle(
  { colors, tones }: Theme,
  variant: ButtonVariant,
): ViewStyle {
  switch (variant) {
    case 'primary':
    case 'danger':
      return { backgroundColor: colors[variant] };
    case 'secondary':
      return { borderWidth: 1.5, borderColor: colors.primary };
    case 'tinted':
      return {
        backgroundColor: tones.primary.background,
        borderWidth: 1,
        borderColor: colors.track,
      };
    default:
      return { paddingHorizontal: spacing.sm };
  }
}

export function Button({
  label,
  icon,
  leading,
  variant = 'primary',
  isSmall = false,
  isLoading = false,
  isDisabled = false,
  style,
  ...pressableProps
}: ButtonProps) {
  const theme = useTheme();
  const tone = LABEL_TONES[variant];

  return (
    <PressableScale
      {...pressableProps}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[
        styles.button,
        isSmall && styles.small,
        getVariantStyle(theme, variant),
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={getTextColor(theme, tone)} />
      )}
      {!isLoading && leading}
      {icon && !isLoading && (
        <Icon name={icon} size={isSmall ? 16 : 18} tone={tone} />
      )}
      <Text
        variant={isSmall ? 'label' : 'body'}
        weight="semibold"
        tone={tone}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: sizes.control / 2,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});

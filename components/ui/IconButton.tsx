import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { DISABLED_OPACITY, radii, sizes, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type IconButtonProps = {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  isTinted?: boolean;
  isDisabled?: boolean;
  testID?: string;
};

export function IconButton({
  icon,
  label,
  tone = 'primary',
  isTinted = false,
  isDisabled = false,
  ...pressableProps
}: IconButtonProps) {
  const { tones } = useTheme();

  return (
    <PressableScale
      {...pressableProps}
      aria-label={label}
      isDisabled={isDisabled}
      style={[
        styles.button,
        isTinted && { backgroundColor: tones[tone].background },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} tone={tone} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disabled: { opacity: DISABLED_OPACITY },
});

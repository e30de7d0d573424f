import { StyleSheet } from 'react-native';
import { ChoiceIndicator } from '@/components/ui/ChoiceIndicator';
import { PressableScale } from '@/components/ui/PressableScale';
import { radii, sizes } from '@/constants/theme';

type CheckboxProps = {
  /** The accessible name. `ChoiceRow` shows a visible label. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

export function Checkbox({
  label,
  value,
  onChange,
  isDisabled,
}: CheckboxProps) {
  return (
    <PressableScale
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <ChoiceIndicator
        kind="checkbox"
        isSelected={value}
        isDisabled={isDisabled}
      />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.control,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
});

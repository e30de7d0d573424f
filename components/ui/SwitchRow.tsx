import { StyleSheet, View } from 'react-native';
import { type IconName } from '@/components/ui/Icon';
import { IconChip } from '@/components/ui/IconChip';
import { PressableScale } from '@/components/ui/PressableScale';
import { RowContent, rowStyles } from '@/components/ui/RowContent';
import { SwitchIndicator } from '@/components/ui/SwitchIndicator';
import { DISABLED_OPACITY } from '@/constants/theme';

type SwitchRowProps = {
  label: string;
  detail?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
  isFlush?: boolean;
};

export function SwitchRow({
  label,
  detail,
  icon,
  value,
  onChange,
  isDisabled,
  isFlush,
}: SwitchRowProps) {
  return (
    <PressableScale
      role="switch"
      aria-checked={value}
      isDisabled={isDisabled}
      isRow
      onPress={() => onChange(!value)}
      style={[rowStyles.row, isFlush && rowStyles.flush]}
    >
      {icon && <IconChip icon={icon} size={36} />}
      <RowContent
        title={label}
        subtitle={detail}
        tone={isDisabled ? 'secondary' : 'default'}
      />
      <View style={isDisabled && styles.disabled}>
        <SwitchIndicator isOn={value} />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: DISABLED_OPACITY },
});

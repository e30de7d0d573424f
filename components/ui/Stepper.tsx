import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { RowContent, rowStyles } from '@/components/ui/RowContent';
import { Text } from '@/components/ui/Text';

type StepperProps = {
  label: string;
  detail?: string;
  value: number;
  min?: number;
  max: number;
  onChange: (value: number) => void;
  isFlush?: boolean;
};

export function Stepper({
  label,
  detail,
  value,
  min = 0,
  max,
  onChange,
  isFlush,
}: StepperProps) {
  const { t } = useTranslation();
  const controls = (
    <Row gap="xs">
      <IconButton
        icon="minus"
        label={t('common.decrease', { label })}
        isTinted
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text
        variant="cardTitle"
        align="center"
        aria-live="polite"
        style={styles.value}
      >
        {value}
      </Text>
      <IconButton
        icon="plus"
        label={t('common.increase', { label })}
        isTinted
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );

  return (
    <View style={[rowStyles.row, isFlush && rowStyles.flush]}>
      <RowContent title={label} subtitle={detail} trailing={controls} />
    </View>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 28, fontVariant: ['tabular-nums'] },
});

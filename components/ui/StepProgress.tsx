import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { radii } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type StepProgressProps = {
  /** One-based. */
  step: number;
  stepCount: number;
};

export function StepProgress({ step, stepCount }: StepProgressProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Stack gap="sm">
      <Row gap="xs">
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: index < step ? colors.primary : colors.track },
            ]}
          />
        ))}
      </Row>
      <Text variant="small" tone="secondary" aria-live="polite">
        {t('common.stepProgress', { step, stepCount })}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 5, borderRadius: radii.pill },
});

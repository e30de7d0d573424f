import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { radii } from '@/constants/theme';
import type { PaymentTotals } from '@/domain/payments/totals';
import type { EventFormat } from '@/hooks/useEventFormat';
import { useTheme } from '@/hooks/useTheme';

type PaymentBreakdownProps = { totals: PaymentTotals; format: EventFormat };

/** The expected amount as a bar, with its validated, declared and owed parts. */
export function PaymentBreakdown({ totals, format }: PaymentBreakdownProps) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const parts = [
    { name: 'validated', color: tones.success.solid },
    { name: 'declared', color: tones.info.solid },
    { name: 'owed', color: colors.track },
  ] as const;

  return (
    <Stack gap="sm">
      <ProgressBar
        label={t('payments.totals.progress')}
        max={totals.expectedCents}
        segments={[
          { value: totals.validatedCents, tone: 'success' },
          { value: totals.declaredCents, tone: 'info' },
        ]}
      />
      <Row justify="space-between" isWrapping>
        {parts.map(({ name, color }) => (
          <Stack key={name} gap="none">
            <Row gap="xs">
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <Text variant="small" tone="secondary">
                {t(`payments.totals.${name}`)}
              </Text>
            </Row>
            <Text
              variant="label"
              weight="semibold"
              testID={`payments-total-${name}`}
            >
              {format.formatCents(totals[`${name}Cents`])}
            </Text>
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 8, height: 8, borderRadius: radii.pill },
});

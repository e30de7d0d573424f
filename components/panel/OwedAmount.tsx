import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { PaymentTotals } from '@/domain/payments/totals';

type OwedAmountProps = {
  totals: Pick<PaymentTotals, 'owedCents' | 'overdueCents'>;
  formatCents: (cents: number) => string;
};

export function OwedAmount({
  totals: { owedCents, overdueCents },
  formatCents,
}: OwedAmountProps) {
  const { t } = useTranslation();
  return (
    <Stack gap="none" align="flex-end" style={styles.amount}>
      <Text weight="semibold" tone={overdueCents > 0 ? 'danger' : 'default'}>
        {formatCents(owedCents)}
      </Text>
      {overdueCents > 0 && (
        <Row gap="xs">
          <Icon name="alert-circle" size={12} tone="danger" />
          <Text variant="small" tone="danger">
            {overdueCents === owedCents
              ? t('payments.overdue')
              : t('panel.summary.overdueAmount', {
                  amount: formatCents(overdueCents),
                })}
          </Text>
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  amount: { marginLeft: 'auto' },
});

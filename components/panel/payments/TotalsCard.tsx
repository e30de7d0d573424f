import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PaymentBreakdown } from '@/components/payments/PaymentBreakdown';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { PaymentTotals } from '@/domain/payments/totals';
import type { EventFormat } from '@/hooks/useEventFormat';

type TotalsCardProps = {
  totals: PaymentTotals;
  format: EventFormat;
  onPress: () => void;
};

export function TotalsCard({ totals, format, onPress }: TotalsCardProps) {
  const { t } = useTranslation();

  return (
    <Card gap="sm" padding="md" testID="payments-totals" onPress={onPress}>
      <Row gap="xs" isWrapping>
        <Text variant="cardTitle" style={styles.title}>
          {t('panelPayments.totals.expected', {
            amount: format.formatCents(totals.expectedCents),
          })}
        </Text>
        <Row gap="xxs">
          <Text variant="label" tone="primary">
            {t('panelPayments.totals.title')}
          </Text>
          <Icon name="chevron-right" size={16} tone="primary" />
        </Row>
      </Row>
      <PaymentBreakdown totals={totals} format={format} />
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexShrink: 1 },
});

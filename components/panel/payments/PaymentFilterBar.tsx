import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { radii, sizes, spacing } from '@/constants/theme';
import {
  countPayments,
  PAYMENT_FILTERS,
  type PaymentFilter,
  type PaymentIndexEntry,
} from '@/domain/payments/paymentList';
import { useTheme } from '@/hooks/useTheme';

type PaymentFilterBarProps = {
  index: PaymentIndexEntry[];
  value: PaymentFilter;
  onChange: (filter: PaymentFilter) => void;
};

/** Stacks each count above its label, so that all five filters fit a phone's width. */
export function PaymentFilterBar({
  index,
  value,
  onChange,
}: PaymentFilterBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Card
      role="radiogroup"
      aria-label={t('panelPayments.filterLabel')}
      gap="none"
      padding="xxs"
      style={styles.bar}
    >
      {PAYMENT_FILTERS.map((filter) => {
        const label = t(`panelPayments.filters.${filter}`);
        const count = countPayments(index, filter);
        const isSelected = filter === value;
        return (
          <PressableScale
            key={filter}
            role="radio"
            aria-label={t('panelPayments.filterOption', { label, count })}
            aria-checked={isSelected}
            onPress={() => onChange(filter)}
            style={[
              styles.option,
              isSelected && { backgroundColor: colors.primary },
            ]}
          >
            <Text weight="bold" tone={isSelected ? 'onPrimary' : 'default'}>
              {count}
            </Text>
            <Text variant="small" tone={isSelected ? 'onPrimary' : 'secondary'}>
              {label}
            </Text>
          </PressableScale>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 1,
    paddingVertical: spacing.xs,
    borderRadius: radii.card - spacing.xxs,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PressableScale } from '@/components/ui/PressableScale';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { radii, sizes, spacing } from '@/constants/theme';
import type { SummaryStatus } from '@/domain/payments/paymentSummary';

export type AmountRowProps = {
  title: string;
  amount: string;
  /** An overdue amount is red; a waived or returned one is struck through. */
  status?: SummaryStatus;
  onPress: () => void;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Controls rendered beside the row's button, never inside it. */
  leadingAction?: ReactNode;
  action?: ReactNode;
  isDense?: boolean;
  /** Uses lighter text, for a row that itemizes the one above it. */
  isNested?: boolean;
  testID?: string;
  /** The lines below the title. */
  children: ReactNode;
};

export function AmountRow({
  title,
  amount,
  status,
  onPress,
  leading,
  trailing,
  leadingAction,
  action,
  isDense = false,
  isNested = false,
  testID,
  children,
}: AmountRowProps) {
  const variant = isNested ? 'label' : 'body';
  const isExcluded = status === 'waived' || status === 'returned';

  return (
    <Row
      gap="none"
      testID={testID}
      style={Boolean(action) && styles.withAction}
    >
      {leadingAction}
      <PressableScale
        onPress={onPress}
        isRow
        style={[
          styles.button,
          isDense && styles.dense,
          Boolean(leadingAction) && styles.afterAction,
        ]}
      >
        {leading}
        <Stack gap={isDense ? 'xxs' : 'xs'} flex={1}>
          <Row gap="xs" align="flex-start" isWrapping>
            <Text
              variant={variant}
              weight={isNested ? 'regular' : 'medium'}
              style={styles.title}
            >
              {title}
            </Text>
            <Text
              variant={variant}
              weight={isNested ? 'regular' : 'semibold'}
              tone={status === 'overdue' ? 'danger' : 'default'}
              style={isExcluded && styles.excluded}
            >
              {amount}
            </Text>
          </Row>
          {children}
        </Stack>
        {trailing}
      </PressableScale>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  dense: { paddingHorizontal: spacing.md, paddingVertical: 6 },
  afterAction: { paddingLeft: 0 },
  withAction: { paddingRight: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
  excluded: { textDecorationLine: 'line-through' },
});

import { useTranslation } from 'react-i18next';
import { OwedAmount } from '@/components/panel/OwedAmount';
import { PartyRow } from '@/components/panel/PartyRow';
import { LegendRow } from '@/components/panel/summary/LegendRow';
import type { SummaryProps } from '@/components/panel/summary/summaryProps';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { StatWidget } from '@/components/ui/StatWidget';
import { Text } from '@/components/ui/Text';
import { useEventFormat } from '@/hooks/useEventFormat';
import { useRootNavigation } from '@/hooks/useRootNavigation';

const MAX_DEBTOR_COUNT = 4;

export function MoneySection({ event, money, onOpenPayments }: SummaryProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { formatCents } = useEventFormat(event);
  const {
    expectedCents,
    validatedCents,
    declaredCents,
    overdueCents,
    debtors,
  } = money;
  const eventId = event.id;
  if (expectedCents === 0) return null;

  return (
    <>
      <StatWidget
        testID="money-widget"
        icon="credit-card"
        label={t('payments.totals.expected')}
        figure={formatCents(expectedCents)}
        progress={{
          max: expectedCents,
          segments: [
            { value: validatedCents, tone: 'success' },
            { value: declaredCents, tone: 'info' },
            { value: overdueCents, tone: 'danger' },
          ],
        }}
      >
        <Stack gap="none">
          <LegendRow
            testID="money-validated"
            label={t('payments.totals.validated')}
            tone="success"
            onPress={() => onOpenPayments('validated')}
          >
            <Text weight="semibold">{formatCents(validatedCents)}</Text>
          </LegendRow>
          <LegendRow
            testID="money-declared"
            label={t('payments.totals.declared')}
            tone="info"
            onPress={() => onOpenPayments('declared')}
          >
            <Text weight="semibold">{formatCents(declaredCents)}</Text>
          </LegendRow>
          <LegendRow
            testID="money-owed"
            label={t('payments.totals.owed')}
            tone="neutral"
            onPress={() => onOpenPayments('unpaid')}
          >
            <Text weight="semibold">{formatCents(money.owedCents)}</Text>
          </LegendRow>
          {overdueCents > 0 && (
            <LegendRow
              testID="money-overdue"
              label={t('panel.summary.overduePart')}
              tone="danger"
              onPress={() => onOpenPayments('unpaid')}
            >
              <Text weight="semibold" tone="danger">
                {formatCents(overdueCents)}
              </Text>
            </LegendRow>
          )}
        </Stack>
      </StatWidget>
      {debtors.length > 0 && (
        <Section title={t('panel.summary.whoOwes')}>
          <ListGroup testID="debtor-list">
            {debtors.slice(0, MAX_DEBTOR_COUNT).map((debtor) => (
              <PartyRow
                key={debtor.party.id}
                party={debtor.party}
                subtitle={debtor.party.reference}
                trailing={
                  <OwedAmount totals={debtor} formatCents={formatCents} />
                }
                onPress={() =>
                  navigation.navigate('Party', {
                    eventId,
                    partyId: debtor.party.id,
                  })
                }
              />
            ))}
            {debtors.length > MAX_DEBTOR_COUNT && (
              <Button
                variant="ghost"
                isSmall
                label={t('panel.showAll', { count: debtors.length })}
                onPress={() => onOpenPayments('unpaid')}
              />
            )}
          </ListGroup>
        </Section>
      )}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { METHOD_ICONS } from '@/components/payments/methodIcons';
import { PaymentBreakdown } from '@/components/payments/PaymentBreakdown';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { computeMethodTotals } from '@/domain/payments/paymentMethods';
import type { PaymentTotals } from '@/domain/payments/totals';
import type { EventFormat } from '@/hooks/useEventFormat';
import type { Payment } from '@/schemas/payment';

type TotalsDetailsProps = {
  payments: Payment[];
  totals: PaymentTotals;
  format: EventFormat;
};

const SUBTOTALS = [
  {
    field: 'overdueCents',
    title: 'payments.overdue',
    hint: 'overdueHint',
    icon: 'alert-circle',
    tone: 'danger',
  },
  {
    field: 'flaggedCents',
    title: 'payments.flagged',
    hint: 'flaggedHint',
    icon: 'flag',
    tone: 'primary',
  },
  {
    field: 'waivedCents',
    title: 'payments.totals.waived',
    hint: 'excludedHint',
    icon: 'gift',
    tone: 'neutral',
  },
  {
    field: 'returnedCents',
    title: 'payments.totals.returned',
    hint: 'excludedHint',
    icon: 'corner-up-left',
    tone: 'neutral',
  },
] as const;

export function TotalsDetails({
  payments,
  totals,
  format,
}: TotalsDetailsProps) {
  const { t } = useTranslation();
  const { now, formatCents } = format;
  const methodTotals = computeMethodTotals(payments, now);
  const subtotals = SUBTOTALS.filter(({ field }) => totals[field] > 0);

  return (
    <>
      <Stack gap="none">
        <Text variant="label" tone="secondary">
          {t('payments.totals.expected')}
        </Text>
        <Text variant="figure">{formatCents(totals.expectedCents)}</Text>
      </Stack>
      <PaymentBreakdown totals={totals} format={format} />
      <Text variant="cardTitle" headingLevel={3}>
        {t('panelPayments.totals.byMethod')}
      </Text>
      {methodTotals.length === 0 ? (
        <Text tone="secondary">{t('panelPayments.totals.noMethods')}</Text>
      ) : (
        <ListGroup>
          {methodTotals.map(({ method, validatedCents, declaredCents }) => (
            <ListRow
              key={method}
              title={t(`ledger.methods.${method}`)}
              subtitle={
                declaredCents > 0
                  ? t('panelPayments.totals.methodDeclared', {
                      amount: formatCents(declaredCents),
                    })
                  : undefined
              }
              icon={METHOD_ICONS[method]}
              tone="teal"
              trailing={
                <Text weight="semibold">{formatCents(validatedCents)}</Text>
              }
              testID={`method-total-${method}`}
            />
          ))}
        </ListGroup>
      )}
      {subtotals.length > 0 && (
        <ListGroup>
          {subtotals.map(({ field, title, hint, icon, tone }) => (
            <ListRow
              key={field}
              title={t(title)}
              subtitle={t(`panelPayments.totals.${hint}`)}
              icon={icon}
              tone={tone}
              trailing={
                <Text weight="semibold">{formatCents(totals[field])}</Text>
              }
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { PaymentBreakdown } from '@/components/payments/PaymentBreakdown';
import { PaymentHistory } from '@/components/payments/PaymentHistory';
import { PartyLedger } from '@/components/payments/review/PartyLedger';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { computePaymentTotals } from '@/domain/payments/totals';
import { useEventFormat } from '@/hooks/useEventFormat';
import type { MemberEvent } from '@/hooks/useMemberships';
import type { Party } from '@/schemas/party';

type PartyPaymentsProps = MemberEvent & { party: Party };

/** An administrator's section for one party: totals, payments with their actions, and history. */
export function PartyPayments({ event, member, party }: PartyPaymentsProps) {
  const { t } = useTranslation();
  const format = useEventFormat(event);

  return (
    <Section title={t('panelPayments.title')}>
      <Card>
        {party.payments.length > 0 ? (
          <PaymentBreakdown
            totals={computePaymentTotals(party.payments, format.now)}
            format={format}
          />
        ) : (
          <Text tone="secondary">{t('panelPayments.noPartyPayments')}</Text>
        )}
      </Card>
      <PartyLedger event={event} member={member} party={party} />
      <Card>
        <PaymentHistory event={event} member={member} party={party} />
      </Card>
    </Section>
  );
}

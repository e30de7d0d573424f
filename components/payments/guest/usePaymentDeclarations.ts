import { useTranslation } from 'react-i18next';
import { formatPaymentLabel } from '@/domain/payments/describePayment';
import { getPaymentPersonName } from '@/domain/payments/paymentPersons';
import { toPaymentItem } from '@/domain/payments/paymentRecords';
import { useUserData } from '@/hooks/useUserData';
import type { CommandOf, PartyCommand } from '@/schemas/commands';
import type { Party } from '@/schemas/party';
import type { Payment } from '@/schemas/payment';

export type Declaration = Pick<
  CommandOf<'declarePayments'>,
  'method' | 'note'
> & { payments: Payment[] };

function joinUnique(values: string[]): string {
  return [...new Set(values)].join(', ');
}

/** Queues the user's payment declarations in the outbox. Neither function waits for the network. */
export function usePaymentDeclarations(eventId: string, party: Party) {
  const { t } = useTranslation();
  const outbox = useUserData()?.outbox;

  function enqueueCommand(command: PartyCommand, payments: Payment[]) {
    const subject = {
      personName: joinUnique(
        payments.map((payment) => getPaymentPersonName(party, payment)),
      ),
      prompt: t('payments.subject', {
        items: joinUnique(
          payments.map((payment) => formatPaymentLabel(payment, t)),
        ),
      }),
    };
    outbox?.enqueueCommand({ eventId, command, subject });
  }

  return {
    declarePayments: ({ payments, method, note }: Declaration) =>
      enqueueCommand(
        {
          type: 'declarePayments',
          items: payments.map(toPaymentItem),
          method,
          note,
        },
        payments,
      ),
    withdrawPayments: (payments: Payment[]) =>
      enqueueCommand(
        { type: 'withdrawPayments', items: payments.map(toPaymentItem) },
        payments,
      ),
  };
}

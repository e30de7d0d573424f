import { useTranslation } from 'react-i18next';
import { UnconfirmedBadge } from '@/components/offline/UnconfirmedBadge';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { computePaymentTotals } from '@/domain/payments/totals';
import { getUnconfirmedPaymentIds } from '@/domain/payments/unconfirmedPayments';
import { joinDetails } from '@/domain/text/joinDetails';
import type { PartyEditor } from '@/hooks/usePartyCommands';
import { useRootNavigation } from '@/hooks/useRootNavigation';

type MyPaymentsRowProps = { editor: PartyEditor };

/** Renders nothing for a party without payments. */
export function MyPaymentsRow({ editor }: MyPaymentsRowProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { party, pendingCommands, context, format } = editor;
  if (party.payments.length === 0) return null;

  const { owedCents, declaredCents } = computePaymentTotals(
    party.payments,
    context.now,
  );
  const outstanding = joinDetails([
    owedCents > 0 &&
      t('event.payments.owed', { amount: format.formatCents(owedCents) }),
    declaredCents > 0 &&
      t('event.payments.declared', {
        amount: format.formatCents(declaredCents),
      }),
  ]);
  const isPending = getUnconfirmedPaymentIds(pendingCommands).size > 0;

  return (
    <ListGroup>
      <ListRow
        icon="credit-card"
        tone="teal"
        title={t('event.payments.title')}
        subtitle={outstanding || t('event.payments.settled')}
        trailing={isPending && <UnconfirmedBadge />}
        onPress={() =>
          navigation.navigate('MyPayments', { eventId: context.event.id })
        }
      />
    </ListGroup>
  );
}

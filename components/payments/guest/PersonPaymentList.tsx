import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PaymentRow } from '@/components/payments/PaymentRow';
import { PartyAvatar } from '@/components/people/PartyAvatar';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { ListGroup } from '@/components/ui/ListGroup';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatPaymentLabel } from '@/domain/payments/describePayment';
import { groupPaymentsByPerson } from '@/domain/payments/paymentPersons';
import type { EventFormat } from '@/hooks/useEventFormat';
import type { EventRecord } from '@/schemas/event';
import type { Party } from '@/schemas/party';

type PersonPaymentListProps = {
  event: EventRecord;
  party: Party;
  unconfirmedIds: ReadonlySet<string>;
  format: EventFormat;
  onOpenPayment: (paymentId: string) => void;
};

export function PersonPaymentList({
  event,
  party,
  unconfirmedIds,
  format,
  onOpenPayment,
}: PersonPaymentListProps) {
  const { t } = useTranslation();

  return groupPaymentsByPerson(party).map(({ personId, name, payments }) => (
    <Stack key={personId} gap="sm">
      <Row>
        {personId === party.id ? (
          <PartyAvatar party={party} size={28} />
        ) : (
          <PersonAvatar name={name} size={28} />
        )}
        <Text variant="cardTitle" headingLevel={2} style={styles.name}>
          {name}
        </Text>
      </Row>
      <ListGroup role="group" aria-label={name}>
        {payments.map((payment) => (
          <PaymentRow
            key={payment.id}
            event={event}
            payment={payment}
            format={format}
            title={formatPaymentLabel(payment, t)}
            isUnconfirmed={unconfirmedIds.has(payment.id)}
            onPress={() => onOpenPayment(payment.id)}
          />
        ))}
      </ListGroup>
    </Stack>
  ));
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});

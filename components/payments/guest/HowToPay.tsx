import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { METHOD_ICONS } from '@/components/payments/methodIcons';
import { useOpenLink } from '@/components/shell/useOpenLink';
import { Card } from '@/components/ui/Card';
import { CopyRow } from '@/components/ui/CopyRow';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { listOfferedMethods } from '@/domain/payments/paymentMethods';
import type { EventRecord } from '@/schemas/event';
import { formatIban } from '@/schemas/iban';
import type { Party } from '@/schemas/party';
import type { PaymentInstruction } from '@/schemas/paymentInstruction';

type HowToPayProps = { event: EventRecord; party: Party };

function InstructionCard({
  method,
  collector,
  destination,
  note,
}: PaymentInstruction) {
  const { t } = useTranslation();
  const openLink = useOpenLink();

  return (
    <ListGroup role="group" aria-label={t(`ledger.methods.${method}`)}>
      <ListRow
        title={t(`ledger.methods.${method}`)}
        icon={METHOD_ICONS[method]}
        tone="teal"
        action={
          method === 'link' &&
          destination !== null && (
            <IconButton
              icon="external-link"
              label={t('payments.howToPay.openLink')}
              onPress={() => void openLink(destination)}
            />
          )
        }
      />
      {destination !== null && (
        <CopyRow
          label={t(`payments.howToPay.destinations.${method}`)}
          value={method === 'transfer' ? formatIban(destination) : destination}
          copyValue={destination}
        />
      )}
      {collector !== null && (
        <CopyRow label={t('payments.howToPay.collector')} value={collector} />
      )}
      {note !== null && (
        <CopyRow label={t('payments.howToPay.instructions')} value={note} />
      )}
    </ListGroup>
  );
}

export function HowToPay({ event, party }: HowToPayProps) {
  const { t } = useTranslation();
  const offeredMethods = listOfferedMethods(event, party.payments);
  const instructions = event.paymentInstructions.filter(({ method }) =>
    offeredMethods.includes(method),
  );

  return (
    <Section
      title={t('payments.howToPay.title')}
      subtitle={
        instructions.length === 0
          ? t('payments.howToPay.missing', { name: event.hostName })
          : undefined
      }
    >
      <Card gap="none" padding="none">
        <CopyRow
          label={t('payments.howToPay.yourReference')}
          value={party.reference}
        />
        <Text variant="caption" tone="secondary" style={styles.hint}>
          {t('payments.howToPay.referenceHint')}
        </Text>
      </Card>
      {instructions.map((instruction) => (
        <InstructionCard key={instruction.method} {...instruction} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

import { useTranslation } from 'react-i18next';
import { GuardedSheet } from '@/components/forms/GuardedSheet';
import { PartyLedger } from '@/components/payments/review/PartyLedger';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { getPartyName } from '@/domain/party/persons';
import { describeDeparture } from '@/domain/payments/describeGroup';
import { joinDetails } from '@/domain/text/joinDetails';
import type { MemberEvent } from '@/hooks/useMemberships';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { Party } from '@/schemas/party';

type PartyLedgerSheetProps = MemberEvent & {
  /** The sheet is open while this is defined. */
  party: Party | undefined;
  onClose: () => void;
};

export function PartyLedgerSheet({
  event,
  member,
  party,
  onClose,
}: PartyLedgerSheetProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  function openPartyScreen(partyId: string) {
    onClose();
    navigation.navigate('Party', { eventId: event.id, partyId });
  }

  return (
    <GuardedSheet
      isOpen={party !== undefined}
      title={party ? getPartyName(party) : ''}
      onClose={onClose}
    >
      {party && (
        <>
          <Text variant="label" tone="secondary" selectable>
            {joinDetails([
              t('panelPayments.partyReference', { reference: party.reference }),
              party.sharedFullName,
              describeDeparture(party, t),
            ])}
          </Text>
          <PartyLedger event={event} member={member} party={party} />
          {party.status === 'active' && (
            <Button
              label={t('panelPayments.openParty')}
              icon="users"
              variant="ghost"
              isSmall
              onPress={() => openPartyScreen(party.id)}
            />
          )}
        </>
      )}
    </GuardedSheet>
  );
}

import { useTranslation } from 'react-i18next';
import { PartyView } from '@/components/panel/party/PartyView';
import { PartiesGate } from '@/components/shell/PartiesGate';
import type { RouteProps } from '@/types/routes';

export function PartyScreen({ route }: RouteProps<'Party'>) {
  const { t } = useTranslation();
  const { eventId, partyId } = route.params;
  return (
    <PartiesGate eventId={eventId} title={t('panel.party.title')}>
      {(data) => <PartyView {...data} partyId={partyId} />}
    </PartiesGate>
  );
}

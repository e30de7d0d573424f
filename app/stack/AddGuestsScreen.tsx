import { useTranslation } from 'react-i18next';
import { AddGuestsView } from '@/components/panel/addGuests/AddGuestsView';
import { PartiesGate } from '@/components/shell/PartiesGate';
import type { RouteProps } from '@/types/routes';

export function AddGuestsScreen({ route }: RouteProps<'AddGuests'>) {
  const { t } = useTranslation();
  return (
    <PartiesGate
      eventId={route.params.eventId}
      title={t('panel.tools.addGuests')}
    >
      {(data) => <AddGuestsView {...data} />}
    </PartiesGate>
  );
}

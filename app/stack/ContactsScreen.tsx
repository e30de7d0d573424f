import { useTranslation } from 'react-i18next';
import { ContactsView } from '@/components/panel/contacts/ContactsView';
import { PartiesGate } from '@/components/shell/PartiesGate';
import type { RouteProps } from '@/types/routes';

export function ContactsScreen({ route }: RouteProps<'Contacts'>) {
  const { t } = useTranslation();
  return (
    <PartiesGate
      eventId={route.params.eventId}
      title={t('panel.tools.contacts')}
    >
      {(data) => <ContactsView {...data} />}
    </PartiesGate>
  );
}

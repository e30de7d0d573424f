import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactRow } from '@/components/panel/contacts/ContactRow';
import { GroupedList } from '@/components/panel/GroupedList';
import { NoMatchState } from '@/components/panel/NoMatchState';
import { AppScreen } from '@/components/shell/AppScreen';
import type { PanelData } from '@/components/shell/PartiesGate';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingState } from '@/components/ui/LoadingState';
import { SearchField } from '@/components/ui/SearchField';
import { listActiveParties, searchParties } from '@/domain/panel/attendees';
import { useSharedContacts } from '@/hooks/useSharedContacts';
import type { SharedContact } from '@/lib/contacts';
import type { Party } from '@/schemas/party';

function ContactList({
  contacts,
  parties,
}: {
  contacts: SharedContact[];
  parties: Party[];
}) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  if (contacts.length === 0)
    return (
      <EmptyState
        icon="phone"
        title={t('panel.contacts.emptyTitle')}
        message={t('panel.contacts.emptyMessage')}
      />
    );

  const contactsByPartyId = new Map(
    contacts.map((contact) => [contact.partyId, contact]),
  );
  const rows = searchParties(listActiveParties(parties), query).flatMap(
    (party) => {
      const contact = contactsByPartyId.get(party.id);
      return contact ? { ...contact, id: party.id, party } : [];
    },
  );

  return (
    <>
      <SearchField
        label={t('panel.search')}
        value={query}
        onChangeText={setQuery}
      />
      <GroupedList
        header={
          <Banner icon="lock" message={t('panel.contacts.explanation')} />
        }
        groups={[{ id: 'contacts', rows }]}
        scrollResetKey={query}
        renderRow={({ party, phone, email }) => (
          <ContactRow party={party} phone={phone} email={email} />
        )}
        empty={<NoMatchState />}
      />
    </>
  );
}

export function ContactsView({ event, member, parties }: PanelData) {
  const { t } = useTranslation();
  const { state, reloadContacts } = useSharedContacts(member);
  return (
    <AppScreen
      testID="contacts-screen"
      title={t('panel.tools.contacts')}
      subtitle={event.title}
      isScrollable={false}
      actions={
        <IconButton
          icon="refresh-cw"
          label={t('panel.contacts.refresh')}
          isTinted
          onPress={reloadContacts}
        />
      }
    >
      {state.status === 'loading' && <LoadingState />}
      {state.status === 'error' && <ErrorState onRetry={reloadContacts} />}
      {state.status === 'ready' && (
        <ContactList contacts={state.data} parties={parties} />
      )}
    </AppScreen>
  );
}

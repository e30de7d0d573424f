import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/forms/ErrorBanner';
import { CompanionLimitSheet } from '@/components/panel/party/CompanionLimitSheet';
import { PersonalLinkSheet } from '@/components/panel/party/PersonalLinkSheet';
import { usePartyRemoval } from '@/components/panel/party/usePartyRemoval';
import { PartyReminderSheet } from '@/components/panel/remind/PartyReminderSheet';
import { useRoleChange } from '@/components/settings/useRoleChange';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { getPartyName } from '@/domain/party/persons';
import { needsReminder } from '@/domain/party/progress';
import type { MemberEvent } from '@/hooks/useMemberships';
import { useNow } from '@/hooks/useNow';
import { reminderTopicSchema } from '@/schemas/event';
import type { Role } from '@/schemas/member';
import type { Party } from '@/schemas/party';

type PartyActionsProps = MemberEvent & {
  party: Party;
  partyRole: Role;
  onMerge: () => void;
};

export function PartyActions({
  event,
  member,
  party,
  partyRole,
  onMerge,
}: PartyActionsProps) {
  const { t } = useTranslation();
  const now = useNow();
  const roleChange = useRoleChange(member);
  const removal = usePartyRemoval(event, party);
  const [openSheet, setOpenSheet] = useState<
    'reminder' | 'link' | 'limit' | null
  >(null);
  const closeSheet = () => setOpenSheet(null);

  const name = getPartyName(party);
  const canRemind =
    event.status === 'active' &&
    reminderTopicSchema.options.some((topic) =>
      needsReminder(party, topic, event, now),
    );
  const isBusy = removal.isPending || roleChange.pendingPartyId !== null;
  const errorMessage = removal.errorMessage ?? roleChange.errorMessage;

  return (
    <Section title={t('panel.tools.title')}>
      <ListGroup>
        {canRemind && (
          <ListRow
            icon="bell"
            tone="yellow"
            title={t('panel.party.reminder')}
            subtitle={t('panel.party.reminderDetail')}
            onPress={() => setOpenSheet('reminder')}
          />
        )}
        {partyRole === 'guest' && (
          <ListRow
            icon="link"
            title={t('panel.link.title')}
            subtitle={t(
              party.hasMember
                ? 'panel.link.restoreDetail'
                : 'panel.link.handOverDetail',
            )}
            onPress={() => setOpenSheet('link')}
          />
        )}
        <ListRow
          icon="users"
          tone="teal"
          title={t('panel.limit.title')}
          subtitle={t(
            party.companionLimit === null
              ? 'panel.limit.eventDefault'
              : 'panel.limit.custom',
            { count: party.companionLimit ?? event.companionLimit },
          )}
          onPress={() => setOpenSheet('limit')}
        />
        <ListRow
          icon="git-merge"
          tone="info"
          title={t('panel.merge.row')}
          subtitle={t('panel.merge.rowDetail')}
          onPress={onMerge}
        />
        {party.hasMember && partyRole === 'guest' && (
          <ListRow
            icon="shield"
            title={t('panel.party.promote')}
            subtitle={t('panel.party.promoteDetail')}
            isDisabled={isBusy}
            onPress={() => void roleChange.promoteGuest(party.id, name)}
          />
        )}
        {partyRole === 'admin' && (
          <ListRow
            icon="shield-off"
            title={t('panel.party.demote')}
            isDisabled={isBusy}
            onPress={() => void roleChange.demoteAdministrator(party.id, name)}
          />
        )}
      </ListGroup>
      <ErrorBanner message={errorMessage} />
      {partyRole !== 'organizer' && party.id !== member.partyId && (
        <ListGroup>
          <ListRow
            icon="user-x"
            tone="danger"
            title={t('panel.party.remove')}
            hasChevron={false}
            isDisabled={isBusy}
            onPress={() => void removal.removeParty()}
          />
        </ListGroup>
      )}
      <PartyReminderSheet
        event={event}
        party={openSheet === 'reminder' ? party : undefined}
        onClose={closeSheet}
      />
      <PersonalLinkSheet
        event={event}
        party={party}
        isOpen={openSheet === 'link'}
        onClose={closeSheet}
      />
      <CompanionLimitSheet
        event={event}
        party={party}
        isOpen={openSheet === 'limit'}
        onClose={closeSheet}
      />
    </Section>
  );
}

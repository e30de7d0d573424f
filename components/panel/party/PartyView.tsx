import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { MergeSheet } from '@/components/panel/party/MergeSheet';
import { PartyActions } from '@/components/panel/party/PartyActions';
import { PartyHeader } from '@/components/panel/party/PartyHeader';
import { usePartyMerge } from '@/components/panel/party/usePartyMerge';
import { PartyPeople } from '@/components/party/PartyPeople';
import { PartyPayments } from '@/components/payments/PartyPayments';
import { AppScreen } from '@/components/shell/AppScreen';
import type { PanelData } from '@/components/shell/PartiesGate';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { FadeIn } from '@/components/ui/FadeIn';
import { Section } from '@/components/ui/Section';
import { getPartyName } from '@/domain/party/persons';
import { usePartyRoles } from '@/hooks/usePartyRoles';
import { useRootNavigation } from '@/hooks/useRootNavigation';

const MAX_SUGGESTION_COUNT = 3;

export function PartyView({
  event,
  member,
  parties,
  partyId,
}: PanelData & { partyId: string }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const getRole = usePartyRoles(event.id);
  const merge = usePartyMerge(parties, partyId);
  const { party } = merge;
  const screenProps = {
    title: t('panel.party.title'),
    subtitle: event.title,
    testID: 'party-screen',
  };

  useEffect(() => {
    if (party && party.id !== partyId)
      navigation.setParams({ partyId: party.id });
  }, [navigation, party, partyId]);

  if (!party) {
    return (
      <AppScreen {...screenProps}>
        <EmptyState
          icon="user-x"
          title={t('panel.party.goneTitle')}
          message={t('panel.party.goneMessage')}
          action={{
            label: t('panel.party.seeAttendees'),
            onPress: () =>
              navigation.popTo('Panel', {
                eventId: event.id,
                screen: 'Attendees',
              }),
          }}
        />
      </AppScreen>
    );
  }

  const partyRole = getRole(party);
  return (
    <AppScreen {...screenProps}>
      <FadeIn>
        <PartyHeader party={party} partyRole={partyRole} />
      </FadeIn>
      {merge.likelyDuplicates
        .slice(0, MAX_SUGGESTION_COUNT)
        .map((duplicate) => {
          const name = getPartyName(duplicate);
          return (
            <Banner
              key={duplicate.id}
              icon="git-merge"
              title={t('panel.merge.suggestionTitle', { name })}
              message={t(
                duplicate.hasMember
                  ? 'panel.merge.suggestionJoined'
                  : 'panel.merge.suggestionListed',
                { name },
              )}
              action={{
                label: t('panel.merge.review'),
                onPress: () => merge.openSheet(duplicate.id),
              }}
              secondaryAction={{
                label: t('panel.merge.dismiss'),
                onPress: () => merge.dismissDuplicate(party, duplicate),
              }}
            />
          );
        })}
      {party.status === 'active' ? (
        <Section title={t('panel.party.people')}>
          <PartyPeople
            key={party.id}
            event={event}
            member={member}
            partyId={party.id}
          />
        </Section>
      ) : (
        <Banner message={t(`panel.party.inactive.${party.status}`)} />
      )}
      {party.payments.length > 0 && (
        <PartyPayments
          key={party.id}
          event={event}
          member={member}
          party={party}
        />
      )}
      {party.status === 'active' && (
        <>
          <PartyActions
            event={event}
            member={member}
            party={party}
            partyRole={partyRole}
            onMerge={() => merge.openSheet(null)}
          />
          <MergeSheet
            event={event}
            party={party}
            parties={parties}
            merge={merge}
          />
        </>
      )}
    </AppScreen>
  );
}

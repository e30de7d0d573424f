import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkAccountBanner } from '@/components/account/LinkAccountBanner';
import { AdministratorTiles } from '@/components/event/AdministratorTiles';
import { CoverDetail } from '@/components/event/CoverDetail';
import { EventDetails } from '@/components/event/EventDetails';
import { EventHero } from '@/components/event/EventHero';
import { EventLinks } from '@/components/event/EventLinks';
import { EventPhaseBanner } from '@/components/event/EventPhaseBanner';
import { EventStatusBadge } from '@/components/event/EventStatusBadge';
import { GuestTasks } from '@/components/event/GuestTasks';
import { MyPaymentsRow } from '@/components/event/MyPaymentsRow';
import { useMainAction } from '@/components/event/useMainAction';
import { EventNotices } from '@/components/notices/EventNotices';
import { PinnedOutboxAlerts } from '@/components/offline/PinnedOutboxAlerts';
import { LeaveEventRow } from '@/components/party/LeaveEventRow';
import { PartyPeopleList } from '@/components/party/PartyPeopleList';
import { AppScreen } from '@/components/shell/AppScreen';
import { EventGate } from '@/components/shell/EventGate';
import { PendingState } from '@/components/shell/PendingState';
import { Button } from '@/components/ui/Button';
import { FadeIn } from '@/components/ui/FadeIn';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { isAdministrator } from '@/domain/members/roles';
import type { MemberEvent } from '@/hooks/useMemberships';
import { useNow } from '@/hooks/useNow';
import { usePartyCommands } from '@/hooks/usePartyCommands';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { RouteProps } from '@/types/routes';

const HostedEventHero = memo(function HostedEventHero({
  event,
}: Pick<MemberEvent, 'event'>) {
  const { t } = useTranslation();
  return (
    <FadeIn>
      <EventHero
        event={event}
        badge={<EventStatusBadge event={event} isOnCover />}
      >
        <CoverDetail
          icon="user"
          text={t('event.hostedBy', { name: event.hostName })}
        />
      </EventHero>
    </FadeIn>
  );
});

function EventOverview(memberEvent: MemberEvent) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const now = useNow();
  const { event, member } = memberEvent;
  const partyState = usePartyCommands(memberEvent);
  const editor = partyState.data;
  const mainAction = useMainAction(memberEvent, editor);
  const eventId = event.id;

  return (
    <AppScreen
      testID="event-screen"
      title={t('event.title')}
      actions={
        <IconButton
          icon="share-2"
          label={t('event.share')}
          onPress={() => navigation.navigate('Share', { eventId })}
        />
      }
      banner={<PinnedOutboxAlerts eventId={eventId} />}
      footer={mainAction && <Button {...mainAction} />}
    >
      <HostedEventHero event={event} />
      <EventPhaseBanner event={event} now={now} />
      {isAdministrator(member) && <AdministratorTiles eventId={eventId} />}
      {editor && <GuestTasks editor={editor} />}
      <EventNotices event={event} member={member} />
      <FadeIn index={1}>
        <Section title={t('event.party.title')}>
          {partyState.status === 'ready' ? (
            <>
              <PartyPeopleList editor={partyState.data} />
              <MyPaymentsRow editor={partyState.data} />
            </>
          ) : (
            <PendingState status={partyState.status} />
          )}
        </Section>
      </FadeIn>
      <EventLinks
        {...memberEvent}
        isFullNameShared={Boolean(editor?.party.sharedFullName)}
      />
      <EventDetails {...memberEvent} />
      <LinkAccountBanner />
      <LeaveEventRow {...memberEvent} />
    </AppScreen>
  );
}

export function EventScreen({ route }: RouteProps<'Event'>) {
  const { t } = useTranslation();
  return (
    <EventGate eventId={route.params.eventId} title={t('event.title')}>
      {(memberEvent) => (
        <EventOverview key={memberEvent.event.id} {...memberEvent} />
      )}
    </EventGate>
  );
}

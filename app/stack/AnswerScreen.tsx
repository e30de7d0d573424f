import { useTranslation } from 'react-i18next';
import { AnswerForm } from '@/components/answer/AnswerForm';
import { OutboxAlerts } from '@/components/offline/OutboxAlerts';
import { AppScreen } from '@/components/shell/AppScreen';
import { EventGate } from '@/components/shell/EventGate';
import { PendingState } from '@/components/shell/PendingState';
import { EmptyState } from '@/components/ui/EmptyState';
import type { MemberEvent } from '@/hooks/useMemberships';
import { usePartyCommands } from '@/hooks/usePartyCommands';
import type { RouteProps } from '@/types/routes';

function AnswerContent({
  event,
  member,
  route,
  navigation,
}: MemberEvent & RouteProps<'Answer'>) {
  const { t } = useTranslation();
  const state = usePartyCommands({ event, member }, route.params.partyId);
  if (state.status !== 'ready') {
    return (
      <AppScreen title={t('answer.title')}>
        <PendingState status={state.status} />
      </AppScreen>
    );
  }

  const { party, outbox } = state.data;
  const person = party.persons.find(({ id }) => id === route.params.personId);
  if (!person || party.status !== 'active') {
    return (
      <AppScreen title={t('answer.title')}>
        <OutboxAlerts eventId={event.id} outbox={outbox} />
        <EmptyState
          icon="user-x"
          title={t('refusals.personNotFound')}
          action={{
            label: t('shell.openEvent'),
            onPress: () => navigation.popTo('Event', { eventId: event.id }),
          }}
        />
      </AppScreen>
    );
  }
  return (
    <AnswerForm
      editor={state.data}
      person={person}
      onSelectPerson={(personId) => navigation.setParams({ personId })}
    />
  );
}

export function AnswerScreen(props: RouteProps<'Answer'>) {
  const { t } = useTranslation();
  const { eventId, partyId } = props.route.params;
  return (
    <EventGate
      eventId={eventId}
      title={t('answer.title')}
      isAdministratorOnly={partyId !== undefined}
    >
      {(memberEvent) => <AnswerContent {...memberEvent} {...props} />}
    </EventGate>
  );
}

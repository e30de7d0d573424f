import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { MyPayments } from '@/components/payments/guest/MyPayments';
import { AppScreen } from '@/components/shell/AppScreen';
import { EventGate } from '@/components/shell/EventGate';
import { PendingState } from '@/components/shell/PendingState';
import type { MemberEvent } from '@/hooks/useMemberships';
import { useOwnParty } from '@/hooks/useOwnParty';
import type { RouteProps } from '@/types/routes';

function MyPaymentsLoader({ event, member }: MemberEvent) {
  const { t } = useTranslation();
  // Deferred, so that a snapshot cannot overtake the transition that closes a submitted form.
  const state = useDeferredValue(useOwnParty({ event, member }));

  if (state.status === 'ready')
    return <MyPayments event={event} member={member} {...state.data} />;
  return (
    <AppScreen title={t('payments.title')} subtitle={event.title}>
      <PendingState status={state.status} />
    </AppScreen>
  );
}

export function MyPaymentsScreen({ route }: RouteProps<'MyPayments'>) {
  const { t } = useTranslation();

  return (
    <EventGate eventId={route.params.eventId} title={t('payments.title')}>
      {(memberEvent) => <MyPaymentsLoader {...memberEvent} />}
    </EventGate>
  );
}

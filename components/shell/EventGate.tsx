import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { isAdministrator } from '@/domain/members/roles';
import { useMemberEvent, type MemberEvent } from '@/hooks/useMemberships';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { AppScreen } from './AppScreen';
import { PendingState } from './PendingState';

type EventGateProps = {
  eventId: string;
  /** The header's title while the event is not available. */
  title?: string;
  isAdministratorOnly?: boolean;
  children: (memberEvent: MemberEvent) => ReactNode;
};

/** Renders `children` once the event has loaded and the user may see it, and a whole screen otherwise. */
export function EventGate({
  eventId,
  title,
  isAdministratorOnly = false,
  children,
}: EventGateProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const state = useMemberEvent(eventId);

  if (state.status !== 'ready') {
    return (
      <AppScreen title={title}>
        <PendingState status={state.status} />
      </AppScreen>
    );
  }
  if (isAdministratorOnly && !isAdministrator(state.data.member)) {
    return (
      <AppScreen title={title}>
        <EmptyState
          icon="lock"
          title={t('shell.administratorsOnlyTitle')}
          message={t('shell.administratorsOnlyMessage')}
          action={{
            label: t('shell.openEvent'),
            onPress: () => navigation.popTo('Event', { eventId }),
          }}
        />
      </AppScreen>
    );
  }
  return children(state.data);
}

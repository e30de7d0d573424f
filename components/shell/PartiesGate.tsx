import type { ReactNode } from 'react';
import { useLive } from '@/hooks/useLive';
import type { MemberEvent } from '@/hooks/useMemberships';
import { liveSources } from '@/lib/live/sources';
import type { Party } from '@/schemas/party';
import { AppScreen } from './AppScreen';
import { EventGate } from './EventGate';
import { PendingState } from './PendingState';

/** `parties` includes those that left or were removed. Unchanged parties keep their identity. */
export type PanelData = MemberEvent & { parties: Party[] };

type PartiesGateProps = {
  eventId: string;
  title?: string;
  children: (data: PanelData) => ReactNode;
};

function PartiesLoader({
  event,
  member,
  title,
  children,
}: MemberEvent & Omit<PartiesGateProps, 'eventId'>) {
  const state = useLive(liveSources.parties(event.id));
  if (state.status === 'ready')
    return children({ event, member, parties: state.data });
  return (
    <AppScreen title={title}>
      <PendingState status={state.status} />
    </AppScreen>
  );
}

/** An administrators' `EventGate` that also waits for all the parties. */
export function PartiesGate({ eventId, title, children }: PartiesGateProps) {
  return (
    <EventGate eventId={eventId} title={title} isAdministratorOnly>
      {(memberEvent) => (
        <PartiesLoader {...memberEvent} title={title}>
          {children}
        </PartiesLoader>
      )}
    </EventGate>
  );
}

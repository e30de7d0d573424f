import { AppScreen } from '@/components/shell/AppScreen';
import { EventGate } from '@/components/shell/EventGate';
import type { RouteProps } from '@/types/routes';

export function EventScreen({ route }: RouteProps<'Event'>) {
  return (
    <EventGate eventId={route.params.eventId}>
      {({ event }) => <AppScreen title={event.title} />}
    </EventGate>
  );
}

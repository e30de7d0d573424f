import { memo } from 'react';
import { DressCodeCard } from '@/components/dressCode/DressCodeCard';
import { HostNote } from '@/components/event/HostNote';
import { ScheduleSection } from '@/components/event/ScheduleSection';
import { MenuSection } from '@/components/menu/MenuSection';
import { VenueSection } from '@/components/venue/VenueSection';
import { useIsDressCodeUpdated } from '@/hooks/useDressCodeSeen';
import type { MemberEvent } from '@/hooks/useMemberships';
import { useRootNavigation } from '@/hooks/useRootNavigation';

/** Memoized, because the Event screen renders on every answer, also while Answer covers it. */
export const EventDetails = memo(function EventDetails({
  event,
  member,
}: MemberEvent) {
  const navigation = useRootNavigation();
  const isDressCodeUpdated = useIsDressCodeUpdated({ event, member });

  return (
    <>
      <HostNote event={event} />
      <DressCodeCard
        fields={event}
        isUpdated={isDressCodeUpdated}
        onPress={() => navigation.navigate('DressCode', { eventId: event.id })}
      />
      <ScheduleSection schedule={event.schedule} />
      <VenueSection event={event} />
      <MenuSection event={event} />
    </>
  );
});

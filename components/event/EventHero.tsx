import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { EventCover } from '@/components/brand/EventCover';
import { CoverDetail } from '@/components/event/CoverDetail';
import { Text } from '@/components/ui/Text';
import { formatEventTime } from '@/domain/dates';
import { useEventFormat } from '@/hooks/useEventFormat';
import type { EventPreview, EventTime } from '@/schemas/event';

type EventHeroProps = {
  event: EventTime &
    Pick<
      EventPreview,
      'templateKey' | 'emoji' | 'title' | 'venueName' | 'address' | 'currency'
    >;
  /** A `Badge` with `tone="onCover"`, shown above the title. */
  badge?: ReactNode;
  isCentered?: boolean;
  style?: StyleProp<ViewStyle>;
  /** More lines below the venue, such as a `CoverDetail`. */
  children?: ReactNode;
};

export function EventHero({
  event,
  isCentered = false,
  children,
  ...coverProps
}: EventHeroProps) {
  const { dateOptions } = useEventFormat(event);
  const venue = event.venueName ?? event.address;

  return (
    <EventCover
      {...coverProps}
      templateKey={event.templateKey}
      emoji={event.emoji}
      isCentered={isCentered}
    >
      <Text
        variant="title"
        tone="onCover"
        align={isCentered ? 'center' : undefined}
        headingLevel={2}
        style={styles.title}
      >
        {event.title}
      </Text>
      <CoverDetail
        icon="calendar"
        text={formatEventTime(event, dateOptions)}
        isCentered={isCentered}
      />
      {venue ? (
        <CoverDetail icon="map-pin" text={venue} isCentered={isCentered} />
      ) : null}
      {children}
    </EventCover>
  );
}

const styles = StyleSheet.create({
  title: { maxWidth: '100%' },
});

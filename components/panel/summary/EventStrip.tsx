import { StyleSheet } from 'react-native';
import { CoverGradient } from '@/components/brand/CoverGradient';
import { CoverMedallion } from '@/components/brand/CoverMedallion';
import { EventStatusBadge } from '@/components/event/EventStatusBadge';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { formatEventTime } from '@/domain/dates';
import { useEventFormat } from '@/hooks/useEventFormat';
import type { EventRecord } from '@/schemas/event';

/** The event's cover, low enough to leave the first screen to the organizer's tasks. */
export function EventStrip({ event }: { event: EventRecord }) {
  const { dateOptions } = useEventFormat(event);
  const venue = event.venueName ?? event.address;

  return (
    <CoverGradient templateKey={event.templateKey} style={styles.strip}>
      <CoverMedallion emoji={event.emoji} size={48} />
      <Row flex={1} gap="xs" justify="space-between" isWrapping>
        <Stack gap="none" style={styles.details}>
          <Text weight="semibold" tone="onCover">
            {formatEventTime(event, dateOptions)}
          </Text>
          {venue ? (
            <Text variant="caption" tone="onCover">
              {venue}
            </Text>
          ) : null}
        </Stack>
        <EventStatusBadge event={event} isOnCover />
      </Row>
    </CoverGradient>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.hero,
    overflow: 'hidden',
  },
  details: { flexShrink: 1 },
});

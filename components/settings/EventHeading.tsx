import { CoverThumbnail } from '@/components/brand/CoverThumbnail';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatEventTime } from '@/domain/dates';
import { useEventFormat } from '@/hooks/useEventFormat';
import type { EventRecord } from '@/schemas/event';

type EventHeadingProps = { event: EventRecord };

export function EventHeading({ event }: EventHeadingProps) {
  const { dateOptions } = useEventFormat(event);

  return (
    <Row gap="md">
      <CoverThumbnail templateKey={event.templateKey} emoji={event.emoji} />
      <Stack flex={1} gap="xxs">
        <Text variant="cardTitle">{event.title}</Text>
        <Text variant="caption" tone="secondary">
          {formatEventTime(event, dateOptions)}
        </Text>
      </Stack>
    </Row>
  );
}

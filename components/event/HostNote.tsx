import { useTranslation } from 'react-i18next';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { EventRecord } from '@/schemas/event';

type HostNoteProps = { event: EventRecord };

export function HostNote({ event }: HostNoteProps) {
  const { t } = useTranslation();
  if (event.hostNote === null) return null;

  return (
    <Card>
      <Row gap="md">
        <PersonAvatar name={event.hostName} />
        <Stack flex={1} gap="none">
          <Text weight="semibold" headingLevel={2}>
            {t('event.hostNote')}
          </Text>
          <Text variant="caption" tone="secondary">
            {event.hostName}
          </Text>
        </Stack>
      </Row>
      <Text selectable>{event.hostNote}</Text>
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import { EventHero } from '@/components/event/EventHero';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconChip } from '@/components/ui/IconChip';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { listInvitationDetails } from '@/domain/invitation/invitationDetails';
import { useLanguage } from '@/hooks/useLanguage';
import type { EventPreview } from '@/schemas/event';

type InvitationPreviewProps = { preview: EventPreview };

/** The server-rendered invitation page mirrors this layout. */
export function InvitationPreview({ preview }: InvitationPreviewProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const details = listInvitationDetails(preview, { t, language });

  return (
    <Stack testID="invitation-preview">
      <EventHero
        event={preview}
        isCentered
        badge={
          <Badge
            tone="onCover"
            label={t('invitation.invitedBy', { hostName: preview.hostName })}
          />
        }
      />
      {details.length > 0 && (
        <Card gap="sm" padding="md">
          {details.map(({ icon, tone, text }) => (
            <Row key={icon} gap="md">
              <IconChip icon={icon} tone={tone} size={30} />
              <Stack flex={1}>
                <Text variant="label">{text}</Text>
              </Stack>
            </Row>
          ))}
        </Card>
      )}
    </Stack>
  );
}

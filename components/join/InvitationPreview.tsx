import { useTranslation } from 'react-i18next';
import { EventHero } from '@/components/event/EventHero';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconChip } from '@/components/ui/IconChip';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import { summarizeDressCode } from '@/domain/dressCode/summary';
import { useEventFormat } from '@/hooks/useEventFormat';
import type { EventPreview } from '@/schemas/event';

type InvitationPreviewProps = { preview: EventPreview };
type DetailRowProps = { icon: IconName; tone: Tone; text: string };

function DetailRow({ icon, tone, text }: DetailRowProps) {
  return (
    <Row gap="md">
      <IconChip icon={icon} tone={tone} size={30} />
      <Stack flex={1}>
        <Text variant="label">{text}</Text>
      </Stack>
    </Row>
  );
}

export function InvitationPreview({ preview }: InvitationPreviewProps) {
  const { t } = useTranslation();
  const { formatCents } = useEventFormat(preview);
  const { hostName, venueName, goingPriceCents } = preview;
  // Without a venue name, the cover shows the address.
  const address = venueName === null ? null : preview.address;
  const summary = summarizeDressCode(preview, t);
  const amount = goingPriceCents === null ? null : formatCents(goingPriceCents);

  return (
    <Stack testID="invitation-preview">
      <EventHero
        event={preview}
        isCentered
        badge={
          <Badge
            tone="onCover"
            label={t('invitation.invitedBy', { hostName })}
          />
        }
      />
      {address || summary || amount ? (
        <Card gap="sm" padding="md">
          {address ? (
            <DetailRow icon="map-pin" tone="teal" text={address} />
          ) : null}
          {summary ? (
            <DetailRow
              icon="star"
              tone="coral"
              text={t('invitation.dressCode', { summary })}
            />
          ) : null}
          {amount ? (
            <DetailRow
              icon="tag"
              tone="yellow"
              text={t('invitation.price', { amount })}
            />
          ) : null}
        </Card>
      ) : null}
    </Stack>
  );
}

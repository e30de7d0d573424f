import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';
import { getEventPhase, type EventPhase } from '@/domain/event/questions';
import { useNow } from '@/hooks/useNow';
import type { EventRecord } from '@/schemas/event';

type EventStatusBadgeProps = { event: EventRecord; isOnCover?: boolean };

const PHASE_STYLES: Record<EventPhase, { icon: IconName; tone: Tone }> = {
  open: { icon: 'check-circle', tone: 'success' },
  closed: { icon: 'lock', tone: 'neutral' },
  over: { icon: 'flag', tone: 'neutral' },
  cancelled: { icon: 'x-circle', tone: 'danger' },
};

export function EventStatusBadge({
  event,
  isOnCover = false,
}: EventStatusBadgeProps) {
  const { t } = useTranslation();
  const phase = getEventPhase(event, useNow());
  const { icon, tone } = PHASE_STYLES[phase];

  return (
    <Badge
      label={t(`invitation.phases.${phase}`)}
      icon={icon}
      tone={isOnCover ? 'onCover' : tone}
    />
  );
}

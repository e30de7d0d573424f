import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { getEventPhase } from '@/domain/event/questions';
import type { EventRecord } from '@/schemas/event';

type EventPhaseBannerProps = { event: EventRecord; now: number };

/** Renders nothing while the event is open. */
export function EventPhaseBanner({ event, now }: EventPhaseBannerProps) {
  const { t } = useTranslation();
  const phase = getEventPhase(event, now);
  if (phase === 'open') return null;
  if (phase === 'cancelled') {
    return (
      <Banner
        tone="danger"
        icon="x-circle"
        testID="event-phase-banner"
        title={t('event.banners.cancelledTitle')}
        message={event.cancelMessage ?? t('event.banners.cancelledMessage')}
      />
    );
  }
  return (
    <Banner
      icon="lock"
      testID="event-phase-banner"
      title={t(`event.banners.${phase}Title`)}
      message={t(`event.banners.${phase}Message`)}
    />
  );
}

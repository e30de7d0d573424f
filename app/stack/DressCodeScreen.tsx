import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DressCodeGuide } from '@/components/dressCode/DressCodeGuide';
import { DressCodePoster } from '@/components/dressCode/DressCodePoster';
import { EventHero } from '@/components/event/EventHero';
import { AppScreen } from '@/components/shell/AppScreen';
import { EventGate } from '@/components/shell/EventGate';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { formatEventTime } from '@/domain/dates';
import { hasDressCode } from '@/domain/dressCode/summary';
import { useMarkDressCodeSeen } from '@/hooks/useDressCodeSeen';
import { useEventFormat } from '@/hooks/useEventFormat';
import { useShareImage } from '@/hooks/useShareImage';
import type { EventRecord } from '@/schemas/event';
import type { RouteProps } from '@/types/routes';

function DressCodeContent({ event }: { event: EventRecord }) {
  const { t } = useTranslation();
  const { dateOptions } = useEventFormat(event);
  const { viewRef, shareImage, isPending } = useShareImage();
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  useMarkDressCodeSeen(event);
  const hasIllustration = Boolean(
    event.dressCodeDetails?.formality ?? event.dressCodeDetails?.theme,
  );
  const header = { title: t('dressCode.title'), subtitle: event.title };

  if (!hasDressCode(event)) {
    return (
      <AppScreen {...header}>
        <EmptyState
          icon="smile"
          title={t('event.dressCode.emptyTitle')}
          message={t('event.dressCode.emptyMessage')}
        />
      </AppScreen>
    );
  }
  return (
    <AppScreen
      {...header}
      footer={
        <Button
          icon="image"
          label={t('event.dressCode.share')}
          onPress={() => setIsPreviewOpen(true)}
        />
      }
    >
      {!hasIllustration && <EventHero event={event} />}
      <DressCodeGuide fields={event} />
      <Sheet
        isOpen={isPreviewOpen}
        onClose={() => setIsPreviewOpen(false)}
        title={t('event.dressCode.sheetTitle')}
      >
        <Button
          icon="share-2"
          label={t('event.dressCode.send')}
          isLoading={isPending}
          onPress={() => shareImage(`${header.title} ${event.title}`)}
        />
        <DressCodePoster
          ref={viewRef}
          fields={event}
          eventTitle={event.title}
          eventTime={formatEventTime(event, dateOptions)}
        />
      </Sheet>
    </AppScreen>
  );
}

export function DressCodeScreen({ route }: RouteProps<'DressCode'>) {
  const { t } = useTranslation();
  return (
    <EventGate eventId={route.params.eventId} title={t('dressCode.title')}>
      {({ event }) => <DressCodeContent event={event} />}
    </EventGate>
  );
}

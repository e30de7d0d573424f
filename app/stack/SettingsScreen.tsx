import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InviteTile } from '@/components/event/InviteTile';
import { EventAccessSection } from '@/components/settings/EventAccessSection';
import {
  AnnouncementSheets,
  type Announcement,
} from '@/components/settings/AnnouncementSheets';
import { EditSectionRows } from '@/components/settings/EditSectionRows';
import { EventHeading } from '@/components/settings/EventHeading';
import { GroupChatSheet } from '@/components/settings/GroupChatSheet';
import { GuestOptionsSection } from '@/components/settings/GuestOptionsSection';
import { LifecycleSection } from '@/components/settings/LifecycleSection';
import { AppScreen } from '@/components/shell/AppScreen';
import { PartiesGate, type PanelData } from '@/components/shell/PartiesGate';
import { ActionTile } from '@/components/ui/ActionTile';
import { Banner } from '@/components/ui/Banner';
import { FadeIn } from '@/components/ui/FadeIn';
import { Row } from '@/components/ui/Row';
import { computeEventSize } from '@/domain/event/eventSize';
import { useNow } from '@/hooks/useNow';
import type { Notice } from '@/schemas/notice';
import type { RouteProps } from '@/types/routes';

function SettingsContent({ event, member, parties }: PanelData) {
  const { t } = useTranslation();
  const [announcement, setAnnouncement] = useState<Announcement | null>(null);
  const [sentNotice, setSentNotice] = useState<Notice | null>(null);
  const size = computeEventSize(parties, member.partyId, useNow());

  return (
    <AppScreen title={t('settings.title')}>
      <EventHeading event={event} />
      {event.status === 'cancelled' && (
        <Banner
          tone="warning"
          icon="x-circle"
          title={t('event.banners.cancelledTitle')}
          message={t('settings.cancel.bannerMessage')}
          action={{
            label: t('settings.reactivate.title'),
            onPress: () => setAnnouncement('reactivate'),
          }}
        />
      )}
      <FadeIn>
        <Row gap="md" align="stretch" isWrapping>
          <ActionTile
            icon="message-circle"
            tone="teal"
            title={t('settings.update.title')}
            subtitle={t('settings.update.detail')}
            onPress={() => setAnnouncement('update')}
          />
          <InviteTile eventId={event.id} />
        </Row>
      </FadeIn>
      <FadeIn index={1}>
        <EditSectionRows event={event} />
      </FadeIn>
      <GuestOptionsSection event={event} onNotice={setSentNotice} />
      <EventAccessSection event={event} size={size} />
      <LifecycleSection
        event={event}
        member={member}
        size={size}
        onAnnounce={setAnnouncement}
      />
      <AnnouncementSheets
        event={event}
        size={size}
        openAnnouncement={announcement}
        onClose={() => setAnnouncement(null)}
        onNotice={setSentNotice}
      />
      <GroupChatSheet
        event={event}
        notice={sentNotice}
        onClose={() => setSentNotice(null)}
      />
    </AppScreen>
  );
}

export function SettingsScreen({ route }: RouteProps<'Settings'>) {
  const { t } = useTranslation();
  return (
    <PartiesGate eventId={route.params.eventId} title={t('settings.title')}>
      {(data) => <SettingsContent {...data} />}
    </PartiesGate>
  );
}

import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/forms/ErrorBanner';
import { LeaveEventRow } from '@/components/party/LeaveEventRow';
import type { Announcement } from '@/components/settings/AnnouncementSheets';
import { useDeleteEvent } from '@/components/settings/useDeleteEvent';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { EventSize } from '@/domain/event/eventSize';
import type { MemberEvent } from '@/hooks/useMemberships';

type LifecycleSectionProps = MemberEvent & {
  size: EventSize;
  onAnnounce: (announcement: Announcement) => void;
};

/** Cancelling, reactivating, deleting and leaving the event. */
export function LifecycleSection({
  event,
  member,
  size,
  onAnnounce,
}: LifecycleSectionProps) {
  const { t } = useTranslation();
  const deletion = useDeleteEvent(event, size);

  return (
    <Section title={t('settings.lifecycleTitle')}>
      <ErrorBanner message={deletion.errorMessage} />
      <ListGroup>
        {event.status === 'active' ? (
          <ListRow
            icon="x-circle"
            tone="danger"
            title={t('settings.cancel.title')}
            subtitle={t('settings.cancel.detail')}
            onPress={() => onAnnounce('cancel')}
          />
        ) : (
          <ListRow
            icon="rotate-ccw"
            tone="success"
            title={t('settings.reactivate.title')}
            subtitle={t('settings.reactivate.detail')}
            onPress={() => onAnnounce('reactivate')}
          />
        )}
        {member.role === 'organizer' && (
          <ListRow
            icon="trash-2"
            tone="danger"
            title={t('settings.delete.title')}
            subtitle={t(
              deletion.isPending
                ? 'settings.delete.deleting'
                : 'settings.delete.detail',
            )}
            isDisabled={deletion.isPending}
            onPress={() => void deletion.confirmDeletion()}
          />
        )}
      </ListGroup>
      <LeaveEventRow event={event} member={member} />
    </Section>
  );
}

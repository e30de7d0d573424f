import { useTranslation } from 'react-i18next';
import { AttendanceBadge } from '@/components/people/AttendanceBadge';
import { Badge } from '@/components/ui/Badge';
import type { Attendee } from '@/domain/panel/attendees';

export function AttendeeStatusBadge({
  attendee: { party, status },
}: {
  attendee: Attendee;
}) {
  const { t } = useTranslation();
  if (party.status !== 'active')
    return (
      <Badge
        icon="log-out"
        label={t(`panel.attendees.statuses.${party.status}`)}
      />
    );
  // Only a guest who joined has said that they are not sure.
  if (status === 'unknown' && !party.hasMember)
    return (
      <Badge icon="more-horizontal" label={t('panel.attendees.noReply')} />
    );
  return <AttendanceBadge status={status} />;
}

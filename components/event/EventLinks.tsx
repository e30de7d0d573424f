import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { showToast } from '@/components/ui/showToast';
import { isAdministrator } from '@/domain/members/roles';
import { getMemberName } from '@/domain/names/shownName';
import type { MemberEvent } from '@/hooks/useMemberships';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { shareCalendarFile } from '@/lib/shareCalendarFile';

type EventLinksProps = MemberEvent & { isFullNameShared: boolean };

export function EventLinks({
  event,
  member,
  isFullNameShared,
}: EventLinksProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { id: eventId, fullNameRequest, isGuestListHidden } = event;
  const isFullNameRequested =
    fullNameRequest !== null &&
    !isFullNameShared &&
    member.role !== 'organizer';

  function describeAppearance(): string {
    if (isFullNameRequested)
      return t('event.fullNameRequest', { reason: fullNameRequest });
    return isFullNameShared
      ? t('event.fullNameShared')
      : t('event.appearAsDetail');
  }

  function addToCalendar() {
    shareCalendarFile(event, t).catch(() =>
      showToast(t('event.calendar.failed'), 'danger'),
    );
  }

  return (
    <ListGroup>
      {(!isGuestListHidden || isAdministrator(member)) && (
        <ListRow
          icon="users"
          tone="coral"
          title={t('event.guestList')}
          subtitle={isGuestListHidden ? t('event.guestListHidden') : undefined}
          onPress={() => navigation.navigate('GuestList', { eventId })}
        />
      )}
      <ListRow
        icon={isFullNameRequested ? 'help-circle' : 'smile'}
        tone={isFullNameRequested ? 'warning' : 'primary'}
        title={t('event.appearAs', {
          name: getMemberName(member),
        })}
        subtitle={describeAppearance()}
        onPress={() => navigation.navigate('EventName', { eventId })}
      />
      <ListRow
        icon="calendar"
        tone="yellow"
        title={t('event.calendar.action')}
        onPress={addToCalendar}
      />
    </ListGroup>
  );
}

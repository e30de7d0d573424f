import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AttendeeStatusRow } from '@/components/panel/attendees/AttendeeStatusRow';
import { GroupedList } from '@/components/panel/GroupedList';
import { NoMatchState } from '@/components/panel/NoMatchState';
import { PanelTabScreen } from '@/components/panel/PanelTabScreen';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import {
  ATTENDEE_FILTERS,
  type AttendeesByFilter,
} from '@/domain/panel/attendeeFilters';
import { searchAttendees } from '@/domain/panel/attendees';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import type { usePartyRoles } from '@/hooks/usePartyRoles';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { EventRecord } from '@/schemas/event';

type AttendeesTabProps = {
  event: EventRecord;
  attendees: AttendeesByFilter;
  getRole: ReturnType<typeof usePartyRoles>;
  initialFilter?: string;
};

export function AttendeesTab({
  event,
  attendees,
  getRole,
  initialFilter,
}: AttendeesTabProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isWide = useIsWideLayout();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(
    ATTENDEE_FILTERS.find((name) => name === initialFilter) ?? 'all',
  );
  const groups = useMemo(
    () => [
      { id: 'attendees', rows: searchAttendees(attendees[filter], query) },
    ],
    [attendees, filter, query],
  );
  const eventId = event.id;

  return (
    <PanelTabScreen
      testID="attendees-tab"
      event={event}
      title={t('panel.tabs.attendees')}
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon="bell"
            label={t('panel.tools.remind')}
            isTinted
            onPress={() => navigation.navigate('Remind', { eventId })}
          />
          <IconButton
            icon="user-plus"
            label={t('panel.tools.addGuests')}
            isTinted
            onPress={() => navigation.navigate('AddGuests', { eventId })}
          />
        </>
      }
    >
      <SearchField
        label={t('panel.search')}
        value={query}
        onChangeText={setQuery}
      />
      <ChipGroup
        label={t('panel.filter')}
        isLabelHidden
        isScrollable={!isWide}
        value={filter}
        onChange={setFilter}
        options={ATTENDEE_FILTERS.filter(
          (value) => value === filter || attendees[value].length > 0,
        ).map((value) => ({
          value,
          label: `${t(`panel.attendees.filters.${value}`)} · ${attendees[value].length}`,
        }))}
      />
      <GroupedList
        hasTabBar
        groups={groups}
        scrollResetKey={`${filter}/${query}`}
        renderRow={(attendee) => (
          <AttendeeStatusRow
            attendee={attendee}
            event={event}
            partyRole={getRole(attendee.party)}
            isWide={isWide}
          />
        )}
        empty={
          query ? (
            <NoMatchState />
          ) : (
            <EmptyState
              icon="users"
              title={t('panel.attendees.emptyTitle')}
              message={t('panel.attendees.emptyMessage')}
            />
          )
        }
      />
    </PanelTabScreen>
  );
}

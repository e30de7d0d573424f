import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AttendeeRow } from '@/components/panel/AttendeeRow';
import { AttendeeStatusBadge } from '@/components/panel/AttendeeStatusBadge';
import { GroupedList } from '@/components/panel/GroupedList';
import { NoMatchState } from '@/components/panel/NoMatchState';
import { useOpenAnswers } from '@/components/panel/responses/useOpenAnswers';
import { Badge } from '@/components/ui/Badge';
import {
  listAttendees,
  searchAttendees,
  type Attendee,
} from '@/domain/panel/attendees';
import { formatAnswers } from '@/domain/panel/responses';
import { listMissingQuestions } from '@/domain/party/progress';
import type { EventRecord } from '@/schemas/event';
import type { Party } from '@/schemas/party';

type ResponsesByPersonProps = {
  event: EventRecord;
  parties: Party[];
  query: string;
};

const PersonResponseRow = memo(function PersonResponseRow({
  event,
  attendee,
}: {
  event: EventRecord;
  attendee: Attendee;
}) {
  const { t } = useTranslation();
  const openAnswers = useOpenAnswers(event.id, attendee);
  const { person, status } = attendee;
  if (status !== 'yes')
    return (
      <AttendeeRow
        attendee={attendee}
        trailing={<AttendeeStatusBadge attendee={attendee} />}
        onPress={openAnswers}
      />
    );

  const count = listMissingQuestions(person, event).length;
  return (
    <AttendeeRow
      attendee={attendee}
      subtitle={
        formatAnswers(person, event.questions) || t('ledger.attending.yes')
      }
      trailing={
        count > 0 && (
          <Badge
            icon="edit-3"
            tone="warning"
            label={t('panel.responses.missing', { count })}
          />
        )
      }
      onPress={openAnswers}
    />
  );
});

export function ResponsesByPerson({
  event,
  parties,
  query,
}: ResponsesByPersonProps) {
  const groups = useMemo(
    () => [
      { id: 'persons', rows: searchAttendees(listAttendees(parties), query) },
    ],
    [parties, query],
  );
  return (
    <GroupedList
      hasTabBar
      groups={groups}
      scrollResetKey={query}
      renderRow={(attendee) => (
        <PersonResponseRow event={event} attendee={attendee} />
      )}
      empty={<NoMatchState />}
    />
  );
}

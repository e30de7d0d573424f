import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AttendeeRow } from '@/components/panel/AttendeeRow';
import { GroupedList, type RowGroup } from '@/components/panel/GroupedList';
import { GroupHeader } from '@/components/panel/GroupHeader';
import { OptionFill } from '@/components/panel/OptionFill';
import { useOpenAnswers } from '@/components/panel/responses/useOpenAnswers';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Attendee } from '@/domain/panel/attendees';
import {
  listResponseGroups,
  type ResponseGroup,
} from '@/domain/panel/responseGroups';
import type { Party } from '@/schemas/party';
import type { Question } from '@/schemas/question';

type ResponsesByOptionProps = {
  eventId: string;
  parties: Party[];
  question: Question;
};
type Response = {
  id: string;
  attendee: Attendee;
  text?: string;
  position?: number;
};

/** A longer group starts collapsed, so that the question's other options are visible. */
const MAX_UNCOLLAPSED_ROW_COUNT = 5;
const COLLAPSED_ROW_COUNT = 3;

const ResponseRow = memo(function ResponseRow({
  eventId,
  attendee,
  text,
  position,
}: Response & { eventId: string }) {
  const { t } = useTranslation();
  return (
    <AttendeeRow
      attendee={attendee}
      subtitle={text}
      trailing={
        position !== undefined && (
          <Badge
            icon="clock"
            tone="warning"
            label={t('panel.responses.position', { position })}
          />
        )
      }
      onPress={useOpenAnswers(eventId, attendee)}
    />
  );
});

function ResponseGroupHeader({
  group,
  parties,
}: {
  group: ResponseGroup;
  parties: Party[];
}) {
  const { t } = useTranslation();
  const count = group.attendees.length;
  switch (group.kind) {
    case 'holders':
      return (
        <OptionFill option={group.option} parties={parties} isGroupHeader />
      );
    case 'queue': {
      const { label } = group.option;
      return (
        <GroupHeader
          title={
            label
              ? t('panel.responses.waitingFor', { label })
              : t('ledger.attending.waiting')
          }
          count={count}
          tone="warning"
        />
      );
    }
    case 'unknown':
    case 'no':
      return (
        <GroupHeader
          title={t(`panel.attendees.filters.${group.kind}`)}
          count={count}
        />
      );
    case 'answers':
    case 'noAnswer':
      return (
        <GroupHeader title={t(`panel.responses.${group.kind}`)} count={count} />
      );
  }
}

export function ResponsesByOption({
  eventId,
  parties,
  question,
}: ResponsesByOptionProps) {
  const { t } = useTranslation();
  const [expandedGroupIds, setExpandedGroupIds] = useState<string[]>([]);

  function toRowGroup(group: ResponseGroup): RowGroup<Response> {
    const { id, kind, attendees } = group;
    const isCollapsed =
      kind !== 'answers' &&
      attendees.length > MAX_UNCOLLAPSED_ROW_COUNT &&
      !expandedGroupIds.includes(id);
    return {
      id,
      header: <ResponseGroupHeader group={group} parties={parties} />,
      rows: (isCollapsed
        ? attendees.slice(0, COLLAPSED_ROW_COUNT)
        : attendees
      ).map((attendee, index) => ({
        id: attendee.id,
        attendee,
        text: attendee.person.texts[question.id],
        position: kind === 'queue' ? index + 1 : undefined,
      })),
      footer: isCollapsed ? (
        <Button
          variant="ghost"
          isSmall
          label={t('panel.showAll', { count: attendees.length })}
          onPress={() => setExpandedGroupIds([...expandedGroupIds, id])}
        />
      ) : undefined,
    };
  }

  return (
    <GroupedList
      hasTabBar
      groups={listResponseGroups(parties, question).map(toRowGroup)}
      scrollResetKey={question.id}
      renderRow={(response) => <ResponseRow {...response} eventId={eventId} />}
      empty={
        <EmptyState
          icon="users"
          title={t('panel.responses.emptyTitle')}
          message={t('panel.tasks.inviteMessage')}
        />
      }
    />
  );
}

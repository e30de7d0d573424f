import { useTranslation } from 'react-i18next';
import { EventPhaseBanner } from '@/components/event/EventPhaseBanner';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { UrgentPart } from '@/components/ui/DeferredUpdates';
import type { IconName } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { ATTENDANCE_QUESTION_ID } from '@/constants/attendance';
import {
  getAttendanceStatus,
  type AttendanceStatus,
} from '@/domain/party/persons';
import { listMissingQuestions } from '@/domain/party/progress';
import type { PartyEditor } from '@/hooks/usePartyCommands';
import type { Person } from '@/schemas/party';

type AnswerHeaderProps = {
  editor: PartyEditor;
  person: Person;
  areQuestionsShown: boolean;
  onSelectPerson: (personId: string) => void;
};

const STATUS_ICONS: Record<AttendanceStatus, IconName> = {
  yes: 'check',
  unknown: 'help-circle',
  no: 'x',
  waiting: 'clock',
};
const MAX_WRAPPED_PERSONS = 6;

/** What comes before the questions: whose answers they are, and whether that person is going. */
export function AnswerHeader({
  editor,
  person,
  areQuestionsShown,
  onSelectPerson,
}: AnswerHeaderProps) {
  const { t } = useTranslation();
  const { persons } = editor.party;
  const { event, now } = editor.context;
  const hasHint = person.attending !== 'yes' && event.questions.length > 0;

  function getStatusIcon(candidate: Person): IconName {
    const isIncomplete =
      candidate.attending === 'yes' &&
      listMissingQuestions(candidate, event).length > 0;
    return isIncomplete
      ? 'edit-3'
      : STATUS_ICONS[getAttendanceStatus(candidate)];
  }

  return (
    <Stack gap="xl">
      <EventPhaseBanner event={event} now={now} />
      {persons.length > 1 && (
        <ChipGroup
          label={t('answer.people')}
          isLabelHidden
          isScrollable={persons.length > MAX_WRAPPED_PERSONS}
          options={persons.map((candidate) => ({
            value: candidate.id,
            label: candidate.name,
            icon: getStatusIcon(candidate),
          }))}
          value={person.id}
          onChange={onSelectPerson}
        />
      )}
      <Stack gap="sm">
        <UrgentPart id={ATTENDANCE_QUESTION_ID} />
        {hasHint && (
          <Text variant="caption" tone="secondary">
            {t(
              areQuestionsShown
                ? 'answer.marksGoing'
                : 'answer.questionsHidden',
              { name: person.name },
            )}
          </Text>
        )}
      </Stack>
    </Stack>
  );
}

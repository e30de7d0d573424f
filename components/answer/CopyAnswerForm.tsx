import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { toggleItem } from '@/domain/listEdits';
import { formatAnswer } from '@/domain/party/describeAnswers';
import { getChosenOptionIds } from '@/domain/party/persons';
import { findPlaceShortage } from '@/domain/places/placeShortage';
import type { PartyEditor } from '@/hooks/usePartyCommands';
import type { Person } from '@/schemas/party';
import type { Places } from '@/schemas/places';
import type { Question } from '@/schemas/question';

type CopyAnswerFormProps = {
  editor: PartyEditor;
  /** Whose answer is copied. */
  source: Person;
  question: Question;
  places: Places | null;
  onDone: () => void;
};

/** "Same for everyone". It sends one command, so the selected persons all get the answer or none does. */
export function CopyAnswerForm({
  editor,
  source,
  question,
  places,
  onDone,
}: CopyAnswerFormProps) {
  const { t } = useTranslation();
  const others = editor.party.persons.filter(({ id }) => id !== source.id);
  const [checkedIds, setCheckedIds] = useState(() =>
    others.filter(({ attending }) => attending === 'yes').map(({ id }) => id),
  );
  const targets = others.filter(({ id }) => checkedIds.includes(id));
  const optionIds = getChosenOptionIds(source, question.id);
  const shortage =
    places &&
    findPlaceShortage(targets, optionIds, editor.context.event, places);

  function describeCurrentAnswer(person: Person): string {
    if (person.attending !== 'yes') {
      return checkedIds.includes(person.id)
        ? t('answer.everyone.marksGoing')
        : t(`ledger.attending.${person.attending}`);
    }
    const answer = formatAnswer(person, question);
    return answer
      ? t('answer.everyone.current', { answer })
      : t('answer.notAnswered');
  }

  function applyAnswer() {
    editor.submitCommand({
      type: 'setAnswer',
      personIds: targets.map(({ id }) => id),
      questionId: question.id,
      optionIds,
    });
    onDone();
  }

  return (
    <Stack gap="lg">
      <Stack gap="none">
        <Text variant="caption" tone="secondary">
          {question.prompt}
        </Text>
        <Text variant="cardTitle">{formatAnswer(source, question)}</Text>
      </Stack>
      <ListGroup role="group" aria-label={t('answer.everyone.people')}>
        {others.map((person) => (
          <ChoiceRow
            key={person.id}
            kind="checkbox"
            label={person.name}
            detail={describeCurrentAnswer(person)}
            leading={<PersonAvatar name={person.name} />}
            isSelected={checkedIds.includes(person.id)}
            onPress={() => setCheckedIds(toggleItem(checkedIds, person.id))}
          />
        ))}
      </ListGroup>
      {shortage !== null && (
        <Banner
          tone="warning"
          message={t('answer.everyone.tooFewPlaces', { count: shortage })}
        />
      )}
      <Button
        label={t('answer.everyone.apply', { count: targets.length })}
        isDisabled={targets.length === 0 || shortage !== null}
        onPress={applyAnswer}
      />
    </Stack>
  );
}

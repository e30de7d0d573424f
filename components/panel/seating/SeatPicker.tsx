import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ErrorBanner } from '@/components/forms/ErrorBanner';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { listGoingPersons } from '@/domain/panel/attendees';
import { getOptionResponses } from '@/domain/panel/responses';
import { countPlacesNeeded } from '@/domain/panel/seating';
import { isAnswered } from '@/domain/party/progress';
import { countPlacesLeft } from '@/domain/places/capacity';
import { useAction } from '@/hooks/useAction';
import { useTheme } from '@/hooks/useTheme';
import { callFunction } from '@/lib/firebase/callFunction';
import type { Party } from '@/schemas/party';
import type { Question } from '@/schemas/question';

type SeatPickerProps = {
  eventId: string;
  question: Question;
  party: Party;
  parties: Party[];
  onDone: () => void;
};

/** Gives one option of `question` to everybody in the party who is going. */
export function SeatPicker({
  eventId,
  question,
  party,
  parties,
  onDone,
}: SeatPickerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [requestedOptionIds, setRequestedOptionIds] = useState<string[]>([]);
  const persons = listGoingPersons(party);
  const { run, isPending, errorMessage } = useAction(
    async (optionIds: string[]) => {
      setRequestedOptionIds(optionIds);
      await callFunction('submitAnswer', {
        eventId,
        partyId: party.id,
        command: {
          type: 'setAnswer',
          personIds: persons.map(({ id }) => id),
          questionId: question.id,
          optionIds,
        },
        stamp: null,
      });
      onDone();
    },
  );

  function renderAvailability(optionId: string, freeCount: number) {
    if (isPending && requestedOptionIds.includes(optionId))
      return (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.primary}
        />
      );
    if (freeCount === 0)
      return <Badge icon="slash" tone="danger" label={t('answer.full')} />;
    return Number.isFinite(freeCount)
      ? t('answer.placesLeft', { count: freeCount })
      : null;
  }

  return (
    <>
      <Text tone="secondary">
        {t('panel.seating.wholeParty', { count: persons.length })}
      </Text>
      <ErrorBanner message={errorMessage} />
      <ListGroup role="radiogroup" aria-label={question.prompt}>
        {question.options.map((option) => {
          const freeCount = countPlacesLeft(
            option,
            getOptionResponses(parties, option.id).holders.length,
          );
          const neededCount = countPlacesNeeded(party, question, option);
          return (
            <ChoiceRow
              key={option.id}
              kind="radio"
              label={option.label}
              trailing={renderAvailability(option.id, freeCount)}
              isSelected={neededCount === 0}
              isDisabled={neededCount > freeCount}
              onPress={() => void run([option.id])}
            />
          );
        })}
      </ListGroup>
      {persons.some((person) => isAnswered(person, question)) && (
        <Button
          variant="ghost"
          label={t('panel.seating.unassign')}
          isLoading={isPending && requestedOptionIds.length === 0}
          onPress={() => void run([])}
        />
      )}
    </>
  );
}

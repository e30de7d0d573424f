import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeEventPlaces } from '@/components/answer/describeTerms';
import { AddCompanionSheet } from '@/components/party/AddCompanionSheet';
import { PersonRow } from '@/components/party/PersonRow';
import { PersonSheet } from '@/components/party/PersonSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { getCompanionLimit } from '@/domain/party/attendance';
import { getAttendanceState } from '@/domain/party/questionState';
import type { PartyEditor } from '@/hooks/usePartyCommands';
import { usePlaces } from '@/hooks/usePlaces';
import { useRootNavigation } from '@/hooks/useRootNavigation';

type PartyPeopleListProps = { editor: PartyEditor };

export function PartyPeopleList({ editor }: PartyPeopleListProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { party, context, isOwnParty } = editor;
  const { event } = context;
  const places = usePlaces(event.id, event.attendance.capacity !== null);
  const [openSheet, setOpenSheet] = useState<'add' | 'person' | null>(null);
  // A removed companion stays in the sheet while it closes.
  const [openedPerson, setOpenedPerson] = useState(party.persons[0]);
  const closeSheet = () => setOpenSheet(null);

  const { going, restriction } = getAttendanceState(party.persons[0], {
    ...editor,
    places,
  });
  const companionLimit = getCompanionLimit(party, context);
  const isAtLimit = party.persons.length - 1 >= companionLimit;

  function openAnswers(personId: string) {
    navigation.navigate('Answer', {
      eventId: event.id,
      personId,
      ...(!isOwnParty && { partyId: party.id }),
    });
  }

  return (
    <Stack gap="sm" testID="party-people">
      <ListGroup>
        {party.persons.map((person) => (
          <PersonRow
            key={person.id}
            editor={editor}
            person={person}
            places={places}
            onPress={() => openAnswers(person.id)}
            onOpenOptions={() => {
              setOpenedPerson(person);
              setOpenSheet('person');
            }}
          />
        ))}
        {restriction === null && !isAtLimit && (
          <ListRow
            icon="user-plus"
            title={t('event.party.addCompanion')}
            subtitle={describeEventPlaces(going.freeCount, t) ?? undefined}
            hasChevron={false}
            onPress={() => setOpenSheet('add')}
          />
        )}
      </ListGroup>
      {restriction === null && isAtLimit && (
        <Text variant="caption" tone="secondary">
          {t('refusals.companionLimit', { count: companionLimit })}
        </Text>
      )}
      {restriction === 'deadlinePassed' && (
        <Text variant="caption" tone="secondary">
          {t('event.party.repliesClosed')}
        </Text>
      )}
      <AddCompanionSheet
        editor={editor}
        isEventFull={going.freeCount === 0}
        isOpen={openSheet === 'add'}
        onClose={closeSheet}
      />
      <PersonSheet
        editor={editor}
        person={
          party.persons.find(({ id }) => id === openedPerson.id) ?? openedPerson
        }
        places={places}
        isOpen={openSheet === 'person'}
        onClose={closeSheet}
      />
    </Stack>
  );
}

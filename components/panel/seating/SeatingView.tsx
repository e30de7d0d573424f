import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedList, type RowGroup } from '@/components/panel/GroupedList';
import { NoMatchState } from '@/components/panel/NoMatchState';
import { OptionFill } from '@/components/panel/OptionFill';
import { describeCompanions, PartyRow } from '@/components/panel/PartyRow';
import { SeatPicker } from '@/components/panel/seating/SeatPicker';
import { AppScreen } from '@/components/shell/AppScreen';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import {
  groupByParty,
  listGoingPersons,
  searchParties,
  type Attendee,
  type PartySubset,
} from '@/domain/panel/attendees';
import {
  getOptionResponses,
  listGoingAttendees,
  listUnansweredAttendees,
} from '@/domain/panel/responses';
import { getPartyName } from '@/domain/party/persons';
import type { Party } from '@/schemas/party';
import type { Question } from '@/schemas/question';

type SeatingViewProps = {
  eventId: string;
  question: Question;
  parties: Party[];
};

type SeatingRowProps = {
  party: Party;
  subtitle: string;
  personCount: number;
  onOpen: (partyId: string) => void;
};

const SeatingRow = memo(function SeatingRow({
  party,
  subtitle,
  personCount,
  onOpen,
}: SeatingRowProps) {
  const { t } = useTranslation();
  return (
    <PartyRow
      party={party}
      subtitle={subtitle}
      trailing={<Badge label={t('panel.people', { count: personCount })} />}
      onPress={() => onOpen(party.id)}
    />
  );
});

export function SeatingView({ eventId, question, parties }: SeatingViewProps) {
  const { t } = useTranslation();
  const unassigned = listUnansweredAttendees(parties, question);
  const [filter, setFilter] = useState<'unassigned' | 'assigned'>(
    unassigned.length > 0 ? 'unassigned' : 'assigned',
  );
  const [query, setQuery] = useState('');
  const [openPartyId, setOpenPartyId] = useState<string | null>(null);
  const closeSheet = () => setOpenPartyId(null);
  const openParty = parties.find(
    (party) => party.id === openPartyId && listGoingPersons(party).length > 0,
  );

  const matchingParties = new Set(searchParties(parties, query));
  const listRows = (attendees: Attendee[]) =>
    groupByParty(attendees.filter(({ party }) => matchingParties.has(party)));
  const groups: RowGroup<PartySubset>[] =
    filter === 'unassigned'
      ? [{ id: question.id, rows: listRows(unassigned) }]
      : question.options.map((option) => ({
          id: option.id,
          header: (
            <OptionFill option={option} parties={parties} isGroupHeader />
          ),
          rows: listRows(getOptionResponses(parties, option.id).holders),
        }));

  return (
    <AppScreen
      testID="seating-screen"
      title={t('panel.tools.seating')}
      subtitle={question.prompt}
      isScrollable={false}
    >
      <SegmentedControl
        label={t('panel.filter')}
        value={filter}
        onChange={setFilter}
        options={[
          {
            value: 'unassigned',
            label: `${t('panel.seating.unassigned')} · ${unassigned.length}`,
          },
          {
            value: 'assigned',
            label: `${t('panel.seating.assigned')} · ${listGoingAttendees(parties).length - unassigned.length}`,
          },
        ]}
      />
      <SearchField
        label={t('panel.search')}
        value={query}
        onChangeText={setQuery}
      />
      <GroupedList
        groups={groups.filter(({ rows }) => query === '' || rows.length > 0)}
        scrollResetKey={`${filter}/${query}`}
        renderRow={({ party, hasGuest, companionNames }) => (
          <SeatingRow
            party={party}
            subtitle={
              hasGuest
                ? describeCompanions(companionNames, t)
                : t('panel.seating.companionsOnly', {
                    names: companionNames.join(', '),
                  })
            }
            personCount={companionNames.length + (hasGuest ? 1 : 0)}
            onOpen={setOpenPartyId}
          />
        )}
        empty={
          query ? (
            <NoMatchState />
          ) : (
            <EmptyState
              icon="check-circle"
              tone="success"
              title={t('panel.seating.doneTitle')}
              message={t('panel.seating.doneMessage')}
            />
          )
        }
      />
      <Sheet
        isOpen={openParty !== undefined}
        onClose={closeSheet}
        title={openParty ? getPartyName(openParty) : question.prompt}
      >
        {openParty && (
          <SeatPicker
            eventId={eventId}
            question={question}
            party={openParty}
            parties={parties}
            onDone={closeSheet}
          />
        )}
      </Sheet>
    </AppScreen>
  );
}

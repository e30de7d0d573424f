import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoMatchState } from '@/components/panel/NoMatchState';
import { PartyRow } from '@/components/panel/PartyRow';
import { Badge } from '@/components/ui/Badge';
import { ListGroup } from '@/components/ui/ListGroup';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { listActiveParties, searchParties } from '@/domain/panel/attendees';
import { getPartyName } from '@/domain/party/persons';
import type { Party } from '@/schemas/party';

type MergeCandidateListProps = {
  party: Party;
  parties: Party[];
  likelyDuplicates: Party[];
  onSelect: (partyId: string) => void;
};

const MAX_ROW_COUNT = 5;

export function MergeCandidateList({
  party,
  parties,
  likelyDuplicates,
  onSelect,
}: MergeCandidateListProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const candidates = [
    ...new Set([...likelyDuplicates, ...listActiveParties(parties)]),
  ].filter(({ id }) => id !== party.id);
  const matches = searchParties(candidates, query);

  return (
    <>
      <Text tone="secondary">
        {t('panel.merge.pickMessage', { name: getPartyName(party) })}
      </Text>
      <SearchField
        label={t('panel.search')}
        value={query}
        onChangeText={setQuery}
      />
      {matches.length === 0 ? (
        <NoMatchState />
      ) : (
        <ListGroup>
          {matches.slice(0, MAX_ROW_COUNT).map((candidate) => (
            <PartyRow
              key={candidate.id}
              party={candidate}
              trailing={
                likelyDuplicates.includes(candidate) && (
                  <Badge
                    icon="git-merge"
                    tone="info"
                    label={t('panel.merge.likely')}
                  />
                )
              }
              onPress={() => onSelect(candidate.id)}
            />
          ))}
        </ListGroup>
      )}
      {matches.length > MAX_ROW_COUNT && (
        <Text variant="caption" tone="secondary" align="center">
          {t('panel.merge.searchForMore', {
            count: matches.length - MAX_ROW_COUNT,
          })}
        </Text>
      )}
    </>
  );
}

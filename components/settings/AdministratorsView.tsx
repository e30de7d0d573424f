import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ErrorBanner } from '@/components/forms/ErrorBanner';
import { PartyAvatar } from '@/components/people/PartyAvatar';
import { AdministratorList } from '@/components/settings/AdministratorList';
import { useRoleChange } from '@/components/settings/useRoleChange';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import {
  listPromotionCandidates,
  type PromotionCandidate,
} from '@/domain/members/promotionCandidates';
import { createSearchMatcher } from '@/domain/text/search';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { Member } from '@/schemas/member';
import type { Party } from '@/schemas/party';

type AdministratorsViewProps = {
  member: Member;
  administrators: Member[];
  parties: Party[];
};

export function AdministratorsView({
  member,
  administrators,
  parties,
}: AdministratorsViewProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [query, setQuery] = useState('');
  const { promoteGuest, demoteAdministrator, pendingPartyId, errorMessage } =
    useRoleChange(member);
  const candidates = useMemo(
    () => listPromotionCandidates(parties, administrators),
    [parties, administrators],
  );
  const isSearching = query !== '' && candidates.length > 0;
  const matchesQuery = createSearchMatcher(query);

  async function promoteCandidate({ party, name }: PromotionCandidate) {
    if (await promoteGuest(party.id, name)) setQuery('');
  }

  function renderCandidate({ item }: { item: PromotionCandidate }) {
    const { party, name } = item;
    return (
      <ListRow
        isFlush
        title={name}
        leading={<PartyAvatar party={party} />}
        action={
          <Button
            variant="ghost"
            icon="shield"
            isSmall
            label={t('settings.administrators.promote')}
            aria-label={t('settings.administrators.promoteLabel', { name })}
            isLoading={pendingPartyId === party.id}
            isDisabled={pendingPartyId !== null}
            onPress={() => void promoteCandidate(item)}
          />
        }
      />
    );
  }

  const header = (
    <Stack gap="xl" style={styles.header}>
      {/* Hidden during a search, so that the results fit above the keyboard. */}
      {!isSearching && (
        <>
          <Text tone="secondary">
            {t('settings.administrators.explanation')}
          </Text>
          <AdministratorList
            administrators={administrators}
            ownPartyId={member.partyId}
            isBusy={pendingPartyId !== null}
            onDemote={(partyId, name) =>
              void demoteAdministrator(partyId, name)
            }
          />
        </>
      )}
      {candidates.length > 0 && (
        <Section title={t('settings.administrators.addTitle')}>
          <SearchField
            label={t('settings.administrators.search')}
            value={query}
            onChangeText={setQuery}
          />
        </Section>
      )}
    </Stack>
  );

  const emptyState =
    candidates.length > 0 ? (
      <EmptyState
        icon="search"
        title={t('panel.noMatchTitle')}
        message={t('settings.administrators.noMatchMessage')}
      />
    ) : (
      <EmptyState
        icon="users"
        title={t('settings.administrators.emptyTitle')}
        message={t('settings.administrators.emptyMessage')}
        action={{
          label: t('home.tiles.invite'),
          icon: 'user-plus',
          onPress: () =>
            navigation.navigate('Share', { eventId: member.eventId }),
        }}
      />
    );

  return (
    <>
      <ErrorBanner message={errorMessage} />
      <FlashList
        data={candidates.filter(({ searchText }) => matchesQuery(searchText))}
        keyExtractor={({ party }) => party.id}
        renderItem={renderCandidate}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  // The side padding leaves room for the search field's focus ring.
  content: { paddingHorizontal: spacing.xxs, paddingBottom: spacing.xl },
});

import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyIllustration } from '@/components/brand/EmptyIllustration';
import { EventCover } from '@/components/brand/EventCover';
import { GuestListRow } from '@/components/people/GuestListRow';
import { AppScreen } from '@/components/shell/AppScreen';
import { EventGate } from '@/components/shell/EventGate';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { GOING_OPTION_ID } from '@/constants/attendance';
import { spacing } from '@/constants/theme';
import { isAdministrator } from '@/domain/members/roles';
import { useGuestPages } from '@/hooks/useGuestPages';
import type { MemberEvent } from '@/hooks/useMemberships';
import { usePlaces } from '@/hooks/usePlaces';
import type { RouteProps } from '@/types/routes';

type ListFooterProps = {
  pages: ReturnType<typeof useGuestPages>;
  goingCount: number;
};

function ListFooter({ pages, goingCount }: ListFooterProps) {
  const { t } = useTranslation();
  const { members, hasMore, isPending, errorMessage } = pages;
  const loadNextPage = () => void pages.loadNextPage();

  if (errorMessage)
    return <ErrorState message={errorMessage} onRetry={loadNextPage} />;
  if (hasMore && members.length === 0) return <LoadingState />;
  if (hasMore)
    return (
      <Button
        label={t('profile.guestList.showMore')}
        variant="tinted"
        isLoading={isPending}
        onPress={loadNextPage}
      />
    );

  // Parties that an administrator added have no member document, so guests can only count them.
  const listedCount = members.reduce(
    (total, member) => total + 1 + member.goingCompanionCount,
    0,
  );
  if (goingCount > listedCount) {
    return (
      <Text variant="caption" tone="secondary" align="center">
        {t('profile.guestList.unlistedCount', {
          count: goingCount - listedCount,
        })}
      </Text>
    );
  }
  if (members.length > 0) return null;
  return (
    <EmptyState
      illustration={<EmptyIllustration subject="guests" />}
      title={t('profile.guestList.emptyTitle')}
      message={t('profile.guestList.emptyMessage')}
    />
  );
}

function GuestList({ event, member }: MemberEvent) {
  const { t } = useTranslation();
  const pages = useGuestPages(event.id);
  const places = usePlaces(event.id, true);
  const goingCount = places?.takenCounts[GOING_OPTION_ID] ?? 0;

  return (
    <FlatList
      data={pages.members}
      keyExtractor={({ partyId }) => partyId}
      renderItem={({ item }) => (
        <GuestListRow member={item} isSelf={item.partyId === member.partyId} />
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <Stack style={styles.header}>
          <EventCover
            templateKey={event.templateKey}
            emoji={event.emoji}
            height={130}
          >
            {places && (
              <Text variant="title" tone="onCover" headingLevel={2}>
                {t('profile.guestList.goingCount', { count: goingCount })}
              </Text>
            )}
          </EventCover>
          {event.isGuestListHidden && (
            <Banner
              icon="eye-off"
              message={t('profile.guestList.hiddenForGuests')}
            />
          )}
        </Stack>
      }
      ListFooterComponent={<ListFooter pages={pages} goingCount={goingCount} />}
      ListFooterComponentStyle={styles.footer}
      showsVerticalScrollIndicator={false}
    />
  );
}

export function GuestListScreen({
  route,
  navigation,
}: RouteProps<'GuestList'>) {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const title = t('profile.guestList.title');

  return (
    <EventGate eventId={eventId} title={title}>
      {({ event, member }) => {
        const isHidden = event.isGuestListHidden && !isAdministrator(member);
        return (
          <AppScreen
            title={title}
            subtitle={event.title}
            isScrollable={isHidden}
          >
            {isHidden ? (
              <EmptyState
                icon="eye-off"
                title={t('profile.guestList.hiddenTitle')}
                message={t('profile.guestList.hiddenMessage')}
                secondaryAction={{
                  label: t('profile.guestList.changeName'),
                  onPress: () => navigation.navigate('EventName', { eventId }),
                }}
              />
            ) : (
              // The key fetches the pages again after the user changes their own name.
              <GuestList key={member.shownName} event={event} member={member} />
            )}
          </AppScreen>
        );
      }}
    </EventGate>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  footer: { paddingVertical: spacing.lg },
});

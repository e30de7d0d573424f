import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { EmptyIllustration } from '@/components/brand/EmptyIllustration';
import { NoticeCard } from '@/components/notices/NoticeCard';
import { AppScreen } from '@/components/shell/AppScreen';
import { PendingState } from '@/components/shell/PendingState';
import { EmptyState } from '@/components/ui/EmptyState';
import { useTabBarInset } from '@/components/ui/useTabBarInset';
import { spacing } from '@/constants/theme';
import { useNoticeFeed } from '@/hooks/useNoticeFeed';
import type { MainTabParams } from '@/types/routes';

export function NoticesScreen({
  navigation,
}: BottomTabScreenProps<MainTabParams, 'Notices'>) {
  const { t } = useTranslation();
  const paddingBottom = useTabBarInset() + spacing.xl;
  const { status, data: entries = [] } = useNoticeFeed();
  const hasEntries = entries.length > 0;

  return (
    <AppScreen
      isRoot
      hasTabBar
      title={t('notices.title')}
      isScrollable={!hasEntries}
    >
      {status !== 'ready' && <PendingState status={status} />}
      {status === 'ready' && !hasEntries && (
        <EmptyState
          illustration={<EmptyIllustration subject="notices" />}
          title={t('notices.emptyTitle')}
          message={t('notices.emptyMessage')}
          secondaryAction={{
            label: t('notices.emptyAction'),
            onPress: () => navigation.navigate('Home'),
          }}
        />
      )}
      {hasEntries && (
        <FlatList
          data={entries}
          keyExtractor={({ notice }) => `${notice.eventId}/${notice.id}`}
          renderItem={({ item }) => <NoticeCard {...item} />}
          contentContainerStyle={{ gap: spacing.md, paddingBottom }}
          showsVerticalScrollIndicator={false}
        />
      )}
    </AppScreen>
  );
}

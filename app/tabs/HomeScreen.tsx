import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyIllustration } from '@/components/brand/EmptyIllustration';
import { CreateJoinSheet } from '@/components/home/CreateJoinSheet';
import { HomeEvents } from '@/components/home/HomeEvents';
import { HomeHeader } from '@/components/home/HomeHeader';
import { OutboxAlerts } from '@/components/offline/OutboxAlerts';
import { AppScreen } from '@/components/shell/AppScreen';
import { PendingState } from '@/components/shell/PendingState';
import { EmptyState } from '@/components/ui/EmptyState';
import { Fab } from '@/components/ui/Fab';
import { Stack } from '@/components/ui/Stack';
import { useMemberEvents } from '@/hooks/useMemberships';
import { useRootNavigation } from '@/hooks/useRootNavigation';

function HomeContent() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const memberEvents = useMemberEvents();

  if (memberEvents.status !== 'ready')
    return <PendingState status={memberEvents.status} />;
  if (memberEvents.data.length > 0)
    return <HomeEvents memberEvents={memberEvents.data} />;
  return (
    <Stack justify="center" style={styles.empty}>
      <EmptyState
        illustration={<EmptyIllustration subject="events" />}
        title={t('home.emptyTitle')}
        message={t('home.emptyMessage')}
        action={{
          label: t('home.createFirst'),
          icon: 'plus',
          onPress: () => navigation.navigate('CreateEvent'),
        }}
        secondaryAction={{
          label: t('home.joinWithCode'),
          icon: 'hash',
          onPress: () => navigation.navigate('Join'),
        }}
      />
    </Stack>
  );
}

export function HomeScreen() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <AppScreen
        isRoot
        hasTabBar
        testID="home-screen"
        fab={
          <Fab
            label={t('home.createOrJoin')}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      >
        <HomeHeader />
        <OutboxAlerts />
        <HomeContent />
      </AppScreen>
      <CreateJoinSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
});

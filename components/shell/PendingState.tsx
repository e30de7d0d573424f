import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useUserData } from '@/hooks/useUserData';

type PendingStateProps = { status: 'loading' | 'error' | 'denied' };

/** What a screen shows in place of live data that is not `ready`. */
export function PendingState({ status }: PendingStateProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const userData = useUserData();
  const isOffline = useIsOffline();

  if (status === 'error')
    return <ErrorState onRetry={userData?.retryFailedResources} />;
  if (status === 'denied') {
    return (
      <EmptyState
        icon="lock"
        title={t('shell.deniedTitle')}
        message={t('shell.deniedMessage')}
        action={{
          label: t('shell.goHome'),
          icon: 'home',
          onPress: () => navigation.popTo('Start'),
        }}
      />
    );
  }
  if (isOffline)
    return (
      <EmptyState
        icon="wifi-off"
        title={t('shell.notCachedTitle')}
        message={t('shell.notCachedMessage')}
      />
    );
  return <LoadingState />;
}

import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useSession } from '@/hooks/useSession';

/** Renders nothing unless the user is anonymous. */
export function LinkAccountBanner() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { user } = useSession();
  if (!user?.isAnonymous) return null;

  return (
    <Banner
      tone="warning"
      icon="smartphone"
      title={t('auth.linkBanner.title')}
      message={t('auth.linkBanner.message')}
      action={{
        label: t('auth.linkBanner.action'),
        onPress: () => navigation.navigate('Account', { mode: 'link' }),
      }}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { LinkAccountBanner } from '@/components/account/LinkAccountBanner';
import { Banner } from '@/components/ui/Banner';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useSession } from '@/hooks/useSession';

/** Warns an organizer who is anonymous, or who will be once they publish. */
export function AccountWarning() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { user, isLoading } = useSession();
  if (user || isLoading) return <LinkAccountBanner />;

  return (
    <Banner
      tone="warning"
      icon="smartphone"
      title={t('wizard.signedOut.title')}
      message={t('auth.linkBanner.message')}
      action={{
        label: t('auth.linkBanner.action'),
        onPress: () => navigation.navigate('Account', { mode: 'signUp' }),
      }}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { AppScreen } from '@/components/shell/AppScreen';
import { LoadingState } from '@/components/ui/LoadingState';

export function InvitationLoading() {
  const { t } = useTranslation();

  return (
    <AppScreen title={t('invitation.title')}>
      <LoadingState hasHero rowCount={2} />
    </AppScreen>
  );
}

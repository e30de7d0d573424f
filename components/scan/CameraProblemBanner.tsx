import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';

type CameraProblemBannerProps = {
  problem: 'denied' | 'blocked' | 'unavailable';
  onRetry: () => void;
};

export function CameraProblemBanner({
  problem,
  onRetry,
}: CameraProblemBannerProps) {
  const { t } = useTranslation();

  return (
    <Banner
      tone="warning"
      icon="camera-off"
      title={t('join.scan.deniedTitle')}
      message={t(`join.scan.${problem}Message`)}
      action={
        problem === 'blocked'
          ? { label: t('join.scan.openSettings'), onPress: openSettings }
          : { label: t('join.scan.retry'), onPress: onRetry }
      }
    />
  );
}

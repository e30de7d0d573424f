import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/showToast';
import { openLink } from '@/lib/sharing';

/** Returns a function that opens a URL outside the app. A toast reports a failure. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  return (url) => {
    openLink(url).catch(() => showToast(t('venue.openFailed'), 'danger'));
  };
}

import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/showToast';
import { shareText } from '@/lib/sharing';

/** Returns a function that shares text and never throws. A toast reports a copy or a failure. */
export function useShareText(): (text: string) => Promise<void> {
  const { t } = useTranslation();

  return async (text) => {
    try {
      if ((await shareText(text)) === 'copied')
        showToast(t('share.textCopied'));
    } catch {
      showToast(t('share.textFailed'), 'danger');
    }
  };
}

import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/showToast';

/** Returns a function that copies text and reports the outcome in a toast. */
export function useCopyText() {
  const { t } = useTranslation();

  return async function copyText(
    text: string,
    successMessage: string = t('common.copied'),
  ) {
    const isCopied = await setStringAsync(text).catch(() => false);
    if (isCopied) showToast(successMessage);
    else showToast(t('common.copyFailed'), 'danger');
  };
}

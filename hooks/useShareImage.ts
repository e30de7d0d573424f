import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { showToast } from '@/components/ui/showToast';
import { shareFile } from '@/lib/sharing';

const PNG_EXTENSION = '.png';

/** Shares the view that holds `viewRef` as a PNG. That view needs `collapsable={false}` on Android. */
export function useShareImage() {
  const { t } = useTranslation();
  const viewRef = useRef<View>(null);
  const [isPending, setIsPending] = useState(false);

  /** Never throws. `fileName` may omit the extension. */
  async function shareImage(fileName: string): Promise<void> {
    setIsPending(true);
    try {
      await shareFile({
        fileName: fileName.endsWith(PNG_EXTENSION)
          ? fileName
          : fileName + PNG_EXTENSION,
        mimeType: 'image/png',
        content: await captureRef(viewRef, { format: 'png', result: 'base64' }),
        encoding: 'base64',
      });
    } catch {
      showToast(t('share.imageFailed'), 'danger');
    } finally {
      setIsPending(false);
    }
  }

  return { viewRef, shareImage, isPending };
}

import type { TFunction } from 'i18next';
import { confirm } from '@/components/ui/confirm';

/** Resolves to whether the user agrees to lose unsaved input. */
export function confirmDiscard(
  t: TFunction,
  {
    title = t('common.discardTitle'),
    message,
  }: { title?: string; message?: string } = {},
): Promise<boolean> {
  return confirm({
    title,
    message,
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
    isDestructive: true,
  });
}

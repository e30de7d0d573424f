import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/ui/confirm';
import { showToast } from '@/components/ui/showToast';
import type { EventSize } from '@/domain/event/eventSize';
import { useAction } from '@/hooks/useAction';
import { useEventFormat } from '@/hooks/useEventFormat';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { callFunction } from '@/lib/firebase/callFunction';
import type { EventRecord } from '@/schemas/event';

export function useDeleteEvent(
  event: EventRecord,
  { personCount, paidCents }: EventSize,
) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { formatCents } = useEventFormat(event);
  const { run, isPending, errorMessage } = useAction(async () => {
    await callFunction('deleteEvent', { eventId: event.id });
    navigation.popTo('Start');
    showToast(t('settings.delete.deleted'));
  });

  async function confirmDeletion() {
    const sentences = [
      t('settings.delete.people', { count: personCount }),
      paidCents > 0 &&
        t('settings.delete.paid', { amount: formatCents(paidCents) }),
      event.menuPdfKey !== null && t('settings.delete.pdf'),
      t('settings.delete.warning'),
      event.status === 'active' && t('settings.delete.cancelFirst'),
    ];
    const isConfirmed = await confirm({
      title: t('settings.delete.confirmTitle', { title: event.title }),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('settings.delete.confirm'),
      cancelLabel: t('settings.delete.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await run();
  }

  return { confirmDeletion, isPending, errorMessage };
}

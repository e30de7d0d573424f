import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/ui/confirm';
import {
  listRevealingEventIds,
  type NameSettings,
} from '@/domain/names/nameSettings';
import { useMemberEvents } from '@/hooks/useMemberships';

/** Returns a function that resolves to whether `next` may be saved, asking first if it reveals the full name. */
export function useRevealConfirmation() {
  const { t } = useTranslation();
  const memberEvents = useMemberEvents().data ?? [];

  return async function confirmReveal(
    previous: NameSettings,
    next: NameSettings,
  ): Promise<boolean> {
    const eventIds = listRevealingEventIds(previous, next);
    if (eventIds.length === 0) return true;
    const titles = memberEvents
      .filter(({ event }) => eventIds.includes(event.id))
      .map(({ event }) => event.title);
    // A title is missing while its event loads, and after leaving, when administrators still see the name.
    const untitledEventCount = eventIds.length - titles.length;
    if (untitledEventCount > 0)
      titles.push(
        t('profile.reveal.otherEvents', { count: untitledEventCount }),
      );

    return confirm({
      title: t('profile.reveal.title'),
      message: [
        t('profile.reveal.message', { fullName: next.names.fullName }),
        ...titles,
      ].join('\n• '),
      confirmLabel: t('profile.reveal.confirm'),
      cancelLabel: t('profile.reveal.cancel'),
    });
  };
}

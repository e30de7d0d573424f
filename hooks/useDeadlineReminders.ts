import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { isAdministrator } from '@/domain/members/roles';
import { planDeadlineReminders } from '@/domain/notices/deadlineReminders';
import { isPendingItem } from '@/domain/party/outboxItems';
import { buildPartyView } from '@/domain/party/partyView';
import { useLanguage } from '@/hooks/useLanguage';
import { useLiveList } from '@/hooks/useLive';
import { useMemberEvents } from '@/hooks/useMemberships';
import { useOutboxItems } from '@/hooks/useOutboxItems';
import { getDeviceTimeZone } from '@/lib/deviceTimeZone';
import { liveSources } from '@/lib/live/sources';
import { replaceScheduledReminders } from '@/lib/notifications/systemNotifications';

/** Synchronizes the device's reminders with the missing answers and owed payments. Reads no party unless `isEnabled`. */
export function useDeadlineReminders(isEnabled: boolean): void {
  const { t } = useTranslation();
  const language = useLanguage();
  const memberEvents = useMemberEvents().data;
  const pendingItems = useOutboxItems(
    (item) => isEnabled && isPendingItem(item),
  );
  const partyStates = useLiveList(
    isEnabled && memberEvents
      ? memberEvents.map(({ member }) => liveSources.ownParty(member))
      : [],
  );

  useEffect(() => {
    if (!isEnabled || !memberEvents) return;
    const now = Date.now();
    const eventParties = memberEvents.flatMap(({ event, member }, index) => {
      const confirmedParty = partyStates[index]?.data;
      if (!confirmedParty) return [];
      const context = { event, isAdministrator: isAdministrator(member), now };
      // Pending commands count as done.
      const { party } = buildPartyView(confirmedParty, pendingItems, context);
      return { event, party };
    });
    void replaceScheduledReminders(
      planDeadlineReminders(eventParties, {
        now,
        viewerTimeZone: getDeviceTimeZone(),
        language,
        t,
      }),
    );
  }, [isEnabled, memberEvents, partyStates, pendingItems, language, t]);
}

import { formatTimeAgo } from '@/domain/dates';
import { describeNotice, type NoticeText } from '@/domain/describeNotice';
import { liveSources } from '@/lib/live/sources';
import type { Notice } from '@/schemas/notice';
import { useEventFormat } from './useEventFormat';
import { useLive } from './useLive';
import type { MemberEvent } from './useMemberships';

export type NoticeEntry = MemberEvent & { notice: Notice };

/** Words a Notice for its reader, with the current name of any companion that it is about. */
export function useNoticeText({
  notice,
  event,
  member,
}: NoticeEntry): NoticeText & { timeAgo: string } {
  const { dateOptions } = useEventFormat(event);
  const personId = notice.kind === 'placeGranted' ? notice.personId : null;
  const party = useLive(personId ? liveSources.ownParty(member) : null).data;
  const companion = party?.persons.find(
    ({ id, isSelf }) => id === personId && !isSelf,
  );

  return {
    ...describeNotice(notice, {
      ...dateOptions,
      currency: event.currency,
      companionName: companion?.name,
    }),
    timeAgo: formatTimeAgo(notice.sentAt, {
      ...dateOptions,
      timeZone: dateOptions.viewerTimeZone,
    }),
  };
}

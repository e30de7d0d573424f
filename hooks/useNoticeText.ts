import { formatTimeAgo } from '@/domain/dates';
import {
  describeNotice,
  type NoticeText,
} from '@/domain/notices/describeNotice';
import { useEventFormat } from '@/hooks/useEventFormat';
import { useLive } from '@/hooks/useLive';
import type { MemberEvent } from '@/hooks/useMemberships';
import { liveSources } from '@/lib/live/sources';
import type { Notice } from '@/schemas/notice';

export type NoticeEntry = MemberEvent & { notice: Notice };

/** Formats a Notice for its reader, with the current name of any companion that it is about. */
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

import { getReadMark, isNoticeUnread } from '@/domain/notices/readMarks';
import { useLiveList } from '@/hooks/useLive';
import { useReadMarks } from '@/hooks/useReadMarks';
import { liveSources } from '@/lib/live/sources';
import type { Member } from '@/schemas/member';
import type { Notice } from '@/schemas/notice';

/** The unread Notices of the user's `members`, newest first within each event. */
export function useUnreadNotices(members: Member[]): Notice[] {
  const { readMarks } = useReadMarks();
  const states = useLiveList(
    readMarks
      ? members.map((member) =>
          liveSources.noticesAfter(member, getReadMark(readMarks, member)),
        )
      : [],
  );
  if (!readMarks) return [];
  return members.flatMap((member, index) =>
    (states[index]?.data ?? []).filter((notice) =>
      isNoticeUnread(notice, member, readMarks),
    ),
  );
}

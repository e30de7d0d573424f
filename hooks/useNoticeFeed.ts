import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { isNoticeUnread } from '@/domain/notices/readMarks';
import { useLiveList } from '@/hooks/useLive';
import { useMemberEvents } from '@/hooks/useMemberships';
import type { NoticeEntry } from '@/hooks/useNoticeText';
import { useReadMarks } from '@/hooks/useReadMarks';
import type { LiveState } from '@/lib/live/liveResource';
import { liveSources } from '@/lib/live/sources';
import type { ReadMarks } from '@/schemas/notificationRecords';

export type FeedEntry = NoticeEntry & { isUnread: boolean };

/** The read marks as they were when the screen gained focus; `null` without focus. */
function useReadMarksAtFocus(): ReadMarks | null {
  const isFocused = useIsFocused();
  const { readMarks } = useReadMarks();
  const [marksAtFocus, setMarksAtFocus] = useState<ReadMarks | null>(null);
  if (isFocused && readMarks && !marksAtFocus) setMarksAtFocus(readMarks);
  if (!isFocused && marksAtFocus) setMarksAtFocus(null);
  return marksAtFocus;
}

/** The Notices of all the user's events, newest first. Focus marks them read, but `isUnread` lasts until blur. */
export function useNoticeFeed(): LiveState<FeedEntry[]> {
  const memberEvents = useMemberEvents();
  const noticeStates = useLiveList(
    (memberEvents.data ?? []).map(({ member }) => liveSources.notices(member)),
  );
  const { markNoticesRead } = useReadMarks();
  const marksAtFocus = useReadMarksAtFocus();

  useEffect(() => {
    if (marksAtFocus)
      markNoticesRead(noticeStates.flatMap(({ data }) => data ?? []));
  }, [marksAtFocus, markNoticesRead, noticeStates]);

  return useMemo(() => {
    if (memberEvents.status !== 'ready') return memberEvents;
    if (noticeStates.some(({ status }) => status === 'error'))
      return { status: 'error' };
    const entries = memberEvents.data
      .flatMap(({ event, member }, index) =>
        (noticeStates[index]?.data ?? []).map((notice) => ({
          notice,
          event,
          member,
          isUnread:
            marksAtFocus !== null &&
            isNoticeUnread(notice, member, marksAtFocus),
        })),
      )
      .sort((first, second) => second.notice.sentAt - first.notice.sentAt);
    if (
      entries.length === 0 &&
      noticeStates.some(({ status }) => status === 'loading')
    )
      return { status: 'loading' };
    return { status: 'ready', data: entries };
  }, [memberEvents, noticeStates, marksAtFocus]);
}

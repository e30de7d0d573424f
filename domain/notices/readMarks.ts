import type { Member } from '@/schemas/member';
import type { Notice } from '@/schemas/notice';
import type { ReadMarks } from '@/schemas/notificationRecords';

/** Notices sent before the member joined count as read. */
export function getReadMark(readMarks: ReadMarks, member: Member): number {
  return Math.max(readMarks[member.eventId] ?? 0, member.joinedAt);
}

export function isNoticeUnread(
  notice: Notice,
  member: Member,
  readMarks: ReadMarks,
): boolean {
  return (
    notice.authorId !== member.partyId &&
    notice.sentAt > getReadMark(readMarks, member)
  );
}

/** Returns `readMarks` with every one of `notices` read. A mark never decreases. */
export function advanceReadMarks(
  readMarks: ReadMarks,
  notices: Notice[],
): ReadMarks {
  const nextMarks = { ...readMarks };
  for (const { eventId, sentAt } of notices)
    nextMarks[eventId] = Math.max(nextMarks[eventId] ?? 0, sentAt);
  return nextMarks;
}

import { randomUUID } from 'node:crypto';
import { ADMINISTRATORS_AUDIENCE, MEMBERS_AUDIENCE } from '@/constants/notices';
import { documentPaths } from '@/domain/documentPaths';
import type { Notice, NoticeContent } from '@/schemas/notice';
import type { EventScope } from '@/functions/backend';
import { serverPaths } from '@/functions/store/serverDocuments';

type Envelope = Partial<Pick<Notice, 'id' | 'authorId' | 'audience'>>;

async function schedulePush(
  { unit, eventId }: EventScope,
  { id, audience }: Notice,
): Promise<void> {
  if (audience === MEMBERS_AUDIENCE || audience === ADMINISTRATORS_AUDIENCE) {
    unit.set(serverPaths.job(randomUUID()), {
      kind: 'pushToMembers',
      eventId,
      noticeId: id,
      cursor: '',
    });
    return;
  }
  // All the Notices that one transaction addresses to parties share a job.
  const jobPath = serverPaths.job(unit.id);
  const job = await unit.get(jobPath);
  const noticeIds = job?.kind === 'pushToParties' ? job.noticeIds : [];
  unit.set(jobPath, {
    kind: 'pushToParties',
    eventId,
    noticeIds: [...noticeIds, id],
  });
}

/** Stages a Notice, for all members unless `audience` says otherwise, and its push. */
export async function addNotice(
  scope: EventScope,
  { id = randomUUID(), authorId = null, audience = MEMBERS_AUDIENCE }: Envelope,
  content: NoticeContent,
): Promise<Notice> {
  const notice: Notice = {
    ...content,
    id,
    eventId: scope.eventId,
    authorId,
    audience,
    sentAt: scope.now,
  };
  scope.unit.set(documentPaths.notice(scope.eventId, id), notice);
  if (scope.backend.pushSender) await schedulePush(scope, notice);
  return notice;
}

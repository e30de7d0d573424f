import { documentPaths } from '@/domain/documentPaths';
import { RefusalError } from '@/domain/refusal';
import type { UseCase } from '@/functions/backend';
import { runAsMember } from '@/functions/shared/access';
import { addNotice } from '@/functions/shared/notices';

export const sendUpdate: UseCase<'sendUpdate'> = (
  { eventId, noticeId, body },
  context,
) =>
  runAsMember(context, eventId, 'administrator', async (scope) => {
    const sentNotice = await scope.unit.get(
      documentPaths.notice(eventId, noticeId),
    );
    if (sentNotice) {
      if (sentNotice.kind !== 'update' || sentNotice.body !== body)
        throw new RefusalError('invalidInput');
      return { notice: sentNotice };
    }
    const envelope = { id: noticeId, authorId: scope.member.partyId };
    return {
      notice: await addNotice(scope, envelope, {
        kind: 'update',
        body,
        changes: [],
      }),
    };
  });

import type { UseCase } from '@/functions/backend';
import { runAsMember } from '@/functions/shared/access';
import { patchEvent } from '@/functions/shared/documents';
import { addNotice } from '@/functions/shared/notices';

export const setEventStatus: UseCase<'setEventStatus'> = (
  { eventId, status, message },
  context,
) =>
  runAsMember(context, eventId, 'administrator', async (scope) => {
    if (scope.event.status === status) return { notice: null };
    const isCancelled = status === 'cancelled';
    await patchEvent(scope, {
      status,
      cancelMessage: isCancelled ? message : null,
      updatedAt: scope.now,
    });
    const kind = isCancelled ? 'cancelled' : 'reactivated';
    return {
      notice: await addNotice(
        scope,
        { authorId: scope.member.partyId },
        { kind, body: message },
      ),
    };
  });

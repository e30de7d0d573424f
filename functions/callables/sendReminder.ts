import { randomUUID } from 'node:crypto';
import { canSendReminder } from '@/domain/party/progress';
import { RefusalError } from '@/domain/refusal';
import type { UseCase } from '@/functions/backend';
import { runAsMember } from '@/functions/shared/access';
import { patchEvent } from '@/functions/shared/documents';
import { serverPaths } from '@/functions/store/serverDocuments';

export const sendReminder: UseCase<'sendReminder'> = (
  { eventId, topic },
  context,
) =>
  runAsMember(context, eventId, 'administrator', async (scope) => {
    const { unit, event, member, now } = scope;
    if (event.status === 'cancelled') throw new RefusalError('eventCancelled');
    if (!canSendReminder(event, topic, now))
      throw new RefusalError('reminderTooSoon');
    await patchEvent(scope, {
      remindedAt: { ...event.remindedAt, [topic]: now },
    });
    unit.set(serverPaths.job(randomUUID()), {
      kind: 'remindParties',
      eventId,
      topic,
      authorId: member.partyId,
      requestedAt: now,
      cursor: '',
    });
    return null;
  });

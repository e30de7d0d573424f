import { mergeEventEdit } from '@/domain/event/mergeEventEdit';
import { RefusalError } from '@/domain/refusal';
import type { UseCase } from '@/functions/backend';
import { runAsMember } from '@/functions/shared/access';
import { saveEventContent } from '@/functions/shared/eventEdits';

export const updateEvent: UseCase<'updateEvent'> = (
  { eventId, previous, next },
  context,
) =>
  runAsMember(context, eventId, 'administrator', async (scope) => {
    const { content, conflicts } = mergeEventEdit(scope.event, previous, next);
    if (conflicts.length > 0) throw new RefusalError('editConflict');
    return {
      notice: await saveEventContent(scope, content, scope.member.partyId),
    };
  });

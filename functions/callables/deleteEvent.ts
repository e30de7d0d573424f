import type { UseCase } from '@/functions/backend';
import { runAsMember } from '@/functions/shared/access';
import { beginEventDeletion } from '@/functions/shared/eventEdits';

export const deleteEvent: UseCase<'deleteEvent'> = async (
  { eventId },
  context,
) => {
  await runAsMember(context, eventId, 'organizer', beginEventDeletion);
  return null;
};

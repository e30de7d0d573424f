import type { UseCase } from '@/functions/backend';
import { resolveCode } from '@/functions/shared/codes';
import { loadInvitation } from '@/functions/shared/invitations';

/** Needs no account, so that opening an invitation does not count against the sign-up quota. */
export const lookupEvent: UseCase<'lookupEvent'> = async (
  { code },
  context,
) => {
  const { eventId } = await resolveCode(code, context);
  return loadInvitation(eventId, context);
};

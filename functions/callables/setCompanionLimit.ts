import type { UseCase } from '@/functions/backend';
import { runAsMember } from '@/functions/shared/access';
import { requireActiveParty } from '@/functions/shared/documents';
import { saveParty } from '@/functions/shared/parties';

/** A limit below the party's size keeps its companions and only stops new ones. */
export const setCompanionLimit: UseCase<'setCompanionLimit'> = (
  { eventId, partyId, companionLimit },
  context,
) =>
  runAsMember(context, eventId, 'administrator', async (scope) => {
    await saveParty(scope, {
      ...(await requireActiveParty(scope, partyId)),
      companionLimit,
    });
    return null;
  });

import type { UseCase } from '@/functions/backend';
import { runAsMember } from '@/functions/shared/access';
import { requireParty } from '@/functions/shared/documents';
import { endMembership } from '@/functions/shared/members';
import { eraseParty } from '@/functions/shared/partyRecords';

export const removeParty: UseCase<'removeParty'> = (
  { eventId, partyId },
  context,
) =>
  runAsMember(context, eventId, 'administrator', async (scope) => {
    await endMembership(scope, await requireParty(scope, partyId), 'removed');
    // With no member to keep out and no money on record, nothing needs the document.
    const { hasMember, payments } = await requireParty(scope, partyId);
    if (!hasMember && payments.length === 0) await eraseParty(scope, partyId);
    return null;
  });

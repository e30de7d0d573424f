import type { UseCase } from '@/functions/backend';
import { runAsMember } from '@/functions/shared/access';
import { requireParty } from '@/functions/shared/documents';
import { endMembership } from '@/functions/shared/members';

export const leaveEvent: UseCase<'leaveEvent'> = ({ eventId }, context) =>
  runAsMember(context, eventId, 'member', async (scope) => {
    await endMembership(
      scope,
      await requireParty(scope, scope.member.partyId),
      'left',
    );
    return null;
  });

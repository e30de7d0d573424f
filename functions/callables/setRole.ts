import { RefusalError } from '@/domain/refusal';
import type { UseCase } from '@/functions/backend';
import { runAsMember } from '@/functions/shared/access';
import {
  findPartyMember,
  requireActiveParty,
} from '@/functions/shared/documents';
import { assignRole } from '@/functions/shared/members';
import { addNotice } from '@/functions/shared/notices';

export const setRole: UseCase<'setRole'> = (
  { eventId, partyId, role },
  context,
) =>
  runAsMember(context, eventId, 'administrator', async (scope) => {
    const member = await findPartyMember(
      scope,
      await requireActiveParty(scope, partyId),
    );
    if (!member) throw new RefusalError('partyHasNoMember');
    if (member.role === 'organizer')
      throw new RefusalError('organizerRequired');
    if (member.role === role) return null;
    await assignRole(scope, member.userId, role);
    await addNotice(
      scope,
      { authorId: scope.member.partyId, audience: partyId },
      { kind: 'roleChanged', role },
    );
    return null;
  });

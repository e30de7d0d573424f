import { LIMITS } from '@/constants/limits';
import { RefusalError } from '@/domain/refusal';
import type { Party } from '@/schemas/party';
import type { EventScope, UseCase } from '@/functions/backend';
import { runAsMember } from '@/functions/shared/access';
import {
  findPartyMember,
  requireActiveParty,
} from '@/functions/shared/documents';
import {
  assertTransferable,
  detachMember,
  findTransferRestriction,
} from '@/functions/shared/members';
import { saveParty } from '@/functions/shared/parties';
import { absorbParty } from '@/functions/shared/partyRecords';

/** The duplicate survives instead if only it has a member, or if its member cannot give it up. */
async function mustKeepDuplicate(
  scope: EventScope,
  party: Party,
  duplicate: Party,
): Promise<boolean> {
  if (duplicate.hasMember && !party.hasMember) return true;
  return (
    (await findTransferRestriction(
      scope,
      await findPartyMember(scope, duplicate),
    )) !== null
  );
}

export const mergeParties: UseCase<'mergeParties'> = (
  { eventId, partyId, duplicatePartyId },
  context,
) =>
  runAsMember(context, eventId, 'administrator', async (scope) => {
    if (partyId === duplicatePartyId) throw new RefusalError('invalidInput');
    const party = await requireActiveParty(scope, partyId);
    const duplicate = await requireActiveParty(scope, duplicatePartyId);
    const [target, source] = (await mustKeepDuplicate(scope, party, duplicate))
      ? [duplicate, party]
      : [party, duplicate];

    const sourceMember = await findPartyMember(scope, source);
    await assertTransferable(scope, sourceMember);
    if (sourceMember) await detachMember(scope.unit, sourceMember);

    const mergedParty = await absorbParty(
      scope,
      target,
      source,
      scope.member.partyId,
    );
    if (mergedParty.persons.length - 1 > LIMITS.companionsPerParty) {
      throw new RefusalError('companionLimit', {
        count: LIMITS.companionsPerParty,
      });
    }
    await saveParty(scope, mergedParty);
    return null;
  });

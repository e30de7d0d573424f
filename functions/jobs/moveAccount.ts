import { getEventNameChoice } from '@/domain/names/appearance';
import { documentPaths } from '@/domain/documentPaths';
import { deactivateParty, reactivateParty } from '@/domain/party/attendance';
import type { Backend, EventScope } from '@/functions/backend';
import { requireEvent, requireParty } from '@/functions/shared/documents';
import { assignRole, attachMember } from '@/functions/shared/members';
import { saveParty } from '@/functions/shared/parties';
import { absorbParty } from '@/functions/shared/partyRecords';
import { ensureProfile } from '@/functions/shared/profiles';
import type { Job, JobOf } from '@/functions/store/serverDocuments';
import type { Member } from '@/schemas/member';
import type { Party } from '@/schemas/party';
import { closeAccountStep } from './closeAccount';

/** Returns the party that the account ends up with, unsaved. A merge undoes leaving, but not a removal. */
async function combineParties(
  scope: EventScope,
  source: Member,
  target: Member | null,
): Promise<Party> {
  const sourceParty = await requireParty(scope, source.partyId);
  if (!target) return sourceParty;
  const targetParty = await requireParty(scope, target.partyId);
  const party = await absorbParty(
    scope,
    source.removed ? targetParty : reactivateParty(targetParty),
    sourceParty,
    target.partyId,
  );
  const staysRemoved =
    targetParty.status === 'removed' && source.role === 'guest';
  if (!staysRemoved) return party;
  return deactivateParty(party, 'removed', {
    event: await requireEvent(scope),
    isAdministrator: true,
    now: scope.now,
  });
}

export function moveAccount(
  backend: Backend,
  job: JobOf<'moveAccount'>,
): Promise<Job | null> {
  return closeAccountStep(
    backend,
    job,
    async (scope, source, sourceProfile) => {
      const { unit, eventId, now } = scope;
      const target = await unit.get(
        documentPaths.member(eventId, job.targetUserId),
      );
      const party = await combineParties(scope, source, target);

      if (target && !target.removed) {
        await saveParty(scope, party);
        const isSourceRoleHigher =
          source.role === 'organizer' || target.role === 'guest';
        if (isSourceRoleHigher)
          await assignRole(scope, target.userId, source.role);
        return;
      }
      await attachMember(scope, {
        profile: await ensureProfile(
          unit,
          { userId: job.targetUserId, isAnonymous: false },
          now,
        ),
        party,
        role: source.role,
        // The event keeps the name that it knew, so a merge reveals none of the account's names.
        nameChoice: getEventNameChoice(
          sourceProfile,
          sourceProfile.appearances[eventId],
        ),
      });
    },
  );
}

import { getEventNameChoice } from '@/domain/appearance';
import { documentPaths } from '@/domain/documentPaths';
import { reactivateParty } from '@/domain/party/attendance';
import type { Member } from '@/schemas/member';
import type { Backend, EventScope } from '@/functions/backend';
import { requireParty } from '@/functions/shared/documents';
import { assignRole, attachMember } from '@/functions/shared/members';
import { saveParty } from '@/functions/shared/parties';
import { absorbParty } from '@/functions/shared/partyRecords';
import { ensureProfile, setContactAccess } from '@/functions/shared/profiles';
import type { Job, JobOf } from '@/functions/store/serverDocuments';
import { closeAccountStep } from './closeAccount';

/** For an event that both identities joined. The result is active if either was, with the higher role. */
async function mergeMemberships(
  scope: EventScope,
  target: Member,
  source: Member,
): Promise<void> {
  const storedParty = await requireParty(scope, target.partyId);
  const targetParty = source.removed
    ? storedParty
    : reactivateParty(storedParty);
  const party = await absorbParty(
    scope,
    targetParty,
    await requireParty(scope, source.partyId),
    target.partyId,
  );
  await saveParty(scope, party);
  await setContactAccess(
    scope.unit,
    target.userId,
    scope.eventId,
    party.status === 'active',
  );
  if (source.role === 'organizer' || target.role === 'guest')
    await assignRole(scope, target.userId, source.role);
}

export function moveAccount(
  backend: Backend,
  job: JobOf<'moveAccount'>,
): Promise<Job | null> {
  return closeAccountStep(
    backend,
    job,
    async (scope, member, sourceProfile) => {
      const { unit, eventId, now } = scope;
      const targetMember = await unit.get(
        documentPaths.member(eventId, job.targetUserId),
      );
      if (targetMember) return mergeMemberships(scope, targetMember, member);

      await attachMember(scope, {
        profile: await ensureProfile(
          unit,
          { userId: job.targetUserId, isAnonymous: false },
          now,
        ),
        party: await requireParty(scope, member.partyId),
        role: member.role,
        // The event keeps the name that it knew, so a merge reveals none of the account's names.
        nameChoice: getEventNameChoice(
          sourceProfile,
          sourceProfile.appearances[eventId],
        ),
      });
    },
  );
}

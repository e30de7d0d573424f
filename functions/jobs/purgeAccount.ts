import { ADMINISTRATORS_AUDIENCE } from '@/constants/notices';
import { collectionPaths } from '@/domain/documentPaths';
import { computePaymentTotals } from '@/domain/payments/totals';
import { findNextOrganizer } from '@/domain/members/roles';
import type { Member } from '@/schemas/member';
import type { Backend, EventScope } from '@/functions/backend';
import { requireParty } from '@/functions/shared/documents';
import { beginEventDeletion } from '@/functions/shared/eventEdits';
import { assignRole } from '@/functions/shared/members';
import { addNotice } from '@/functions/shared/notices';
import { eraseParty } from '@/functions/shared/partyRecords';
import type { Job, JobOf } from '@/functions/store/serverDocuments';
import { closeAccountStep } from './closeAccount';

async function eraseMembership(
  scope: EventScope,
  member: Member,
): Promise<void> {
  if (member.role === 'organizer') {
    const successor = findNextOrganizer(
      await scope.unit.findAll(collectionPaths.members(scope.eventId), {
        field: 'role',
        operator: '==',
        value: 'admin',
      }),
    );
    if (!successor) return beginEventDeletion(scope);
    await assignRole(scope, successor.userId, 'organizer');
    await addNotice(
      scope,
      { audience: successor.partyId },
      { kind: 'roleChanged', role: 'organizer' },
    );
  }

  const party = await requireParty(scope, member.partyId);
  const { validatedCents } = computePaymentTotals(party.payments, scope.now);
  await eraseParty(scope, party.id);
  if (party.status === 'active' || validatedCents > 0) {
    await addNotice(
      scope,
      { audience: ADMINISTRATORS_AUDIENCE },
      { kind: 'accountDeleted', amountCents: validatedCents },
    );
  }
}

export function purgeAccount(
  backend: Backend,
  job: JobOf<'purgeAccount'>,
): Promise<Job | null> {
  return closeAccountStep(backend, job, eraseMembership);
}

import { dequal } from 'dequal';
import { computePartyImpact } from '@/domain/event/editImpact';
import { reconcileParty } from '@/domain/party/reconcileParty';
import type { EventRecord } from '@/schemas/event';
import type { Party } from '@/schemas/party';
import type { Backend, EventScope } from '@/functions/backend';
import { addNotice } from '@/functions/shared/notices';
import { saveParty } from '@/functions/shared/parties';
import type { Job, JobOf } from '@/functions/store/serverDocuments';
import { updatePartyPage } from './updatePartyPage';

async function reconcileAndNotify(
  scope: EventScope,
  party: Party,
  event: EventRecord,
): Promise<void> {
  const { reconciledParty, lostAnswers, priceCents } = computePartyImpact(
    party,
    event,
  );
  await saveParty(scope, reconciledParty);
  if (!party.hasMember) return;

  const envelope = { audience: party.id };
  const prompts = event.questions
    .filter(
      ({ id, isAdminOnly }) =>
        !isAdminOnly && lostAnswers.some(({ questionId }) => questionId === id),
    )
    .map(({ prompt }) => prompt);
  if (prompts.length > 0) {
    await addNotice(scope, envelope, { kind: 'chooseAgain', prompts });
  } else if (priceCents.before !== priceCents.after) {
    await addNotice(scope, envelope, {
      kind: 'priceChanged',
      beforeCents: priceCents.before,
      afterCents: priceCents.after,
    });
  }
}

/** Carries an edit of the questions to every party, and tells those that it affects. */
export function reconcileParties(
  backend: Backend,
  job: JobOf<'reconcileParties'>,
): Promise<Job | null> {
  return updatePartyPage(backend, job, {
    isAffected: (party, event) => !dequal(party, reconcileParty(party, event)),
    update: reconcileAndNotify,
  });
}

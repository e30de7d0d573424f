import { createHash } from 'node:crypto';
import { documentPaths } from '@/domain/documentPaths';
import { needsReminder } from '@/domain/party/progress';
import type { Backend } from '@/functions/backend';
import { addNotice } from '@/functions/shared/notices';
import type { Job, JobOf } from '@/functions/store/serverDocuments';
import { updatePartyPage } from './updatePartyPage';

const NOTICE_ID_LENGTH = 32;

export function remindParties(
  backend: Backend,
  job: JobOf<'remindParties'>,
): Promise<Job | null> {
  const { eventId, topic, authorId, requestedAt } = job;
  return updatePartyPage(backend, job, {
    isAffected: (party, event) =>
      party.hasMember &&
      party.id !== authorId &&
      needsReminder(party, topic, event, requestedAt),
    async update(scope, party) {
      // The id is the same on a retry, so each party is reminded once.
      const id = createHash('sha256')
        .update(`${topic}/${requestedAt}/${party.id}`)
        .digest('hex')
        .slice(0, NOTICE_ID_LENGTH);
      if (await scope.unit.get(documentPaths.notice(eventId, id))) return;
      await addNotice(
        scope,
        { id, authorId, audience: party.id },
        { kind: 'reminder', topic },
      );
    },
  });
}

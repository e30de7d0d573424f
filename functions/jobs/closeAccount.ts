import { documentPaths } from '@/domain/documentPaths';
import type { Member } from '@/schemas/member';
import type { Profile } from '@/schemas/profile';
import type { Backend, EventScope } from '@/functions/backend';
import { runEventOperation } from '@/functions/shared/eventOperations';
import { detachMember } from '@/functions/shared/members';
import { getDocument } from '@/functions/store/database';

/**
 * Detaches the user from one event, calling `disposeParty` in the same
 * transaction, and returns the job. With no event left, deletes the user's
 * documents and account and returns `null`.
 */
export async function closeAccountStep<AccountJob extends { userId: string }>(
  backend: Backend,
  job: AccountJob,
  disposeParty: (
    scope: EventScope,
    member: Member,
    profile: Profile,
  ) => Promise<void>,
): Promise<AccountJob | null> {
  const { userId } = job;
  const profile = await getDocument(
    backend.database,
    documentPaths.profile(userId),
  );
  const [eventId] = Object.keys(profile?.appearances ?? {});
  if (!profile || eventId === undefined) {
    await backend.database.deleteTree(documentPaths.profile(userId));
    await backend.accounts.deleteUser(userId);
    return null;
  }

  await runEventOperation(backend, { eventId, userId }, async (scope) => {
    const member = await scope.unit.get(documentPaths.member(eventId, userId));
    await detachMember(scope.unit, { userId, eventId });
    if (member && (await scope.unit.get(documentPaths.event(eventId))))
      await disposeParty(scope, member, profile);
  });
  return job;
}

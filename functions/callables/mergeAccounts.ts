import { RefusalError } from '@/domain/refusal';
import type { UseCase } from '@/functions/backend';
import { commitAndRunJob } from '@/functions/jobs/runJob';
import { requireCaller } from '@/functions/shared/access';

/** Moves an anonymous caller's events to the linked account that `accountIdToken` proves. */
export const mergeAccounts: UseCase<'mergeAccounts'> = async (
  { accountIdToken },
  context,
) => {
  const { backend } = context;
  const { userId } = requireCaller(context);
  const targetUserId = await backend.accounts.verifyIdToken(accountIdToken);
  // A caller that is already deleted is repeating a merge whose reply was lost.
  const isAllowed =
    targetUserId !== null &&
    (await backend.accounts.getAccountKind(targetUserId)) === 'linked' &&
    (await backend.accounts.getAccountKind(userId)) !== 'linked';
  if (!isAllowed) throw new RefusalError('mergeNotAllowed');
  await commitAndRunJob(backend, { kind: 'moveAccount', userId, targetUserId });
  return null;
};

import type { UseCase } from '@/functions/backend';
import { commitAndRunJob } from '@/functions/jobs/runJob';
import { requireCaller } from '@/functions/shared/access';

export const deleteAccount: UseCase<'deleteAccount'> = async (
  _input,
  context,
) => {
  await commitAndRunJob(context.backend, {
    kind: 'purgeAccount',
    userId: requireCaller(context).userId,
  });
  return null;
};

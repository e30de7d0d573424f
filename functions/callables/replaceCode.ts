import type { UseCase } from '@/functions/backend';
import { runAsMember } from '@/functions/shared/access';
import { reserveCode } from '@/functions/shared/codes';
import { patchEvent } from '@/functions/shared/documents';
import { serverPaths } from '@/functions/store/serverDocuments';

export const replaceCode: UseCase<'replaceCode'> = ({ eventId }, context) =>
  runAsMember(context, eventId, 'administrator', async (scope) => {
    const code = await reserveCode(scope);
    scope.unit.delete(serverPaths.code(scope.event.code));
    await patchEvent(scope, { code, updatedAt: scope.now });
    return { code };
  });

import { documentPaths } from '@/domain/documentPaths';
import { RefusalError } from '@/domain/refusal';
import { isAdministrator } from '@/domain/members/roles';
import type { EventRecord } from '@/schemas/event';
import type { Member } from '@/schemas/member';
import type { Caller, EventScope, RequestContext } from '@/functions/backend';
import { requireEvent } from './documents';
import { runEventOperation } from './eventOperations';

export type AccessLevel = 'member' | 'administrator' | 'organizer';

/** `event` is the document as it stood when the operation began. */
export type MemberScope = EventScope & { event: EventRecord; member: Member };

export function requireCaller({ caller }: RequestContext): Caller {
  if (!caller) throw new RefusalError('signInRequired');
  return caller;
}

/** For use cases that can create a profile: an ID token outlives its deleted user by up to an hour. */
export async function requireExistingCaller(
  context: RequestContext,
): Promise<Caller> {
  const { userId } = requireCaller(context);
  const accountKind = await context.backend.accounts.getAccountKind(userId);
  if (accountKind === 'deleted') throw new RefusalError('signInRequired');
  return { userId, isAnonymous: accountKind === 'anonymous' };
}

/** Runs `work` as an event operation, if the caller is an active member with `accessLevel`. */
export async function runAsMember<Result>(
  context: RequestContext,
  eventId: string,
  accessLevel: AccessLevel,
  work: (scope: MemberScope) => Promise<Result>,
): Promise<Result> {
  const { userId } = requireCaller(context);
  return runEventOperation(
    context.backend,
    { eventId, userId },
    async (scope) => {
      const event = await requireEvent(scope);
      const member = await scope.unit.get(
        documentPaths.member(eventId, userId),
      );
      if (!member || member.removed) throw new RefusalError('notMember');
      if (accessLevel !== 'member' && !isAdministrator(member))
        throw new RefusalError('notAdministrator');
      if (accessLevel === 'organizer' && member.role !== 'organizer')
        throw new RefusalError('notOrganizer');
      return work({ ...scope, event, member });
    },
  );
}

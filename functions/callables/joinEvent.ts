import { randomUUID } from 'node:crypto';
import { GOING_OPTION_ID } from '@/constants/attendance';
import { documentPaths } from '@/domain/documentPaths';
import { getNameKey } from '@/domain/names/shownName';
import { RefusalError } from '@/domain/refusal';
import type { PartyCommand } from '@/schemas/commands';
import type { UseCase } from '@/functions/backend';
import { requireExistingCaller } from '@/functions/shared/access';
import { resolveCode } from '@/functions/shared/codes';
import { requireEvent } from '@/functions/shared/documents';
import { runEventOperation } from '@/functions/shared/eventOperations';
import { attachMember, loadPartyToRejoin } from '@/functions/shared/members';
import { applyCommands, buildParty } from '@/functions/shared/parties';
import {
  assertBelowEventLimit,
  ensureProfile,
  listUserDocumentPaths,
} from '@/functions/shared/profiles';

export const joinEvent: UseCase<'joinEvent'> = async (input, context) => {
  const { nameChoice, attending } = input;
  const caller = await requireExistingCaller(context);
  const { code, eventId } = await resolveCode(input.code, context);

  return runEventOperation(
    context.backend,
    {
      eventId,
      userId: caller.userId,
      otherPaths: listUserDocumentPaths(caller.userId),
      newNameKey: getNameKey(nameChoice.name),
    },
    async (scope) => {
      const event = await requireEvent(scope);
      const member = await scope.unit.get(
        documentPaths.member(eventId, caller.userId),
      );
      if (event.code !== code) throw new RefusalError('codeNotFound');
      if (member && !member.removed) return { eventId };
      if (event.status === 'cancelled')
        throw new RefusalError('eventCancelled');
      if (!event.isJoiningOpen) throw new RefusalError('joiningClosed');

      const profile = await ensureProfile(scope.unit, caller, scope.now);
      assertBelowEventLimit(profile, eventId);
      const undecidedParty = member
        ? await loadPartyToRejoin(scope, member)
        : await buildParty(scope, { id: randomUUID(), name: nameChoice.name });
      const personId = undecidedParty.persons[0].id;
      const command: PartyCommand =
        attending === 'waiting'
          ? {
              type: 'setWaiting',
              personId,
              optionId: GOING_OPTION_ID,
              isWaiting: true,
            }
          : { type: 'setAttendance', personIds: [personId], attending };
      // Joining undecided needs no command, so it also works once the event is over.
      const commands = attending === 'unknown' ? [] : [command];
      const party = await applyCommands(scope, undecidedParty, commands, {
        isAdministrator: false,
      });
      await attachMember(scope, { profile, party, role: 'guest', nameChoice });
      return { eventId };
    },
  );
};

import { LIMITS } from '@/constants/limits';
import { isStampApplied, recordStamp } from '@/domain/party/stamps';
import { RefusalError } from '@/domain/refusal';
import { isAdministrator } from '@/domain/members/roles';
import type { PartyCommand } from '@/schemas/commands';
import type { UseCase } from '@/functions/backend';
import { runAsMember, type MemberScope } from '@/functions/shared/access';
import { requireParty } from '@/functions/shared/documents';
import { addHistoryEntry } from '@/functions/shared/history';
import { applyCommands, saveParty } from '@/functions/shared/parties';
import { measureDocumentBytes } from '@/functions/store/unitOfWork';

function recordPaymentHistory(
  scope: MemberScope,
  partyId: string,
  command: PartyCommand,
): void {
  const actorId = scope.member.partyId;
  if (command.type === 'declarePayments') {
    const { items, method, note } = command;
    addHistoryEntry(scope, {
      action: 'declare',
      partyId,
      actorId,
      items,
      method,
      note,
    });
  } else if (command.type === 'withdrawPayments') {
    addHistoryEntry(scope, {
      action: 'withdraw',
      partyId,
      actorId,
      items: command.items,
    });
  }
}

/** Applies one command to the caller's party or, for an administrator, to any party. */
export const submitAnswer: UseCase<'submitAnswer'> = (
  { eventId, partyId, command, stamp },
  context,
) =>
  runAsMember(
    context,
    eventId,
    partyId === null ? 'member' : 'administrator',
    async (scope) => {
      const party = await requireParty(scope, partyId ?? scope.member.partyId);
      if (stamp && isStampApplied(party, stamp)) return null;

      const changedParty = await applyCommands(scope, party, [command], {
        isAdministrator: isAdministrator(scope.member),
      });
      if (
        measureDocumentBytes(changedParty) >
        Math.max(LIMITS.partyBytes, measureDocumentBytes(party))
      ) {
        throw new RefusalError('tooLarge');
      }
      await saveParty(
        scope,
        stamp ? recordStamp(changedParty, stamp) : changedParty,
      );
      recordPaymentHistory(scope, party.id, command);
      return null;
    },
  );

import { LIMITS } from '@/constants/limits';
import { setAnswer, setText, setWaiting } from '@/domain/party/answers';
import {
  addCompanion,
  removeCompanion,
  renamePerson,
  setAttendance,
} from '@/domain/party/attendance';
import {
  findPartyRestriction,
  type CommandContext,
} from '@/domain/party/commandContext';
import { reconcileParty } from '@/domain/party/reconcileParty';
import {
  declarePayments,
  withdrawPayments,
} from '@/domain/payments/declarations';
import { RefusalError } from '@/domain/refusal';
import type { PartyCommand } from '@/schemas/commands';
import type { Party } from '@/schemas/party';

type DispatchContext = CommandContext & { nextTicket: number };

function dispatchCommand(
  party: Party,
  command: PartyCommand,
  context: DispatchContext,
): Party {
  switch (command.type) {
    case 'setAttendance':
      return setAttendance(
        party,
        command.personIds,
        command.attending,
        context,
      );
    case 'setAnswer':
      return setAnswer(party, command, context);
    case 'setText':
      return setText(party, command, context);
    case 'setWaiting':
      return setWaiting(party, command, context.nextTicket, context);
    case 'addCompanion':
      return addCompanion(party, command, context);
    case 'renamePerson':
      return renamePerson(party, command);
    case 'removeCompanion':
      return removeCompanion(party, command.personId, context);
    case 'declarePayments':
      return declarePayments(party, command, context);
    case 'withdrawPayments':
      return withdrawPayments(party, command.items);
  }
}

/** A waiting-list entry counts, because it becomes an answer without another check. */
function countAnswers(party: Party): number {
  return party.persons.reduce(
    (total, { answers, waiting }) => total + answers.length + waiting.length,
    0,
  );
}

/**
 * The rule for every change to a party, run by the server and by the client's
 * overlay. Throws a `RefusalError`. Capacity is checked separately, by `updatePlaces`.
 */
export function applyPartyCommand(
  party: Party,
  command: PartyCommand,
  context: DispatchContext,
): Party {
  const restriction = findPartyRestriction(context);
  // Payments can still be marked once the event is over.
  const isExempt = restriction === 'deadlinePassed' && 'items' in command;
  if (restriction && !isExempt) throw new RefusalError(restriction);
  if (party.status !== 'active') throw new RefusalError('partyNotFound');

  const currentParty = reconcileParty(party, context.event);
  const changedParty = reconcileParty(
    dispatchCommand(currentParty, command, context),
    context.event,
  );
  if (
    countAnswers(changedParty) >
    Math.max(LIMITS.answersPerParty, countAnswers(currentParty))
  ) {
    throw new RefusalError('answerLimit', { count: LIMITS.answersPerParty });
  }
  return changedParty;
}

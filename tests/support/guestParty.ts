import { createParty } from '@/domain/party/persons';
import { replayCommands } from '@/domain/party/replayCommands';

export const GUEST_ID = 'party-1';

export function buildAnswerCommand(questionId, optionIds, personId = GUEST_ID) {
  return { type: 'setAnswer', personIds: [personId], questionId, optionIds };
}

export function buildAttendanceCommand(attending) {
  return { type: 'setAttendance', personIds: [GUEST_ID], attending };
}

export function buildCompanionCommand(name) {
  return {
    type: 'addCompanion',
    personId: name.toLowerCase(),
    name,
    attending: 'yes',
  };
}

/** The party of a guest who is going, after `commands`. Deadlines do not apply to them. */
export function buildGuestParty(event, commands = []) {
  const party = createParty({
    id: GUEST_ID,
    name: 'Tuti',
    reference: 'KM001',
    createdAt: 1,
  });
  return replayCommands(party, [buildAttendanceCommand('yes'), ...commands], {
    event,
    isAdministrator: true,
    now: 1,
  });
}

import { GOING_OPTION_ID } from '@/constants/attendance';
import { LIMITS } from '@/constants/limits';
import {
  findOption,
  getGoingEntry,
  isEventOver,
  isQuestionClosed,
} from '@/domain/event/questions';
import {
  assertCanAnswer,
  type CommandContext,
} from '@/domain/party/commandContext';
import {
  createPerson,
  requirePerson,
  updatePersons,
} from '@/domain/party/persons';
import { reconcileParty } from '@/domain/party/reconcileParty';
import { RefusalError } from '@/domain/refusal';
import type { CommandOf } from '@/schemas/commands';
import type { Attending, Party } from '@/schemas/party';
import type { Payment } from '@/schemas/payment';

/** A payment for a closed question is retained without its answer: the venue already has that count. */
function flagLateDropOut(
  payment: Payment,
  { event, now }: CommandContext,
): Payment {
  const question = findOption(event, payment.optionId)?.question;
  const isLate =
    question &&
    event.status === 'active' &&
    isQuestionClosed(question, event, now);
  if (!isLate || payment.flag || payment.isWaived) return payment;
  // After the event the place was used, so there is nothing to review.
  const outcome = isEventOver(event, now) ? 'kept' : null;
  return { ...payment, flag: { reason: 'lateDropOut', outcome } };
}

/** Anything but `yes` frees the persons' places and removes their waiting-list entries. */
export function setAttendance(
  party: Party,
  personIds: string[],
  attending: Attending,
  context: CommandContext,
): Party {
  if (attending === 'yes') {
    return updatePersons(party, personIds, (person) => {
      if (person.attending === 'yes') return person;
      assertCanAnswer(getGoingEntry(context.event).question, context);
      const waiting = person.waiting.filter(
        ({ optionId }) => optionId !== GOING_OPTION_ID,
      );
      return { ...person, attending, waiting };
    });
  }
  return {
    ...updatePersons(party, personIds, (person) => ({
      ...person,
      attending,
      answers: [],
      waiting: [],
    })),
    payments: party.payments.map((payment) =>
      personIds.includes(payment.personId)
        ? flagLateDropOut(payment, context)
        : payment,
    ),
  };
}

export function getCompanionLimit(
  party: Party,
  { event, isAdministrator }: Omit<CommandContext, 'now'>,
): number {
  return isAdministrator
    ? LIMITS.companionsPerParty
    : (party.companionLimit ?? event.companionLimit);
}

export function addCompanion(
  party: Party,
  command: CommandOf<'addCompanion'>,
  context: CommandContext,
): Party {
  const { personId, name, attending } = command;
  if (party.persons.some(({ id }) => id === personId)) return party;
  assertCanAnswer(getGoingEntry(context.event).question, context);
  const companionLimit = getCompanionLimit(party, context);
  if (party.persons.length - 1 >= companionLimit) {
    throw new RefusalError('companionLimit', { count: companionLimit });
  }
  const persons: Party['persons'] = [
    ...party.persons,
    createPerson(personId, name, 'unknown'),
  ];
  return setAttendance({ ...party, persons }, [personId], attending, context);
}

export function renamePerson(
  party: Party,
  { personId, name }: CommandOf<'renamePerson'>,
): Party {
  // A member's own name comes from their profile.
  if (requirePerson(party, personId).isSelf && party.hasMember)
    throw new RefusalError('invalidInput');
  return updatePersons(party, [personId], (person) => ({ ...person, name }));
}

export function removeCompanion(
  party: Party,
  personId: string,
  context: CommandContext,
): Party {
  if (requirePerson(party, personId).isSelf)
    throw new RefusalError('invalidInput');
  const released = setAttendance(party, [personId], 'no', context);
  const [guest, ...companions] = released.persons;
  return {
    ...released,
    persons: [guest, ...companions.filter(({ id }) => id !== personId)],
  };
}

/** Removes the party from the event, keeping only its guest's name and the payments that need review. */
export function deactivateParty(
  party: Party,
  status: 'left' | 'removed',
  context: CommandContext,
): Party {
  const personIds = party.persons.map(({ id }) => id);
  const released = setAttendance(party, personIds, 'no', context);
  const guest = { ...released.persons[0], texts: {} };
  return reconcileParty(
    { ...released, status, sharedFullName: null, persons: [guest] },
    context.event,
  );
}

/** Reactivates a party that left, undecided and with its payments. */
export function reactivateParty(party: Party): Party {
  if (party.status === 'active') return party;
  return {
    ...party,
    status: 'active',
    persons: [{ ...party.persons[0], attending: 'unknown' }],
  };
}

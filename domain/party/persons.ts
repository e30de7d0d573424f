import { GOING_OPTION_ID } from '@/constants/attendance';
import { formatMarkedName, getNameKey } from '@/domain/names/shownName';
import { RefusalError } from '@/domain/refusal';
import type { Attending, Party, Person } from '@/schemas/party';

export function createPerson(
  id: string,
  name: string,
  attending: Attending,
): Person {
  return {
    id,
    isSelf: false,
    name,
    attending,
    answers: [],
    texts: {},
    waiting: [],
  };
}

type NewParty = Pick<Party, 'id' | 'reference' | 'createdAt'> & {
  name: string;
};

/** The guest's person id is the party's id. */
export function createParty({ name, ...fields }: NewParty): Party {
  return {
    ...fields,
    formerReferences: [],
    status: 'active',
    hasMember: false,
    nameKey: getNameKey(name),
    nameMark: 1,
    sharedFullName: null,
    companionLimit: null,
    persons: [{ ...createPerson(fields.id, name, 'unknown'), isSelf: true }],
    payments: [],
    waitingTickets: [],
    appliedStamps: [],
  };
}

/** The guest's shown name, with its mark if another party has the same name. */
export function getPartyName(party: Party): string {
  return formatMarkedName(party.persons[0].name, party.nameMark);
}

/** A companion's name, or the marked name of the guest. */
export function getPersonName(party: Party, person: Person): string {
  return person.isSelf ? getPartyName(party) : person.name;
}

export function listReferences({
  reference,
  formerReferences,
}: Party): string[] {
  return [reference, ...formerReferences];
}

/** The name of a companion who is known only as a count: "+1", "+2". */
export function formatPlaceholderName(ordinal: number): string {
  return `+${ordinal}`;
}

export function isPlaceholderName(name: string): boolean {
  return /^\+\d+$/.test(name);
}

/** Every option that the person takes a place in, going included. */
export function getHeldOptionIds(person: Person): string[] {
  if (person.attending !== 'yes') return [];
  return [GOING_OPTION_ID, ...person.answers.map(({ optionId }) => optionId)];
}

export function getChosenOptionIds(
  person: Person,
  questionId: string,
): string[] {
  return person.answers
    .filter((answer) => answer.questionId === questionId)
    .map(({ optionId }) => optionId);
}

export function isWaitingFor(person: Person, optionId: string): boolean {
  return person.waiting.some((entry) => entry.optionId === optionId);
}

export type AttendanceStatus = Attending | 'waiting';

export function getAttendanceStatus(person: Person): AttendanceStatus {
  return isWaitingFor(person, GOING_OPTION_ID) ? 'waiting' : person.attending;
}

/** Replaces the person's answer to one question and removes any waiting-list entry for the chosen options. */
export function replaceAnswers(
  person: Person,
  questionId: string,
  optionIds: string[],
  now: number,
): Person {
  const keptAnswers = person.answers.filter(
    (answer) =>
      answer.questionId !== questionId || optionIds.includes(answer.optionId),
  );
  const addedAnswers = optionIds
    .filter(
      (optionId) => !keptAnswers.some((answer) => answer.optionId === optionId),
    )
    .map((optionId) => ({ optionId, questionId, createdAt: now }));
  return {
    ...person,
    answers: [...keptAnswers, ...addedAnswers],
    waiting: person.waiting.filter(
      ({ optionId }) => !optionIds.includes(optionId),
    ),
  };
}

export function requirePerson(party: Party, personId: string): Person {
  const person = party.persons.find(({ id }) => id === personId);
  if (!person) throw new RefusalError('personNotFound');
  return person;
}

export function mapPersons(
  party: Party,
  transform: (person: Person) => Person,
): Party {
  const [guest, ...companions] = party.persons;
  return {
    ...party,
    persons: [transform(guest), ...companions.map(transform)],
  };
}

export function updatePersons(
  party: Party,
  personIds: string[],
  transform: (person: Person) => Person,
): Party {
  for (const personId of personIds) requirePerson(party, personId);
  return mapPersons(party, (person) =>
    personIds.includes(person.id) ? transform(person) : person,
  );
}

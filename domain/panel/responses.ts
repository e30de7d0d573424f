import { memoizeByIdentity } from '@/domain/memoizeByIdentity';
import { listAttendees, type Attendee } from '@/domain/panel/attendees';
import { formatAnswer } from '@/domain/party/describeAnswers';
import { getHeldOptionIds } from '@/domain/party/persons';
import { isAnswered } from '@/domain/party/progress';
import { joinDetails } from '@/domain/text/joinDetails';
import type { Party, Person } from '@/schemas/party';
import type { Question } from '@/schemas/question';

/** `holders` is sorted by name, and `queue` in the order in which places are given. */
type OptionResponses = { holders: Attendee[]; queue: Attendee[] };

const NO_RESPONSES: OptionResponses = { holders: [], queue: [] };

const indexResponses = memoizeByIdentity((parties: Party[]) => {
  const index = new Map<string, OptionResponses>();
  const waitingEntries: {
    optionId: string;
    ticket: number;
    attendee: Attendee;
  }[] = [];

  function ensureResponses(optionId: string): OptionResponses {
    const responses = index.get(optionId) ?? { holders: [], queue: [] };
    index.set(optionId, responses);
    return responses;
  }

  for (const attendee of listAttendees(parties)) {
    for (const optionId of getHeldOptionIds(attendee.person))
      ensureResponses(optionId).holders.push(attendee);
    for (const entry of attendee.person.waiting)
      waitingEntries.push({ ...entry, attendee });
  }
  waitingEntries.sort((first, second) => first.ticket - second.ticket);
  for (const { optionId, attendee } of waitingEntries)
    ensureResponses(optionId).queue.push(attendee);
  return index;
});

export function getOptionResponses(
  parties: Party[],
  optionId: string,
): OptionResponses {
  return indexResponses(parties).get(optionId) ?? NO_RESPONSES;
}

export const listGoingAttendees = memoizeByIdentity((parties: Party[]) =>
  listAttendees(parties).filter(({ status }) => status === 'yes'),
);

/** Returns those who are going and have no answer to `question`. */
export function listUnansweredAttendees(
  parties: Party[],
  question: Question,
): Attendee[] {
  return listGoingAttendees(parties).filter(
    ({ person }) => !isAnswered(person, question),
  );
}

/** Joins the person's answers to `questions` into one line. */
export function formatAnswers(person: Person, questions: Question[]): string {
  return joinDetails(
    questions.map((question) => formatAnswer(person, question)),
  );
}

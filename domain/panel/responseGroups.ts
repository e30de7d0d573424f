import { ATTENDANCE_QUESTION_ID } from '@/constants/attendance';
import { listAttendees, type Attendee } from '@/domain/panel/attendees';
import {
  getOptionResponses,
  listGoingAttendees,
  listUnansweredAttendees,
} from '@/domain/panel/responses';
import { isAnswered } from '@/domain/party/progress';
import type { Party } from '@/schemas/party';
import type { Option, Question } from '@/schemas/question';

export type ResponseGroup = { id: string; attendees: Attendee[] } & (
  | { kind: 'holders' | 'queue'; option: Option }
  | { kind: 'answers' | 'noAnswer' | 'unknown' | 'no' }
);

function listOptionGroups(parties: Party[], option: Option): ResponseGroup[] {
  const responses = getOptionResponses(parties, option.id);
  return (['holders', 'queue'] as const).map((kind) => ({
    id: `${option.id}/${kind}`,
    kind,
    option,
    attendees: responses[kind],
  }));
}

function listOtherGroups(
  parties: Party[],
  question: Question,
): ResponseGroup[] {
  const { id, kind } = question;
  if (id === ATTENDANCE_QUESTION_ID) {
    return (['unknown', 'no'] as const).map((status) => ({
      id: `${id}/${status}`,
      kind: status,
      attendees: listAttendees(parties).filter(
        (attendee) => attendee.status === status,
      ),
    }));
  }
  const authors =
    kind === 'text'
      ? listGoingAttendees(parties).filter(({ person }) =>
          isAnswered(person, question),
        )
      : [];
  return [
    { id: `${id}/answers`, kind: 'answers', attendees: authors },
    {
      id: `${id}/noAnswer`,
      kind: 'noAnswer',
      attendees: listUnansweredAttendees(parties, question),
    },
  ];
}

/** Groups people by their response to `question`. Only an option's `holders` group can be empty. */
export function listResponseGroups(
  parties: Party[],
  question: Question,
): ResponseGroup[] {
  return [
    ...question.options.flatMap((option) => listOptionGroups(parties, option)),
    ...listOtherGroups(parties, question),
  ].filter(({ kind, attendees }) => kind === 'holders' || attendees.length > 0);
}

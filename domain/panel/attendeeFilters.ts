import { memoizeByIdentity } from '@/domain/memoizeByIdentity';
import {
  listAttendees,
  listPartyAttendees,
  type Attendee,
} from '@/domain/panel/attendees';
import type { LikelyDuplicates } from '@/domain/panel/duplicates';
import { listMissingQuestions } from '@/domain/party/progress';
import type { EventRecord } from '@/schemas/event';
import type { Party } from '@/schemas/party';

export const ATTENDEE_FILTERS = [
  'all',
  'yes',
  'unanswered',
  'duplicates',
  'waiting',
  'unknown',
  'no',
  'notJoined',
  'former',
] as const;
export type AttendeeFilter = (typeof ATTENDEE_FILTERS)[number];
export type AttendeesByFilter = Record<AttendeeFilter, Attendee[]>;

/** Matches a person who is undecided, or who is going and lacks a required answer. */
const getUnansweredPredicate = memoizeByIdentity((event: EventRecord) =>
  memoizeByIdentity(
    ({ person }: Attendee) => listMissingQuestions(person, event).length > 0,
  ),
);

export function groupAttendeesByFilter(
  event: EventRecord,
  parties: Party[],
  duplicates: LikelyDuplicates,
): AttendeesByFilter {
  const isUnanswered = getUnansweredPredicate(event);
  const groups: AttendeesByFilter = {
    all: listAttendees(parties),
    yes: [],
    unanswered: [],
    duplicates: [],
    waiting: [],
    unknown: [],
    no: [],
    notJoined: [],
    former: parties
      .filter(({ status }) => status !== 'active')
      .flatMap(listPartyAttendees),
  };
  for (const attendee of groups.all) {
    const { party, person, status } = attendee;
    groups[status].push(attendee);
    if (isUnanswered(attendee)) groups.unanswered.push(attendee);
    if (person.isSelf && !party.hasMember) groups.notJoined.push(attendee);
    if (person.isSelf && duplicates.has(party.id))
      groups.duplicates.push(attendee);
  }
  return groups;
}

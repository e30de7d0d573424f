import { EMPTY_ATTENDANCE } from '@/domain/event/defaults';
import { createParty, createPerson } from '@/domain/party/persons';
import { reconcileParty } from '@/domain/party/reconcileParty';
import { buildQuestion } from './eventContent';
import { buildMemberEvent } from './memberEvents';

/** Content of a dinner at 45.00 a person, with a required main course, allergies and two tables. */
export const SEATED_DINNER = {
  attendance: { ...EMPTY_ATTENDANCE, priceCents: 4500 },
  questions: [
    buildQuestion(
      'main',
      { meat: { label: 'Sirloin' }, fish: { label: 'Hake' } },
      { prompt: 'Main course', required: true },
    ),
    buildQuestion('allergies', {}, { prompt: 'Allergies', kind: 'text' }),
    buildQuestion(
      'table',
      {
        'table-1': { label: 'Table 1', capacity: 1 },
        'table-2': { label: 'Table 2', capacity: 8 },
      },
      { prompt: 'Table', isAdminOnly: true },
    ),
  ],
};

export function buildSeatedDinner(fields = {}) {
  return buildMemberEvent({
    ...SEATED_DINNER,
    remindedAt: { answer: null, payment: null },
    ...fields,
  }).event;
}

/** A person who is going. Their id is their name; `choices` maps question ids to option ids. */
export function buildPerson(name, { choices = {}, ...fields } = {}) {
  const answers = Object.entries(choices).map(([questionId, optionId]) => ({
    questionId,
    optionId,
    createdAt: 0,
  }));
  return { ...createPerson(name, name, 'yes'), answers, ...fields };
}

/** A party with the payments that `event` calls for. A string in `persons` stands for `buildPerson(name)`. */
export function buildParty(event, persons, fields = {}) {
  const [guest, ...companions] = persons.map((person) =>
    typeof person === 'string' ? buildPerson(person) : person,
  );
  const id = fields.id ?? guest.id;
  const party = createParty({
    id,
    name: guest.name,
    reference: 'KM001',
    createdAt: 0,
  });
  return reconcileParty(
    {
      ...party,
      persons: [{ ...guest, id, isSelf: true }, ...companions],
      ...fields,
    },
    event,
  );
}

export function setPaymentState(party, state) {
  return {
    ...party,
    payments: party.payments.map((payment) => ({ ...payment, state })),
  };
}

import { getNameKey } from '@/domain/names/shownName';
import {
  getHeldOptionIds,
  isPlaceholderName,
  listReferences,
  mapPersons,
} from '@/domain/party/persons';
import { reconcileParty } from '@/domain/party/reconcileParty';
import { createPaymentIdGenerator } from '@/domain/payments/paymentRecords';
import { normalizeForSearch } from '@/domain/text/search';
import type { EventContent } from '@/schemas/event';
import type { Party, Person } from '@/schemas/party';

type PersonMatcher = (source: Person, target: Person) => boolean;

const areBothGuests: PersonMatcher = (source, target) =>
  source.isSelf && target.isSelf;

/** True for "Pepe" and "Pepe García". */
const startsWithSameWords: PersonMatcher = (source, target) => {
  const sourceName = `${normalizeForSearch(source.name)} `;
  const targetName = `${normalizeForSearch(target.name)} `;
  return sourceName.startsWith(targetName) || targetName.startsWith(sourceName);
};

/**
 * In order of confidence. Names come before roles, since one party's guest may
 * be the other's companion. The last lets a listed "+1" stand for anyone left.
 */
const PERSON_MATCHERS: PersonMatcher[] = [
  (source, target) =>
    areBothGuests(source, target) && startsWithSameWords(source, target),
  (source, target) => getNameKey(source.name) === getNameKey(target.name),
  startsWithSameWords,
  areBothGuests,
  (source, target) =>
    isPlaceholderName(source.name) || isPlaceholderName(target.name),
];

/** Returns the source person that each target person duplicates, by target person id. */
function matchPersons(target: Party, source: Party): Map<string, Person> {
  const matches = new Map<string, Person>();
  const unmatched = new Set(source.persons);
  for (const isMatch of PERSON_MATCHERS) {
    for (const sourcePerson of unmatched) {
      const targetPerson = target.persons.find(
        (person) => !matches.has(person.id) && isMatch(sourcePerson, person),
      );
      if (!targetPerson) continue;
      matches.set(targetPerson.id, sourcePerson);
      unmatched.delete(sourcePerson);
    }
  }
  return matches;
}

/** The target's answers win; the source fills the questions that the target left open. */
function mergePerson(
  target: Person,
  source: Person,
  isSourceMember: boolean,
): Person {
  // A guest's own "not going" takes precedence over what an administrator entered for them.
  if (target.attending === 'no' && !isSourceMember) return target;

  const answeredQuestionIds = new Set(
    target.answers.map(({ questionId }) => questionId),
  );
  const merged: Person = {
    ...target,
    name:
      !target.isSelf && isPlaceholderName(target.name)
        ? source.name
        : target.name,
    attending: source.attending === 'yes' ? 'yes' : target.attending,
    answers: [
      ...target.answers,
      ...source.answers.filter(
        ({ questionId }) => !answeredQuestionIds.has(questionId),
      ),
    ],
    texts: { ...source.texts, ...target.texts },
  };
  const heldOptionIds = getHeldOptionIds(merged);
  const waiting = [...target.waiting, ...source.waiting]
    .sort((first, second) => first.ticket - second.ticket)
    .filter(({ optionId }) => !heldOptionIds.includes(optionId))
    .filter(
      (entry, _, entries) =>
        entries.find(({ optionId }) => optionId === entry.optionId) === entry,
    );
  const isWaitingToGo = merged.attending === 'no' && waiting.length > 0;
  return {
    ...merged,
    attending: isWaitingToGo ? 'unknown' : merged.attending,
    waiting,
  };
}

/**
 * Merges `source` into `target`. A person in both holds each place once, and all
 * paid money is kept: whatever was paid twice ends up flagged for review.
 */
export function mergeParties(
  target: Party,
  source: Party,
  event: EventContent,
  createId: () => string,
): Party {
  const matches = matchPersons(target, source);
  const personIds = new Map(
    [...matches].map(([targetId, { id }]) => [id, targetId]),
  );
  const addedPersons = source.persons
    .filter(({ id }) => !personIds.has(id))
    .map((person) => {
      const id = target.persons.some((other) => other.id === person.id)
        ? createId()
        : person.id;
      personIds.set(person.id, id);
      return { ...person, id, isSelf: false };
    });

  const generateId = createPaymentIdGenerator([
    ...target.payments,
    ...source.payments,
  ]);
  const movedPayments = source.payments.map((payment) => ({
    ...payment,
    id: target.payments.some(({ id }) => id === payment.id)
      ? generateId(payment)
      : payment.id,
    personId: personIds.get(payment.personId) ?? payment.personId,
  }));

  const merged = mapPersons(target, (person) => {
    const duplicate = matches.get(person.id);
    return duplicate
      ? mergePerson(person, duplicate, source.hasMember)
      : person;
  });
  return reconcileParty(
    {
      ...merged,
      formerReferences: [...target.formerReferences, ...listReferences(source)],
      companionLimit: target.companionLimit ?? source.companionLimit,
      persons: [...merged.persons, ...addedPersons],
      payments: [...target.payments, ...movedPayments],
    },
    event,
  );
}

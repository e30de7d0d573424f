import assert from 'node:assert/strict';

// These checks restate the rules on the stored data, without the domain functions that they verify.

const sumCents = (payments) =>
  payments.reduce((total, { amountCents }) => total + amountCents, 0);
const isPaidState = ({ state }) =>
  state === 'declared' || state === 'validated';
const listPersons = (parties) => parties.flatMap(({ persons }) => persons);

function listOptions(event) {
  return [
    { ...event.attendance, id: 'going' },
    ...event.questions.flatMap(({ options, deadline }) =>
      options.map((option) => ({ ...option, deadline })),
    ),
  ];
}

function holdsOption(person, optionId) {
  return optionId === 'going'
    ? person.attending === 'yes'
    : person.answers.some((answer) => answer.optionId === optionId);
}

function checkPlaces({ event, places, parties }, now) {
  const persons = listPersons(parties);
  const options = listOptions(event);
  for (const { id, capacity, deadline } of options) {
    const takenCount = persons.filter((person) =>
      holdsOption(person, id),
    ).length;
    const tickets = persons.flatMap(({ waiting }) =>
      waiting
        .filter(({ optionId }) => optionId === id)
        .map(({ ticket }) => ticket),
    );
    const isOpen = event.status === 'active' && now <= (deadline ?? Infinity);

    assert.ok(
      takenCount <= (capacity ?? Infinity),
      `option ${id} is over capacity`,
    );
    assert.equal(
      places.takenCounts[id] ?? 0,
      takenCount,
      `the count of option ${id} differs from its answers`,
    );
    assert.equal(
      String(places.queues[id] ?? []),
      String(tickets.sort((first, second) => first - second)),
      `the queue of option ${id} differs from its tickets`,
    );
    assert.ok(
      !isOpen || tickets.length === 0 || takenCount === capacity,
      `someone waits for option ${id}, which has a free place`,
    );
  }
  const countedIds = [
    ...Object.keys(places.takenCounts),
    ...Object.keys(places.queues),
  ];
  assert.ok(
    countedIds.every((id) => options.some((option) => option.id === id)),
    'a removed option is still counted',
  );
  assert.equal(
    places.personCount,
    listPersons(parties.filter(({ status }) => status === 'active')).length,
  );
}

function checkPayments({ event, parties }) {
  for (const { persons, payments } of parties) {
    let chargedCents = 0;
    for (const person of persons) {
      for (const { id, priceCents } of listOptions(event).filter((option) =>
        holdsOption(person, option.id),
      )) {
        const attached = payments.filter(
          ({ personId, optionId, flag }) =>
            personId === person.id && optionId === id && !flag,
        );
        assert.equal(
          sumCents(attached),
          priceCents ?? 0,
          `the payments for option ${id} differ from its price`,
        );
        chargedCents += priceCents ?? 0;
      }
    }
    assert.equal(
      sumCents(payments.filter(({ flag }) => !flag)),
      chargedCents,
      'an unflagged payment has no answer',
    );
    assert.equal(
      new Set(payments.map(({ id }) => id)).size,
      payments.length,
      'two payments share an id',
    );
    assert.ok(
      payments.every(({ amountCents }) => amountCents > 0),
      'a payment has no amount',
    );
  }
}

function checkMembers({ event, members, parties }) {
  const organizers = members.filter(
    ({ role, removed }) => role === 'organizer' && !removed,
  );
  assert.equal(
    organizers.length,
    1,
    'the event must have exactly one organizer',
  );
  assert.equal(event.hostName, organizers[0].shownName);
  assert.equal(
    members.length,
    parties.filter(({ hasMember }) => hasMember).length,
    'members and claimed parties differ',
  );
  assert.equal(
    new Set(parties.map(({ nameKey, nameMark }) => `${nameKey}/${nameMark}`))
      .size,
    parties.length,
    'two namesakes share a mark',
  );
  for (const member of members) {
    const { persons, status, nameMark } = parties.find(
      ({ id }) => id === member.partyId,
    );
    assert.deepEqual(
      [member.shownName, member.nameMark, member.isGoing, member.removed],
      [
        persons[0].name,
        nameMark,
        persons[0].attending === 'yes',
        status !== 'active',
      ],
    );
  }
}

export function checkState(state, now) {
  checkPlaces(state, now);
  checkPayments(state);
  checkMembers(state);
}

/** Returns the change in declared and validated money that a successful request asks for. */
function getRequestedPaidDelta({ name, input }, before) {
  if (name === 'submitAnswer') {
    const sign = { declarePayments: 1, withdrawPayments: -1 }[
      input.command.type
    ];
    return sign ? sign * sumCents(input.command.items) : 0;
  }
  if (name !== 'reviewPayments') return 0;
  const { review, items } = input;
  if (review.type === 'record') return review.receivedCents ?? sumCents(items);
  if (review.type === 'validate')
    return (review.receivedCents ?? sumCents(items)) - sumCents(items);
  if (review.type === 'reject') return -sumCents(items);
  if (review.step !== 'validation') return 0;
  const { payments } = before.parties.find(({ id }) => id === items[0].partyId);
  return -sumCents(
    payments.filter(
      ({ id, declaredAt }) =>
        declaredAt === null && items.some(({ paymentId }) => paymentId === id),
    ),
  );
}

/** Paid money changes by exactly what `request` asks for, or leaves with a deleted account. `request` is `null` if it was refused or a repeat. */
export function checkPaidMoney(before, after, request) {
  const sumPaid = (parties) =>
    sumCents(parties.flatMap(({ payments }) => payments.filter(isPaidState)));
  const deletedPartyId =
    request?.name === 'deleteAccount' &&
    before.members.find(({ userId }) => userId === request.user.userId)
      ?.partyId;
  const expectedCents =
    sumPaid(before.parties.filter(({ id }) => id !== deletedPartyId)) +
    (request ? getRequestedPaidDelta(request, before) : 0);
  assert.equal(
    sumPaid(after.parties),
    expectedCents,
    'declared or validated money changed',
  );
}

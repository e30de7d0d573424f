import { getEventPhase } from '@/domain/event/questions';
import {
  buildContent,
  buildQuestion,
  DAY_MS,
} from '@/tests/support/eventContent';
import { createPartyFixture, NOW } from '@/tests/support/partyFixture';

const MAIN = buildQuestion('main', { meat: {}, fish: {} }, { deadline: NOW });
const EXTRAS = buildQuestion(
  'extras',
  { wine: {}, bus: {} },
  { kind: 'multiple' },
);
const TABLE = buildQuestion('table', { first: {} }, { isAdminOnly: true });

let fixture;
const listChoices = (personIndex = 0) =>
  fixture
    .getParty()
    .persons[personIndex].answers.map(({ optionId }) => optionId);
const addCompanion = (personId, context) =>
  fixture.submit(
    { type: 'addCompanion', personId, name: personId, attending: 'yes' },
    context,
  );

beforeEach(() => {
  fixture = createPartyFixture({
    questions: [MAIN, EXTRAS, TABLE],
    companionLimit: 1,
  });
  fixture.chooseOptions('main', ['meat']);
});

test('choosing an option marks an undecided person as going', () => {
  expect(fixture.getParty().persons[0].attending).toBe('yes');
});

test('a single-answer question replaces the previous choice', () => {
  fixture.chooseOptions('main', ['fish']);
  expect(listChoices()).toEqual(['fish']);
});

test('a multiple-answer question holds several options', () => {
  fixture.chooseOptions('extras', ['wine', 'bus']);
  expect(listChoices()).toEqual(['meat', 'wine', 'bus']);
});

test.each([[['meat', 'fish']], [['wine']], [['missing']]])(
  'a single-answer question refuses %j',
  (optionIds) => {
    expect(() => fixture.chooseOptions('main', optionIds)).toThrow(
      'optionNotFound',
    );
  },
);

describe.each([
  ['after the deadline', 'main', 'fish', { now: NOW + 1 }, 'deadlinePassed'],
  [
    'after the event',
    'extras',
    'wine',
    { now: NOW + 31 * DAY_MS },
    'deadlinePassed',
  ],
  ["to an administrators' question", 'table', 'first', {}, 'adminOnlyQuestion'],
])('an answer %s', (_, questionId, optionId, context, expectedCode) => {
  test('is refused for a guest', () => {
    expect(() =>
      fixture.chooseOptions(questionId, [optionId], context),
    ).toThrow(expectedCode);
  });

  test('is accepted from an administrator', () => {
    fixture.chooseOptions(questionId, [optionId], {
      ...context,
      isAdministrator: true,
    });
    expect(listChoices()).toContain(optionId);
  });
});

test('a cancelled event is read-only for a guest', () => {
  fixture.editEvent({ status: 'cancelled' });
  expect(() =>
    fixture.submit({
      type: 'setAttendance',
      personIds: ['pepe'],
      attending: 'no',
    }),
  ).toThrow('eventCancelled');
});

test('renaming and reordering options keeps the answers', () => {
  fixture.editEvent({
    questions: [
      EXTRAS,
      buildQuestion('main', { fish: {}, meat: { label: 'Sirloin' } }),
    ],
  });
  expect(listChoices()).toEqual(['meat']);
});

test('renaming a companion keeps their answers', () => {
  addCompanion('ana');
  fixture.submit({
    type: 'setAnswer',
    personIds: ['ana'],
    questionId: 'main',
    optionIds: ['fish'],
  });
  fixture.submit({ type: 'renamePerson', personId: 'ana', name: 'Eva' });
  expect(fixture.getParty().persons[1]).toMatchObject({
    name: 'Eva',
    answers: [{ optionId: 'fish' }],
  });
});

test('the companion limit binds a guest but not an administrator', () => {
  addCompanion('ana');
  expect(() => addCompanion('leo')).toThrow('companionLimit');
  addCompanion('leo', { isAdministrator: true });
  expect(fixture.getParty().persons).toHaveLength(3);
});

test.each([
  ['no questions', [], NOW + 1, 'open'],
  ['one question still open', [MAIN, EXTRAS], NOW + 1, 'open'],
  [
    "every guests' question past its deadline",
    [MAIN, TABLE],
    NOW + 1,
    'closed',
  ],
  ['its end in the past', [EXTRAS], NOW + 2 * DAY_MS, 'over'],
])('the phase of an event with %s', (_, questions, now, expectedPhase) => {
  expect(
    getEventPhase(
      {
        ...buildContent({ startsAt: NOW + DAY_MS, questions }),
        status: 'active',
      },
      now,
    ),
  ).toBe(expectedPhase);
});

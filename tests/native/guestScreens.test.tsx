import { mockLiveData } from '@/tests/support/accountMocks';
import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AppState } from 'react-native';
import { AnswerScreen } from '@/app/stack/AnswerScreen';
import { DressCodeScreen } from '@/app/stack/DressCodeScreen';
import { EventScreen } from '@/app/stack/EventScreen';
import { resolveConfirmation } from '@/components/ui/confirm';
import { lightTheme } from '@/constants/theme';
import { documentPaths } from '@/domain/documentPaths';
import { EMPTY_ATTENDANCE } from '@/domain/event/defaults';
import { EMPTY_PLACES } from '@/domain/places/counters';
import { RefusalError } from '@/domain/refusal';
import { callFunction } from '@/lib/firebase/callFunction';
import { shareFile } from '@/lib/sharing';
import { buildQuestion } from '@/tests/support/eventContent';
import {
  buildAnswerCommand,
  buildCompanionCommand,
  buildGuestParty,
  GUEST_ID,
} from '@/tests/support/guestParty';
import { mockGuestSession } from '@/tests/support/mockGuestSession';
import { renderLinkedApp } from '@/tests/support/renderLinkedApp';

jest.mock('@/lib/sharing', () => ({ shareFile: jest.fn() }));

const ANSWER_PATH = `/answer/${GUEST_ID}`;
const ADD_ANA = buildCompanionCommand('Ana');
const CHOOSE_BEEF = buildAnswerCommand('main', ['Beef']);
const QUESTIONS = [
  buildQuestion(
    'main',
    { Beef: { priceCents: 3500, capacity: 2, payDeadline: 1 }, Fish: {} },
    { prompt: 'Main course', required: true },
  ),
  buildQuestion('extras', { Wine: {}, Cake: {} }, { kind: 'multiple' }),
  buildQuestion('Allergies', {}, { kind: 'text' }),
  buildQuestion('Table', { four: { label: 'Table 4' } }, { isAdminOnly: true }),
];

beforeEach(() => {
  jest.clearAllMocks();
  resolveConfirmation(false);
  callFunction.mockResolvedValue(null);
});

async function renderEventPath(
  path,
  { commands = [], takenCounts = {}, ...eventFields } = {},
) {
  const { event } = await mockGuestSession({
    questions: QUESTIONS,
    createdAt: 0,
    updatedAt: 0,
    dressCodeChangedAt: null,
    ...eventFields,
  });
  mockLiveData.set(
    documentPaths.party(event.id, GUEST_ID),
    buildGuestParty(event, commands),
  );
  mockLiveData.set(documentPaths.places(event.id), {
    ...EMPTY_PLACES,
    takenCounts,
  });
  await renderLinkedApp(`brindalo:///events/${event.id}${path}`, {
    Event: EventScreen,
    Answer: AnswerScreen,
    DressCode: DressCodeScreen,
  });
}

async function pressControl(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

async function typeText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

function expectSentCommands(expectedCommands) {
  return waitFor(() =>
    expect(
      callFunction.mock.calls.map(([, { command }]) => command),
    ).toMatchObject(expectedCommands),
  );
}

describe('Event', () => {
  test('a task opens the answers of the person that it names', async () => {
    await renderEventPath('', { commands: [ADD_ANA] });
    await pressControl('button', 'Answer “Main course” for Ana');
    expect(await screen.findByText('Answers for Ana')).toBeOnTheScreen();
  });

  test('an overdue debt is red', async () => {
    await renderEventPath('', { commands: [CHOOSE_BEEF] });
    expect(await screen.findByText('You owe €35.00')).toHaveStyle({
      color: lightTheme.tones.danger.foreground,
    });
  });

  test('a cancelled event shows its message and is read-only', async () => {
    await renderEventPath('', {
      status: 'cancelled',
      cancelMessage: 'The venue is flooded',
    });
    expect(await screen.findByText('The venue is flooded')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /Add companion|Options for/ }),
    ).toBeNull();
  });

  test('a party at its companion limit cannot add another', async () => {
    await renderEventPath('', { commands: [ADD_ANA], companionLimit: 1 });
    expect(
      await screen.findByText('A guest can bring 1 companion.'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add companion' })).toBeNull();
  });

  test('a companion added to a full event joins its waiting list', async () => {
    await renderEventPath('', {
      attendance: { ...EMPTY_ATTENDANCE, capacity: 1 },
      takenCounts: { going: 1 },
    });
    await pressControl('button', /Add companion/);
    await typeText('Companion’s name', ' Ana ');
    await pressControl('button', 'Add to the waiting list');
    await expectSentCommands([
      { type: 'addCompanion', name: 'Ana', attending: 'unknown' },
      { type: 'setWaiting', optionId: 'going', isWaiting: true },
    ]);
  });

  test('renames a companion', async () => {
    await renderEventPath('', { commands: [ADD_ANA] });
    await pressControl('button', 'Options for Ana');
    await typeText('Name', 'Anabel');
    await pressControl('button', 'Save name');
    await expectSentCommands([
      { type: 'renamePerson', personId: 'ana', name: 'Anabel' },
    ]);
  });

  test('removing a companion says first what it frees', async () => {
    await renderEventPath('', {
      commands: [ADD_ANA, buildAnswerCommand('main', ['Beef'], 'ana')],
    });
    await pressControl('button', 'Options for Ana');
    await pressControl('button', 'Remove companion');
    expect(await screen.findByText(/^Frees 1 place/)).toBeOnTheScreen();
    await pressControl('button', 'Remove');
    await expectSentCommands([{ type: 'removeCompanion', personId: 'ana' }]);
  });

  test('"Add to calendar" shares an iCalendar file', async () => {
    await renderEventPath('');
    await pressControl('button', 'Add to calendar');
    expect(shareFile).toHaveBeenCalledWith({
      fileName: 'Team dinner.ics',
      mimeType: 'text/calendar',
      content: expect.stringContaining('SUMMARY:Team dinner'),
    });
  });

  test.each([
    ['before', 0, /^Dress code\s*Something red/],
    ['after', 2, /Updated\s*Something red/],
  ])(
    'labels a dress code that changed %s the member joined',
    async (_, dressCodeChangedAt, expectedText) => {
      await renderEventPath('', {
        dressCode: 'Something red',
        dressCodeChangedAt,
      });
      expect(
        await screen.findByRole('button', { name: /Something red/ }),
      ).toHaveTextContent(expectedText);
    },
  );
});

test('DressCode previews the poster before sharing it', async () => {
  await renderEventPath('/dress-code', { dressCode: 'Something red' });
  await pressControl('button', 'Share as an image');
  expect(await screen.findByTestId('dress-code-poster')).toHaveTextContent(
    /Something red/,
  );
});

describe('Answer', () => {
  test('a tap shows before the server replies, with the place unconfirmed', async () => {
    callFunction.mockReturnValue(new Promise(jest.fn()));
    await renderEventPath(ANSWER_PATH);
    await pressControl('radio', /Beef/);
    expect(
      screen.getByRole('radio', { name: /Beef/, checked: true }),
    ).toHaveTextContent(/Not confirmed yet/);
    expect(screen.getByTestId('answer-total')).toHaveTextContent(/€35.00/);
  });

  test('a multiple-answer command holds every ticked option', async () => {
    await renderEventPath(ANSWER_PATH, {
      commands: [buildAnswerCommand('extras', ['Wine'])],
    });
    await pressControl('checkbox', 'Cake');
    await expectSentCommands([{ optionIds: ['Wine', 'Cake'] }]);
  });

  test('an unanswered required question blocks "Done"', async () => {
    await renderEventPath(ANSWER_PATH);
    await pressControl('button', 'Done');
    expect(
      screen.getByText('Answer “Main course” to finish.'),
    ).toBeOnTheScreen();
  });

  test('a guest reads their table but cannot choose it', async () => {
    await renderEventPath(ANSWER_PATH, {
      commands: [buildAnswerCommand('Table', ['four'])],
    });
    expect(await screen.findByText('Table 4')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Table 4' })).toBeNull();
  });

  test('"Same for everyone" is disabled until the ticked people fit', async () => {
    await renderEventPath(ANSWER_PATH, {
      commands: [CHOOSE_BEEF, ADD_ANA, buildCompanionCommand('Pepe')],
      takenCounts: { Beef: 1 },
    });
    await pressControl('button', 'Same for everyone: Main course');
    expect(
      await screen.findByRole('button', { name: 'Apply to 2 people' }),
    ).toBeDisabled();
    await pressControl('checkbox', /Pepe/);
    await pressControl('button', 'Apply to 1 person');
    await expectSentCommands([{ personIds: ['ana'], optionIds: ['Beef'] }]);
  });

  test.each([
    [
      'the field loses focus',
      () => fireEventAsync(screen.getByLabelText('Allergies'), 'blur'),
    ],
    ['"Done" is pressed', () => pressControl('button', 'Done')],
    ['the user goes back', () => pressControl('button', 'Back')],
    ['another person is selected', () => pressControl('radio', 'Ana')],
    [
      'the app goes to the background',
      () =>
        act(async () =>
          AppState.addEventListener.mock.calls.forEach(([, listener]) =>
            listener('background'),
          ),
        ),
    ],
  ])('free text is saved when %s', async (_, triggerSave) => {
    await renderEventPath(ANSWER_PATH, { commands: [CHOOSE_BEEF, ADD_ANA] });
    await typeText('Allergies', 'Peanuts');
    await triggerSave();
    await expectSentCommands([
      { type: 'setText', personId: GUEST_ID, text: 'Peanuts' },
    ]);
  });

  test('"Done" accepts a required text that is typed but not saved yet', async () => {
    await renderEventPath(ANSWER_PATH, {
      questions: [buildQuestion('Song', {}, { kind: 'text', required: true })],
    });
    await typeText('Song', 'Volare');
    await pressControl('button', 'Done');
    expect(screen.queryByTestId('answer-screen')).toBeNull();
  });

  test('going back with text that is too long asks before discarding it', async () => {
    await renderEventPath(ANSWER_PATH);
    await typeText('Allergies', 'x'.repeat(301));
    await pressControl('button', 'Back');
    expect(
      await screen.findByText('Discard what you typed?'),
    ).toBeOnTheScreen();
  });

  test('Retry sends a parked answer again', async () => {
    callFunction.mockRejectedValueOnce(new RefusalError('serverFault'));
    await renderEventPath(ANSWER_PATH);
    await pressControl('radio', 'Fish');
    expect(
      await screen.findByText('Not sent: Tuti · Main course'),
    ).toBeOnTheScreen();
    await pressControl('button', 'Retry');
    await expectSentCommands([
      { optionIds: ['Fish'] },
      { optionIds: ['Fish'] },
    ]);
  });
});

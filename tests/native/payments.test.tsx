import '@/tests/support/linkedAppMocks';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PaymentsTab } from '@/components/panel/payments/PaymentsTab';
import { DeclarationForm } from '@/components/payments/guest/DeclarationForm';
import { MyPayments } from '@/components/payments/guest/MyPayments';
import { PartyPayments } from '@/components/payments/PartyPayments';
import { resolveConfirmation } from '@/components/ui/confirm';
import { hideToast } from '@/components/ui/showToast';
import { RefusalError } from '@/domain/refusal';
import { callFunction } from '@/lib/firebase/callFunction';
import { buildQuestion } from '@/tests/support/eventContent';
import { buildMemberEvent } from '@/tests/support/memberEvents';
import { buildPayingParty, DECLARED } from '@/tests/support/paymentFixtures';
import { renderWithUi } from '@/tests/support/renderWithUi';

const IBAN = 'ES9121000418450200051332';
const mockEnqueueCommand = jest.fn();
let mockLiveData;

jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async () => true),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@/hooks/useRootNavigation', () => ({
  useRootNavigation: jest.fn(),
}));
jest.mock('@/hooks/useOutboxSelection', () => ({
  useOutboxSelection: () => [],
}));
jest.mock('@/hooks/useUserData', () => ({
  useUserData: () => ({ outbox: { enqueueCommand: mockEnqueueCommand } }),
}));
jest.mock('@/lib/live/sources', () => ({
  liveSources: {
    history: () => 'history',
    administrators: () => 'administrators',
    parties: () => 'parties',
  },
}));
jest.mock('@/hooks/useLive', () => ({
  useLive: (source) =>
    source
      ? { status: 'ready', data: mockLiveData[source] }
      : { status: 'loading' },
}));

function buildOwnParty(paymentFields) {
  return buildPayingParty('Marta', paymentFields, { id: 'party-1' });
}

function renderMyPayments(
  paymentFields,
  { pendingCommands = [], ...eventFields } = {},
) {
  const memberEvent = buildMemberEvent({ role: 'guest', ...eventFields });
  return renderWithUi(
    <MyPayments
      {...memberEvent}
      party={buildOwnParty(paymentFields)}
      pendingCommands={pendingCommands}
    />,
  );
}

/** Renders the form with a method chosen. */
async function renderDeclarationForm(onSubmit) {
  const party = buildOwnParty([{}]);
  await renderWithUi(
    <DeclarationForm
      event={buildMemberEvent().event}
      party={party}
      payments={party.payments}
      onSubmit={onSubmit}
    />,
  );
  await pressControl('Card', 'radio');
}

function renderPartyPayments(paymentFields) {
  return renderWithUi(
    <PartyPayments
      {...buildMemberEvent()}
      party={buildOwnParty(paymentFields)}
    />,
  );
}

function renderPaymentsTab(paymentFields) {
  return renderWithUi(
    <PaymentsTab
      {...buildMemberEvent()}
      parties={[buildOwnParty(paymentFields)]}
    />,
  );
}

/** Presses the last match, which is the one in the topmost sheet. */
function pressControl(name, role = 'button') {
  return fireEventAsync.press(screen.getAllByRole(role, { name }).at(-1));
}

beforeEach(() => {
  jest.clearAllMocks();
  resolveConfirmation(false);
  hideToast();
  mockLiveData = { history: [], administrators: [], parties: [] };
});

describe('My payments', () => {
  test('queues only the items that accept the chosen method', async () => {
    const questions = [
      buildQuestion('transport', { bus: { methods: ['cash'] } }),
    ];
    await renderMyPayments([{}, { optionId: 'bus', label: 'Bus' }], {
      questions,
    });
    await pressControl('Mark all as paid');
    await pressControl('Card', 'radio');
    await pressControl('Mark €35.00 as paid');
    expect(mockEnqueueCommand.mock.lastCall[0].command).toEqual({
      type: 'declarePayments',
      items: [{ paymentId: 'payment-1', amountCents: 3500 }],
      method: 'card',
      note: null,
    });
  });

  test('shows the declared amount in the form', async () => {
    await renderDeclarationForm(jest.fn());
    await pressControl('Mark €35.00 as paid');
    expect(
      screen.getByRole('button', { name: 'Declared €35.00' }),
    ).toBeOnTheScreen();
  });

  test('submits the form only once', async () => {
    const onSubmit = jest.fn();
    await renderDeclarationForm(onSubmit);
    await pressControl(/€35.00/);
    await pressControl(/€35.00/);
    expect(onSubmit).toHaveBeenCalledTimes(1);
  });

  test('requires a method', async () => {
    await renderMyPayments([{}]);
    await pressControl('Mark as paid');
    await pressControl('Mark €35.00 as paid');
    expect(screen.getByText('Choose how you paid.')).toBeOnTheScreen();
    expect(mockEnqueueCommand).not.toHaveBeenCalled();
  });

  test('asks before discarding a typed note', async () => {
    await renderMyPayments([{}]);
    await pressControl('Mark as paid');
    await fireEventAsync.changeText(
      screen.getByLabelText('Note (optional)'),
      'Sent today',
    );
    await pressControl('Close');
    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  });

  test('shows a queued mark as unconfirmed', async () => {
    const pendingCommands = [
      { type: 'declarePayments', items: [{ paymentId: 'payment-1' }] },
    ];
    await renderMyPayments([DECLARED], { pendingCommands });
    expect(screen.getByText('Sending…')).toBeOnTheScreen();
  });

  test('offers no change while the event is cancelled', async () => {
    await renderMyPayments([{}, { ...DECLARED, label: 'Bus' }], {
      status: 'cancelled',
    });
    await pressControl(/^Fish/);
    expect(screen.getByTestId('payment-details')).toBeOnTheScreen();
    expect(
      screen.queryByText(/^Mark|^Take back/, { includeHiddenElements: true }),
    ).toBeNull();
  });

  test('copies the IBAN without spaces', async () => {
    const paymentInstructions = [
      { method: 'transfer', destination: IBAN, collector: null, note: null },
    ];
    await renderMyPayments([{}], { paymentInstructions });
    await pressControl('Copy IBAN');
    expect(setStringAsync).toHaveBeenCalledWith(IBAN);
  });
});

describe("a party's payments", () => {
  test.each([
    ['36', 'That’s more than the €35.00 due.'],
    ['0', 'Enter an amount above zero.'],
    ['ten', 'Enter an amount in figures, like 35 or 15.50.'],
  ])('refuses the partial amount %j', async (amount, expectedError) => {
    await renderPartyPayments([DECLARED]);
    await pressControl('Accept part');
    await fireEventAsync.changeText(
      screen.getByLabelText('Amount received'),
      amount,
    );
    await pressControl('Accept this amount');
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(callFunction).not.toHaveBeenCalled();
  });

  test('keeps the typed reason when a rejection fails', async () => {
    callFunction.mockRejectedValueOnce(new RefusalError('paymentChanged'));
    await renderPartyPayments([DECLARED]);
    await pressControl('Reject');
    await fireEventAsync.changeText(
      screen.getByLabelText('Reason (optional)'),
      'Not received',
    );
    await pressControl('Reject €35.00');
    expect(screen.getByText(/^That payment has changed/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Not received')).toBeOnTheScreen();
  });

  test('names a former administrator in the history', async () => {
    mockLiveData.parties = [buildPayingParty('Olga', [])];
    mockLiveData.history = [
      {
        id: 'entry-1',
        action: 'linkCreated',
        actorId: 'Olga',
        items: [],
        method: null,
        note: null,
        createdAt: 1,
      },
    ];
    await renderPartyPayments([]);
    expect(screen.getByText('Olga created a personal link')).toBeOnTheScreen();
  });
});

describe('the Payments tab', () => {
  test("validates a party's declared payments in one tap", async () => {
    await renderPaymentsTab([DECLARED, {}, DECLARED]);
    await pressControl('Validate €70.00: Marta');
    expect(callFunction).toHaveBeenCalledWith('reviewPayments', {
      eventId: 'event-1',
      review: { type: 'validate', receivedCents: null },
      items: ['payment-1', 'payment-3'].map((paymentId) => ({
        paymentId,
        partyId: 'party-1',
        amountCents: 3500,
      })),
    });
  });

  test('offers no one-tap validation while the row shows an overdue amount', async () => {
    await renderPaymentsTab([DECLARED, { dueAt: 1 }]);
    expect(screen.getByText('Overdue €35.00')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Validate €/ })).toBeNull();
  });

  test('shares the CSV as a file', async () => {
    await renderPaymentsTab([{}]);
    await pressControl('Export CSV');
    await pressControl('Spanish (12,50)', 'radio');
    await pressControl('Export CSV');
    const [uri, options] = shareAsync.mock.lastCall;
    expect(options).toMatchObject({ mimeType: 'text/csv' });
    expect(await new File(uri).text()).toContain('KM001;Fish;Pending');
  });
});

import { mockLiveData } from '@/tests/support/accountMocks';
import {
  act,
  fireEventAsync,
  screen,
  within,
} from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { printAsync } from 'expo-print';
import { AppState, Share } from 'react-native';
import { AddGuestsScreen } from '@/app/stack/AddGuestsScreen';
import { CateringSheetScreen } from '@/app/stack/CateringSheetScreen';
import { ContactsScreen } from '@/app/stack/ContactsScreen';
import { PanelScreen } from '@/app/stack/PanelScreen';
import { PartyScreen } from '@/app/stack/PartyScreen';
import { RemindScreen } from '@/app/stack/RemindScreen';
import { SeatingScreen } from '@/app/stack/SeatingScreen';
import { resolveConfirmation } from '@/components/ui/confirm';
import { lightTheme } from '@/constants/theme';
import { RefusalError } from '@/domain/refusal';
import { callFunction } from '@/lib/firebase/callFunction';
import { mockGuestSession } from '@/tests/support/mockGuestSession';
import { buildParty, SEATED_DINNER } from '@/tests/support/panelFixtures';
import { renderLinkedApp } from '@/tests/support/renderLinkedApp';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async () => true),
}));

const fetchSharedContacts = jest.fn();
Object.assign(jest.requireMock('@/lib/contacts'), { fetchSharedContacts });
Object.assign(jest.requireMock('@/lib/firebase/queries'), {
  buildPartiesQuery: () => 'parties',
  buildHistoryQuery: () => 'history',
});

const SCREENS = {
  Panel: PanelScreen,
  Party: PartyScreen,
  AddGuests: AddGuestsScreen,
  Seating: SeatingScreen,
  Remind: RemindScreen,
  Contacts: ContactsScreen,
  CateringSheet: CateringSheetScreen,
};

beforeEach(() => {
  jest.clearAllMocks();
  resolveConfirmation(false);
  callFunction.mockResolvedValue(null);
  fetchSharedContacts.mockResolvedValue([
    { partyId: 'chema', phone: '+34612345678', email: 'chema@example.com' },
  ]);
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
});

/** Opens `path` as the organizer of a dinner with one joined guest and one listed party. */
async function renderPath(
  path,
  { eventFields = SEATED_DINNER, listedName = 'Pepe' } = {},
) {
  const { event, member } = await mockGuestSession({
    role: 'organizer',
    remindedAt: { answer: null, payment: null },
    ...eventFields,
  });
  mockLiveData.set('administrators', [member]);
  mockLiveData.set('parties', [
    buildParty(event, ['Olga Ortiz'], { id: member.partyId, hasMember: true }),
    buildParty(event, ['Chema'], {
      id: 'chema',
      hasMember: true,
      sharedFullName: 'José Ruiz',
    }),
    buildParty(event, [listedName, 'Ana'], { id: 'listed' }),
  ]);
  await renderLinkedApp(`brindalo:///events/${event.id}/${path}`, SCREENS);
}

async function pressControl(name, role = 'button') {
  await fireEventAsync.press(
    (await screen.findAllByRole(role, { name })).at(-1),
  );
}

describe('Panel', () => {
  test('shows an overdue debt in red', async () => {
    await renderPath('panel', {
      eventFields: {
        attendance: { ...SEATED_DINNER.attendance, payDeadline: 1 },
      },
    });
    expect(
      within(await screen.findByTestId('debtor-list')).getByText('€90.00'),
    ).toHaveStyle({ color: lightTheme.tones.danger.foreground });
  });

  test('leaves out money and seating for an event that uses neither', async () => {
    await renderPath('panel', { eventFields: {} });
    expect(
      await screen.findByText('Nothing needs you right now'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/Expected|Who owes|Seating/)).toBeNull();
  });

  test('labels companions and shows a consented full name in Attendees', async () => {
    await renderPath('panel/attendees');
    expect(await screen.findByText('Ana, with Pepe')).toBeOnTheScreen();
    expect(screen.getByText(/José Ruiz/)).toBeOnTheScreen();
  });

  test('opens a companion’s answers with their party id from Responses', async () => {
    await renderPath('panel/responses');
    await pressControl('By person', 'radio');
    await pressControl('Ana, with Pepe');
    expect(
      await screen.findByText('Answer event-1 listed Ana'),
    ).toBeOnTheScreen();
  });

  test('is closed to a guest', async () => {
    await renderPath('panel', { eventFields: { role: 'guest' } });
    expect(
      await screen.findByText('For administrators only'),
    ).toBeOnTheScreen();
  });
});

describe('Party', () => {
  test('shares a personal link through the system sheet', async () => {
    callFunction.mockResolvedValue({ token: 'abc123', expiresAt: Date.now() });
    await renderPath('parties/listed');
    await pressControl('Personal link');
    await pressControl('Create personal link');
    await pressControl('Share text');
    expect(Share.share).toHaveBeenCalledWith({
      message: expect.stringContaining('https://brindalo.example/p/abc123'),
    });
  });

  test('says why a linked account gets no personal link', async () => {
    callFunction.mockRejectedValue(new RefusalError('partyHasAccount'));
    await renderPath('parties/chema');
    await pressControl('Personal link');
    await pressControl('Create personal link');
    expect(
      await screen.findByText(/This guest has an account/),
    ).toBeOnTheScreen();
  });

  test('saves a companion limit for one party', async () => {
    await renderPath('parties/chema');
    await pressControl('Companion limit');
    await pressControl('Decrease Companions');
    await pressControl('Save');
    expect(callFunction).toHaveBeenCalledWith('setCompanionLimit', {
      eventId: 'event-1',
      partyId: 'chema',
      companionLimit: 4,
    });
  });

  test('stops suggesting a duplicate that is marked as a different person', async () => {
    await renderPath('parties/chema', { listedName: 'José Ruiz' });
    await pressControl('Different people');
    expect(screen.queryByText(/Is this the same person/)).toBeNull();
  });
});

describe('AddGuests', () => {
  beforeEach(async () => {
    await renderPath('add-guests');
    await fireEventAsync.changeText(
      await screen.findByLabelText('Guest’s name'),
      'Rosa',
    );
  });

  test('adds a guest with a named and an unnamed companion', async () => {
    await pressControl('Increase Companions');
    await pressControl('Increase Companions');
    await fireEventAsync.changeText(
      screen.getByLabelText('Companion 2 (name optional)'),
      ' Paco ',
    );
    await pressControl('Add guest');
    expect(callFunction).toHaveBeenCalledWith('addParties', {
      eventId: 'event-1',
      attending: 'yes',
      parties: [
        {
          partyId: expect.any(String),
          name: 'Rosa',
          companionNames: ['Paco'],
          unnamedCompanionCount: 1,
        },
      ],
    });
  });

  test('retries a failed call with the same party id', async () => {
    callFunction.mockRejectedValueOnce(new RefusalError('network'));
    await pressControl('Add guest');
    await screen.findByText(/This needs a connection/);
    await pressControl('Add guest');
    const [firstCall, secondCall] = callFunction.mock.calls;
    expect(secondCall).toEqual(firstCall);
  });

  test('asks before discarding a typed name', async () => {
    await pressControl('Back');
    expect(
      await screen.findByText('Discard what you typed?'),
    ).toBeOnTheScreen();
  });
});

test('Seating keeps the picker open when the table has just filled up', async () => {
  callFunction.mockRejectedValue(new RefusalError('optionFull'));
  await renderPath('seating/table');
  await pressControl('Pepe');
  await pressControl('Table 2', 'radio');
  expect(
    await screen.findByText('That option just filled up'),
  ).toBeOnTheScreen();
});

describe('Remind', () => {
  test('copies the group text to the clipboard', async () => {
    await renderPath('remind');
    await pressControl('Copy text');
    expect(setStringAsync).toHaveBeenCalledWith(
      expect.stringContaining('https://brindalo.example/e/K7M3Q9TXA'),
    );
  });

  test('puts a personal link in the text of a guest who has not joined', async () => {
    callFunction.mockResolvedValue({ token: 'abc123', expiresAt: Date.now() });
    await renderPath('remind');
    await pressControl('Pepe');
    await pressControl('Create personal link');
    expect(await screen.findByTestId('party-reminder-text')).toHaveTextContent(
      /€90\.00.*\/p\/abc123$/,
    );
  });
});

describe('Contacts', () => {
  test.each([
    ['Call Chema', 'tel:+34612345678'],
    ['Email Chema', 'mailto:chema@example.com'],
  ])('"%s" opens %s', async (label, expectedUrl) => {
    await renderPath('contacts');
    await pressControl(label);
    expect(openURL).toHaveBeenCalledWith(expectedUrl);
  });

  test('drops a withdrawn contact when the app returns to the foreground', async () => {
    await renderPath('contacts');
    await screen.findByTestId('contact-row');
    fetchSharedContacts.mockResolvedValue([]);
    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) =>
        listener('active'),
      ),
    );
    expect(screen.getByText('No shared contacts yet')).toBeOnTheScreen();
  });
});

describe('CateringSheet', () => {
  test('prints the sheet’s HTML through expo-print', async () => {
    await renderPath('sheet');
    await pressControl('Print');
    expect(printAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        html: expect.stringContaining('<h2>Everyone · 4 people</h2>'),
      }),
    );
  });

  test.each([
    ['ERR_PRINT_INCOMPLETE', false],
    ['ERR_PRINTING_JOB_FAILED', true],
  ])('reports %s as a failure: %s', async (code, isReported) => {
    printAsync.mockRejectedValueOnce(Object.assign(new Error(code), { code }));
    await renderPath('sheet');
    await pressControl('Print');
    expect(screen.queryByText(/couldn’t be printed/) !== null).toBe(isReported);
  });
});

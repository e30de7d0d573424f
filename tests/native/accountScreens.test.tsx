import { mockLiveData } from '@/tests/support/accountMocks';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { signOut } from 'firebase/auth';
import { AccountScreen } from '@/app/auth/AccountScreen';
import { ResetPasswordScreen } from '@/app/auth/ResetPasswordScreen';
import { DeleteAccountScreen } from '@/app/stack/DeleteAccountScreen';
import { EventNameScreen } from '@/app/stack/EventNameScreen';
import { GuestListScreen } from '@/app/stack/GuestListScreen';
import { HelpScreen } from '@/app/stack/HelpScreen';
import { PrivacyScreen } from '@/app/stack/PrivacyScreen';
import { MainTabs } from '@/app/tabs/MainTabs';
import { resolveConfirmation } from '@/components/ui/confirm';
import { RefusalError } from '@/domain/refusal';
import { signUpWithEmail } from '@/lib/auth/signIn';
import { saveContact } from '@/lib/contacts';
import { DEVICE_OWNER_ID, openDeviceStorage } from '@/lib/deviceStorage';
import { fetchGuestPage } from '@/lib/guestPages';
import { sessionStore } from '@/lib/session';
import { getUserData } from '@/lib/userData';
import { mockGuestSession } from '@/tests/support/mockGuestSession';
import { renderLinkedApp } from '@/tests/support/renderLinkedApp';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'ES' }],
  getCalendars: () => [{ timeZone: 'Europe/Madrid' }],
}));

let member;

beforeEach(async () => {
  jest.clearAllMocks();
  resolveConfirmation(false);
  ({ member } = await mockGuestSession());
});

function renderPath(path) {
  return renderLinkedApp(`brindalo:///${path}`, {
    Start: MainTabs,
    Account: AccountScreen,
    ResetPassword: ResetPasswordScreen,
    DeleteAccount: DeleteAccountScreen,
    EventName: EventNameScreen,
    GuestList: GuestListScreen,
    Help: HelpScreen,
    Privacy: PrivacyScreen,
  });
}

/** A dialog renders last, so its button takes precedence over a namesake on the screen. */
async function pressControl(name, role = 'button') {
  await fireEventAsync.press(
    (await screen.findAllByRole(role, { name })).at(-1),
  );
}

async function typeText(label, text) {
  await fireEventAsync.changeText(
    (await screen.findAllByLabelText(label)).at(-1),
    text,
  );
}

test.each([
  ['privacy', 'Your data stays in the app'],
  ['help', 'How do I join?'],
  ['reset-password', 'Reset your password'],
  ['notices', 'You’re all caught up'],
  ['delete-account', 'Your party, answers and payments are removed.'],
])('/%s shows "%s"', async (path, expectedText) => {
  await renderPath(path);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a refused link shows the reason and keeps what was typed', async () => {
  signUpWithEmail.mockRejectedValueOnce(new RefusalError('signUpQuota'));
  await renderPath('account/link');
  await typeText('Email', 'marta@example.com');
  await typeText('Password', 'correct horse');
  await pressControl('Link account');
  expect(await screen.findByText(/Switch to mobile data/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('marta@example.com')).toBeOnTheScreen();
});

test('a phone without a calling code takes the device’s region', async () => {
  await renderPath('profile');
  await pressControl(/Share my phone/, 'switch');
  await typeText('Phone', '612 34 56 78');
  await pressControl('Save and share');
  await waitFor(() =>
    expect(saveContact).toHaveBeenCalledWith(member.userId, 'phone', {
      value: '+34612345678',
      isShared: true,
    }),
  );
});

test('the Notifications row opens the system settings', async () => {
  await renderPath('profile');
  await pressControl(/Notifications/);
  expect(openSettings).toHaveBeenCalled();
});

test('signing out warns about unsent commands', async () => {
  getUserData().outbox.store.setState({
    items: [{ status: 'queued' }, { status: 'sent' }],
  });
  await renderPath('profile');
  await pressControl(/Sign out/);
  expect(
    await screen.findByText(/1 change hasn’t been sent yet/),
  ).toBeOnTheScreen();
});

test('signing out removes notifications and every stored record', async () => {
  signOut.mockImplementation(async () => sessionStore.setState({ user: null }));
  await openDeviceStorage(DEVICE_OWNER_ID).write('draft', {
    title: 'Surprise party',
  });
  await renderPath('profile');
  await pressControl(/Sign out/);
  await pressControl(/Sign out/);
  await waitFor(() =>
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled(),
  );
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('choosing the full name for an event asks first', async () => {
  await renderPath('events/event-1/name');
  await pressControl(/My full name/, 'radio');
  await pressControl('Save');
  expect(await screen.findByText('Show your full name?')).toBeOnTheScreen();
});

test('going back from an unsaved name asks first', async () => {
  await renderPath('events/event-1/name');
  await pressControl(/My full name/, 'radio');
  await pressControl('Back');
  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('the guest list continues after its last member', async () => {
  const namesake = { ...member, partyId: 'party-2', nameMark: 2 };
  fetchGuestPage.mockResolvedValueOnce({ members: [member], hasMore: true });
  fetchGuestPage.mockResolvedValueOnce({ members: [namesake], hasMore: false });
  await renderPath('events/event-1/guests');
  await pressControl('Show more');
  expect(await screen.findByText('Tuti · 2')).toBeOnTheScreen();
  expect(fetchGuestPage).toHaveBeenLastCalledWith('event-1', member);
});

describe('a Notice whose author is no longer an administrator', () => {
  beforeEach(async () => {
    mockLiveData.set('notices', [
      {
        id: 'notice-1',
        eventId: 'event-1',
        authorId: 'party-9',
        sentAt: Date.now(),
        kind: 'update',
        body: 'Bring a coat',
        changes: [],
      },
    ]);
    await renderPath('notices');
  });

  test('has a neutral byline', async () => {
    expect(await screen.findByText(/from an administrator/)).toBeOnTheScreen();
  });

  test('opens its event when pressed', async () => {
    await pressControl(/Bring a coat/);
    expect(await screen.findByText('Event event-1')).toBeOnTheScreen();
  });
});

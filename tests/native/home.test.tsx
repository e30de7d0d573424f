import '@/tests/support/linkedAppMocks';
import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { WelcomeScreen } from '@/app/auth/WelcomeScreen';
import { HomeScreen } from '@/app/tabs/HomeScreen';
import { useMemberEvents } from '@/hooks/useMemberships';
import { DAY_MS } from '@/tests/support/eventContent';
import { buildMemberEvent } from '@/tests/support/memberEvents';
import { renderLinkedApp } from '@/tests/support/renderLinkedApp';

const NOW = Date.UTC(2027, 0, 8, 12);

jest.mock('@/hooks/useMemberships', () => ({ useMemberEvents: jest.fn() }));
jest.mock('@/hooks/useUnreadNotices', () => ({
  useUnreadNotices: () => [{ eventId: 'wedding' }, { eventId: 'wedding' }],
}));
beforeAll(() => jest.setSystemTime(NOW));

const MEMBER_EVENTS = [
  buildMemberEvent({
    id: 'wedding',
    role: 'guest',
    title: 'The wedding',
    startsAt: NOW + 40 * DAY_MS,
  }),
  buildMemberEvent({
    id: 'dinner',
    dressCode: 'Something red',
    startsAt: NOW + 3 * DAY_MS,
  }),
];

function renderHome(data) {
  useMemberEvents.mockReturnValue({ status: 'ready', data });
  return renderLinkedApp(null, { Start: HomeScreen });
}

async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

test.each([
  ['Create an event', 'CreateEvent'],
  ['Join an event', 'Got an invitation?'],
  ['Continue with email', 'Account signIn'],
])('on Welcome, "%s" leads to %s', async (buttonName, expectedText) => {
  await renderLinkedApp(null, { Start: WelcomeScreen });
  await pressButton(buttonName);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['Create your first event', 'CreateEvent'],
  ['Join with a code', 'Got an invitation?'],
])('on an empty Home, "%s" leads to %s', async (buttonName, expectedText) => {
  await renderHome([]);
  await pressButton(buttonName);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the hero shows the countdown and dress code of the next event', async () => {
  await renderHome(MEMBER_EVENTS);
  expect(await screen.findByTestId('next-event')).toHaveTextContent(
    /In 3 days.*Team dinner.*Dress code: Something red/,
  );
});

test('an attended event shows its status and unread count', async () => {
  await renderHome(MEMBER_EVENTS);
  expect(await screen.findByTestId('attending-events')).toHaveTextContent(
    /The wedding.*Active.*2 new/,
  );
});

test('a row under Organizing opens its event', async () => {
  await renderHome(MEMBER_EVENTS);
  await fireEventAsync.press(
    within(await screen.findByTestId('organizing-events')).getByText(
      'Team dinner',
    ),
  );
  expect(await screen.findByText('Event dinner')).toBeOnTheScreen();
});

test('the floating button’s sheet leads to the wizard', async () => {
  await renderHome(MEMBER_EVENTS);
  await pressButton('Create or join');
  await pressButton(/Create an event/);
  expect(await screen.findByText('CreateEvent')).toBeOnTheScreen();
});

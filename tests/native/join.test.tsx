import '@/tests/support/linkedAppMocks';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { deferredAppStore } from '@/app/navigation/deferredApp';
import { RootNavigator } from '@/app/navigation/RootNavigator';
import { ClaimScreen } from '@/app/stack/ClaimScreen';
import { JoinScreen } from '@/app/stack/JoinScreen';
import { buildEventPreview } from '@/domain/event/buildEventPreview';
import { EMPTY_PLACES } from '@/domain/places/counters';
import { RefusalError } from '@/domain/refusal';
import { ensureSignedIn } from '@/lib/auth/ensureSignedIn';
import { callFunction } from '@/lib/firebase/callFunction';
import { sessionStore } from '@/lib/session';
import { buildMemberEvent } from '@/tests/support/memberEvents';
import { renderLinkedApp } from '@/tests/support/renderLinkedApp';
import { renderWithUi } from '@/tests/support/renderWithUi';

const CODE = 'K7M3Q9TXA';
const LINK = `https://brindalo.example/e/${CODE}`;
const NAME_LABEL = 'What should we call you?';
const preview = buildEventPreview(
  buildMemberEvent().event,
  EMPTY_PLACES,
  Date.now(),
);

function mockLookup(fields = {}) {
  callFunction.mockImplementation(async (name) =>
    name.startsWith('lookup')
      ? { preview, joinedEventId: null, callerNames: null, ...fields }
      : { eventId: 'event-1' },
  );
}

async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

async function typeText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

beforeEach(() => {
  jest.clearAllMocks();
  sessionStore.setState({ isLoading: false, user: null });
  mockLookup();
});

describe('links', () => {
  test.each([LINK, `brindalo://e/${CODE}`])(
    'a cold start from %s shows the invitation',
    async (url) => {
      await renderLinkedApp(url);
      expect(await screen.findByText('Team dinner')).toBeOnTheScreen();
      expect(callFunction.mock.calls).toEqual([
        ['lookupEvent', { code: CODE }],
      ]);
    },
  );

  test('a link that arrives while the app runs shows the invitation', async () => {
    await renderLinkedApp(null);
    await screen.findByText(/^Start/);
    const [, emitUrl] = Linking.addEventListener.mock.lastCall;
    await act(async () => emitUrl({ url: LINK }));
    expect(await screen.findByText('Team dinner')).toBeOnTheScreen();
  });

  test('a launch URL that the system reports late shows the invitation', async () => {
    await renderLinkedApp(
      new Promise((resolve) => setTimeout(() => resolve(LINK), 500)),
    );
    await act(() => jest.advanceTimersByTimeAsync(500));
    expect(await screen.findByText('Team dinner')).toBeOnTheScreen();
  });

  test('Google’s redirect does not navigate', async () => {
    await renderLinkedApp('brindalo://account/signIn');
    await screen.findByText('Account signIn');
    const [, emitUrl] = Linking.addEventListener.mock.lastCall;
    await act(async () =>
      emitUrl({ url: 'com.brindalo.app:/oauthredirect?code=1' }),
    );
    expect(screen.getByText('Account signIn')).toBeOnTheScreen();
  });

  test('the invitation does not wait for the deferred screens', async () => {
    Linking.getInitialURL.mockResolvedValue(LINK);
    deferredAppStore.setState({ app: null });
    await renderWithUi(<RootNavigator />);
    expect(await screen.findByText('Team dinner')).toBeOnTheScreen();
  });

  test('an initial invitation does not wait for the lookup', async () => {
    callFunction.mockReturnValue(new Promise(() => {}));
    const Stack = createNativeStackNavigator();
    await renderWithUi(
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Join" initialParams={{ code: CODE }}>
            {(props) => (
              <JoinScreen
                {...props}
                initialInvitation={{ code: CODE, preview }}
              />
            )}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>,
    );
    expect(screen.getByText('Team dinner')).toBeOnTheScreen();
  });

  test('a personal link is accepted under the name of its party', async () => {
    mockLookup({ isOwnParty: false, partyName: 'Carmen', companionCount: 0 });
    await renderLinkedApp('https://brindalo.example/p/abc', {
      Claim: ClaimScreen,
    });
    await pressButton('Accept the invitation');
    expect(callFunction).toHaveBeenLastCalledWith('claimParty', {
      token: 'abc',
      nameChoice: { name: 'Carmen', isNickname: false },
    });
  });
});

describe('the code field', () => {
  test('a malformed code is explained without a lookup', async () => {
    await renderLinkedApp('brindalo://e');
    await typeText('Invitation code or link', 'K7M3Q0');
    await pressButton('Find the event');
    expect(
      screen.getByText(/A code has 9 letters and digits/),
    ).toBeOnTheScreen();
    expect(callFunction).not.toHaveBeenCalled();
  });

  test('a lookup that failed offline can be repeated without retyping', async () => {
    callFunction.mockRejectedValueOnce(new RefusalError('network'));
    await renderLinkedApp(LINK);
    await screen.findByText(/This needs a connection/);
    await pressButton('Find the event');
    expect(await screen.findByText('Team dinner')).toBeOnTheScreen();
  });
});

describe('the name field', () => {
  test('an empty name creates no account', async () => {
    await renderLinkedApp(LINK);
    await pressButton('Join, I’m going');
    expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
    expect(ensureSignedIn).not.toHaveBeenCalled();
  });

  test('the switch sends the typed name as a nickname', async () => {
    await renderLinkedApp(LINK);
    await typeText(NAME_LABEL, 'Pepe');
    await fireEventAsync.press(
      screen.getByRole('switch', { name: 'This is a nickname' }),
    );
    await pressButton('Not sure');
    expect(callFunction).toHaveBeenLastCalledWith('joinEvent', {
      code: CODE,
      nameChoice: { name: 'Pepe', isNickname: true },
      attending: 'unknown',
    });
  });

  test('the switch does not turn a stored full name into a nickname', async () => {
    mockLookup({
      callerNames: {
        fullName: 'José Pérez',
        nickname: null,
        showNickname: false,
      },
    });
    await renderLinkedApp(LINK);
    await fireEventAsync.press(
      await screen.findByRole('switch', { name: 'This is a nickname' }),
    );
    expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('');
  });

  test('a user who has both names picks one with a chip', async () => {
    mockLookup({
      callerNames: {
        fullName: 'José Pérez',
        nickname: 'Pepe',
        showNickname: true,
      },
    });
    await renderLinkedApp(LINK);
    await fireEventAsync.press(
      await screen.findByRole('radio', { name: 'José Pérez' }),
    );
    await pressButton('Join, I’m going');
    expect(callFunction.mock.lastCall[1].nameChoice).toEqual({
      name: 'José Pérez',
      isNickname: false,
    });
  });
});

test('a cancelled event offers no reply', async () => {
  mockLookup({ preview: { ...preview, status: 'cancelled' } });
  await renderLinkedApp(LINK);
  await screen.findByText('This event is cancelled');
  expect(screen.queryByRole('button', { name: 'Join, I’m going' })).toBeNull();
});

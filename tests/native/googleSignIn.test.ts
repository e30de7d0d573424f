import { exchangeCodeAsync } from 'expo-auth-session';
import Constants from 'expo-constants';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { requestGoogleIdToken } from '@/lib/auth/requestGoogleIdToken';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: jest.requireActual('@/app.config').default },
}));
jest.mock('expo-crypto', () => {
  const { createHash, randomFillSync } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: randomFillSync,
    digestStringAsync: async (_algorithm, text) =>
      createHash('sha256').update(text).digest('base64'),
  };
});
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(),
}));

const CLIENT_IDS = {
  webClientId: 'web-client',
  iosClientId: 'ios-client',
  androidClientId: 'android-client',
};

function mockRedirect(params) {
  openAuthSessionAsync.mockImplementation(async (authUrl, redirectUri) => {
    const state = new URL(authUrl).searchParams.get('state');
    return {
      type: 'success',
      url: `${redirectUri}?${new URLSearchParams({ state, ...params })}`,
    };
  });
}

function getRequestParams() {
  return Object.fromEntries(
    new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams,
  );
}

beforeEach(() => {
  mockRedirect({ code: 'code-1' });
  exchangeCodeAsync.mockResolvedValue({ idToken: 'id-token' });
});

test('asks for a code with PKCE and this platform’s client id', async () => {
  await requestGoogleIdToken(CLIENT_IDS);
  expect(getRequestParams()).toMatchObject({
    client_id: `${Platform.OS}-client`,
    response_type: 'code',
    code_challenge_method: 'S256',
    scope: 'openid email',
  });
});

test('redirects to a scheme that the app registers', async () => {
  await requestGoogleIdToken(CLIENT_IDS);
  expect(getRequestParams().redirect_uri).toBe(
    'com.brindalo.app:/oauthredirect',
  );
  expect(Constants.expoConfig.scheme).toContain('com.brindalo.app');
});

test('exchanges the code and its verifier for the ID token', async () => {
  expect(await requestGoogleIdToken(CLIENT_IDS)).toBe('id-token');
  expect(exchangeCodeAsync.mock.lastCall[0]).toMatchObject({
    code: 'code-1',
    extraParams: { code_verifier: expect.any(String) },
  });
});

test('closing the browser is a cancellation', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  expect(await requestGoogleIdToken(CLIENT_IDS)).toBeNull();
});

test('declining consent is a cancellation', async () => {
  mockRedirect({ error: 'access_denied' });
  expect(await requestGoogleIdToken(CLIENT_IDS)).toBeNull();
});

test('a redirect with another state is refused', async () => {
  mockRedirect({ code: 'code-1', state: 'other' });
  await expect(requestGoogleIdToken(CLIENT_IDS)).rejects.toMatchObject({
    refusal: { code: 'googleFailed' },
  });
});

test('an unreachable token endpoint is a network refusal', async () => {
  exchangeCodeAsync.mockRejectedValue(new TypeError('Network request failed'));
  await expect(requestGoogleIdToken(CLIENT_IDS)).rejects.toMatchObject({
    refusal: { code: 'network' },
  });
});

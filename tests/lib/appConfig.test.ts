import { parseAppConfig } from '@/config/appConfig';

const requiredEnvironment = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project-id',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
  EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: 'auth.example',
  EXPO_PUBLIC_LINK_ORIGIN: 'https://brindalo.example',
};

const parseWith = (overrides) =>
  parseAppConfig({ ...requiredEnvironment, ...overrides });

test('disables Google sign-in and the Android map when their settings are empty', () => {
  const config = parseWith({
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: '',
    EXPO_PUBLIC_ANDROID_MAPS_KEY: '',
  });

  expect(config).toMatchObject({ google: null, hasAndroidMapsKey: false });
});

test('returns the Google client id of each platform', () => {
  const config = parseWith({
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'web',
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios',
    EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: 'android',
  });

  expect(config.google).toEqual({
    webClientId: 'web',
    iosClientId: 'ios',
    androidClientId: 'android',
  });
});

test('rejects an incomplete set of Google client ids', () => {
  expect(() => parseWith({ EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'web' })).toThrow(
    'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID is required',
  );
});

test.each(Object.keys(requiredEnvironment))(
  'names %s when it is missing',
  (name) => {
    expect(() => parseWith({ [name]: undefined })).toThrow(
      `${name} is not set`,
    );
  },
);

test('strips whitespace and a trailing slash from the link origin', () => {
  const config = parseWith({
    EXPO_PUBLIC_LINK_ORIGIN: ' https://brindalo.example/ ',
  });

  expect(config.linkOrigin).toBe('https://brindalo.example');
});

test('rejects a link origin with a path', () => {
  expect(() =>
    parseWith({ EXPO_PUBLIC_LINK_ORIGIN: 'https://brindalo.example/app' }),
  ).toThrow('EXPO_PUBLIC_LINK_ORIGIN must be an origin');
});

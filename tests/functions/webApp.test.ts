import { parseWebSettings } from '@/functions/web/webSettings';
import {
  hostWebApp,
  INDEX_HTML,
  SCRIPT_NAME,
  SCRIPT_SOURCE,
} from '@/tests/support/hostedWebApp';

const FINGERPRINT = Array(32).fill('AB').join(':');
const ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'my-project',
  EXPO_PUBLIC_LINK_ORIGIN: 'https://brindalo.example/',
  APPLE_TEAM_ID: 'ABCDE12345',
  ANDROID_CERTIFICATE_FINGERPRINTS: ` ${FINGERPRINT.toLowerCase()}, `,
};

const { fetchPath } = hostWebApp(parseWebSettings(ENVIRONMENT));

test.each([
  ['gzip, br', 'br'],
  ['gzip', 'gzip'],
  ['identity', null],
])(
  'answers Accept-Encoding "%s" with encoding %s',
  async (acceptEncoding, expectedEncoding) => {
    const response = await fetchPath(`/${SCRIPT_NAME}`, {
      'Accept-Encoding': acceptEncoding,
    });

    expect(response.headers.get('Content-Encoding')).toBe(expectedEncoding);
    expect(await response.text()).toBe(SCRIPT_SOURCE);
  },
);

test('marks a content-hashed file as immutable', async () => {
  const response = await fetchPath(`/${SCRIPT_NAME}`);

  expect(response.headers.get('Cache-Control')).toContain('immutable');
});

test('requires revalidation of the index page', async () => {
  const response = await fetchPath('/');

  expect(response.headers.get('Cache-Control')).toBe('no-cache');
});

test.each(['/profile', '/profile/', '/profile?source=chat.example'])(
  'serves the index page for the client-side route %s',
  async (urlPath) => {
    const response = await fetchPath(urlPath);

    expect(await response.text()).toBe(INDEX_HTML);
  },
);

test('answers 404 for a missing file', async () => {
  const response = await fetchPath('/missing.js');

  expect(response.status).toBe(404);
});

test('sets the security headers', async () => {
  const response = await fetchPath('/');

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'referrer-policy': 'strict-origin',
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'SAMEORIGIN',
  });
});

test('allows no inline or foreign script', async () => {
  const { headers } = await fetchPath('/');

  expect(headers.get('Content-Security-Policy').split(';')).toContain(
    "script-src 'self' 'wasm-unsafe-eval'",
  );
});

test('allows requests to the project’s callables', async () => {
  const { headers } = await fetchPath('/');

  expect(headers.get('Content-Security-Policy')).toMatch(
    /connect-src [^;]*-my-project\.cloudfunctions\.net/,
  );
});

test.each(['/p/0123', '/events/1/panel'])(
  'marks %s noindex',
  async (urlPath) => {
    const { headers } = await fetchPath(urlPath);

    expect(headers.get('X-Robots-Tag')).toContain('noindex');
  },
);

test('serves the iOS app-link file as JSON', async () => {
  const response = await fetchPath('/.well-known/apple-app-site-association');

  expect(response.headers.get('Content-Type')).toContain('application/json');
  expect((await response.json()).applinks.details).toEqual([
    {
      appIDs: ['ABCDE12345.com.brindalo.app'],
      components: [{ '/': '/e/*' }, { '/': '/p/*' }],
    },
  ]);
});

test('serves the Android app-link file', async () => {
  const response = await fetchPath('/.well-known/assetlinks.json');

  expect(await response.json()).toMatchObject([
    {
      target: {
        package_name: 'com.brindalo.app',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});

test.each([
  'APPLE_TEAM_ID',
  'ANDROID_CERTIFICATE_FINGERPRINTS',
  'WEB_PROXY_COUNT',
])('names %s when its value is invalid', (name) => {
  expect(() => parseWebSettings({ ...ENVIRONMENT, [name]: '0' })).toThrow(name);
});

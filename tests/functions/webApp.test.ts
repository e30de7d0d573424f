import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createWebApp } from '@/functions/web/createWebApp';
import { compressDirectory } from '@/scripts/compressDirectory';

const INDEX_HTML =
  '<html><head></head><body><div id="root"></div></body></html>';
const SCRIPT_NAME = 'index-0123456789abcdef0123456789abcdef.js';
const SCRIPT_SOURCE = 'globalThis.isLoaded = true;';

let webRoot;
let server;

function fetchPath(urlPath, headers = {}) {
  return fetch(`http://127.0.0.1:${server.address().port}${urlPath}`, {
    headers,
  });
}

beforeAll(async () => {
  webRoot = await mkdtemp(path.join(tmpdir(), 'web-root-'));
  await writeFile(path.join(webRoot, 'index.html'), INDEX_HTML);
  await writeFile(path.join(webRoot, SCRIPT_NAME), SCRIPT_SOURCE);
  await compressDirectory(webRoot);
  server = createWebApp({ webRoot }).listen(0, '127.0.0.1');
  await once(server, 'listening');
});

afterAll(async () => {
  server.close();
  server.closeAllConnections();
  await rm(webRoot, { recursive: true });
});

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

import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createWebApp } from '@/functions/web/createWebApp';
import { compressDirectory } from '@/scripts/compressDirectory';
import { createScenario } from './createScenario';
import { createMemoryBackend } from './memoryBackend';

export const SCRIPT_NAME = 'index-0123456789abcdef0123456789abcdef.js';
export const SCRIPT_SOURCE = 'globalThis.isLoaded = true;';
export const INDEX_HTML = `<html><head><title>Brindalo</title></head><body><div id="root"></div><script src="/${SCRIPT_NAME}" defer></script></body></html>`;

/** Serves a minimal web build on loopback for the duration of the calling test file. */
export function hostWebApp(settings) {
  const memoryHost = createMemoryBackend();
  const { backend } = memoryHost;
  let webRoot;
  let server;

  beforeAll(async () => {
    webRoot = await mkdtemp(path.join(tmpdir(), 'web-root-'));
    await writeFile(path.join(webRoot, 'index.html'), INDEX_HTML);
    await writeFile(path.join(webRoot, SCRIPT_NAME), SCRIPT_SOURCE);
    await compressDirectory(webRoot);
    server = createWebApp({ backend, webRoot, settings }).listen(
      0,
      '127.0.0.1',
    );
    await once(server, 'listening');
  });

  afterAll(async () => {
    server.close();
    server.closeAllConnections();
    await rm(webRoot, { recursive: true });
  });

  return {
    ...createScenario(memoryHost),
    backend,
    fetchPath: (urlPath, headers = {}) =>
      fetch(`http://127.0.0.1:${server.address().port}${urlPath}`, { headers }),
  };
}

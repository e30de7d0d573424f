import { once } from 'node:events';
import { createServer } from 'node:http';
import { initializeApp } from 'firebase-admin/app';
import {
  DEV_PROJECT_ID,
  LOOPBACK_HOST,
  PREVIEW_PORT,
} from '@/dev/emulatorSettings';
import { PREVIEW_WEB_SETTINGS } from '@/dev/previewSettings';
import { seedSamples, type Samples } from '@/dev/samples/seedSamples';
import type { Backend } from '@/functions/backend';
import { createBackend } from '@/functions/createFunctions';
import { createWebApp } from '@/functions/web/createWebApp';
import { exportWebBuild } from '@/scripts/expo';
import { resolveProjectPath } from '@/scripts/paths';
import {
  checkEmulatorPrerequisites,
  startEmulators,
  type Emulators,
} from './emulators';
import { requireFreePort } from './prerequisites';

type SeededEmulators = { emulators: Emulators; samples: Samples };

export const PREVIEW_WEB_ROOT = resolveProjectPath('dev/dist/web');

export async function checkPreviewPrerequisites(): Promise<void> {
  await checkEmulatorPrerequisites();
  await requireFreePort(PREVIEW_PORT, 'preview server');
}

/** Exports a release web build of the dev entry point to PREVIEW_WEB_ROOT. */
export async function exportPreviewBuild(): Promise<void> {
  await exportWebBuild(resolveProjectPath('dev'));
}

function createPreviewBackend(): Backend {
  const app = initializeApp({ projectId: DEV_PROJECT_ID }, 'preview');
  return createBackend(app, { pushSender: null, fileStore: null });
}

/**
 * Serves the exported build on PREVIEW_PORT with the `web` function's Express
 * app. The Functions emulator would serve it below a path prefix.
 */
export async function servePreviewBuild(
  backend = createPreviewBackend(),
): Promise<void> {
  const server = createServer(
    createWebApp({
      backend,
      webRoot: PREVIEW_WEB_ROOT,
      settings: PREVIEW_WEB_SETTINGS,
    }),
  );
  await once(server.listen(PREVIEW_PORT, LOOPBACK_HOST), 'listening');
}

async function startSeededEmulators(): Promise<SeededEmulators> {
  const emulators = await startEmulators({ mode: 'ephemeral' });
  return { emulators, samples: await seedSamples() };
}

/** Builds and serves the preview on fresh emulators that hold the samples. */
export async function startPreview(): Promise<SeededEmulators> {
  await checkPreviewPrerequisites();
  const [seededEmulators] = await Promise.all([
    startSeededEmulators(),
    exportPreviewBuild(),
  ]);
  await servePreviewBuild();
  return seededEmulators;
}

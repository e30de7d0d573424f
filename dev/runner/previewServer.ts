import { once } from 'node:events';
import { createServer } from 'node:http';
import { LOOPBACK_HOST, PREVIEW_PORT } from '@/dev/emulatorSettings';
import { seedSamples, type Samples } from '@/dev/samples/seedSamples';
import { createWebApp } from '@/functions/web/createWebApp';
import { exportWebBuild, type WebBuildOptions } from '@/scripts/expo';
import { resolveProjectPath } from '@/scripts/paths';
import {
  checkEmulatorPrerequisites,
  startEmulators,
  type Emulators,
} from './emulators';
import { requireFreePort } from './prerequisites';

type SeededEmulators = { emulators: Emulators; samples: Samples };

export async function checkPreviewPrerequisites(): Promise<void> {
  await checkEmulatorPrerequisites();
  await requireFreePort(PREVIEW_PORT, 'preview server');
}

/** Exports a release web build of the dev entry point; returns its directory. */
export function exportPreviewBuild(options: WebBuildOptions): Promise<string> {
  return exportWebBuild(resolveProjectPath('dev'), options);
}

/** Serves `webRoot` on PREVIEW_PORT with the `web` function's Express app. */
export async function servePreviewBuild(webRoot: string): Promise<void> {
  const server = createServer(createWebApp({ webRoot }));
  await once(server.listen(PREVIEW_PORT, LOOPBACK_HOST), 'listening');
}

async function startSeededEmulators(): Promise<SeededEmulators> {
  const emulators = await startEmulators({ mode: 'ephemeral' });
  return { emulators, samples: await seedSamples() };
}

/** Builds and serves the preview on fresh emulators that hold the samples. */
export async function startPreview(
  options: WebBuildOptions,
): Promise<SeededEmulators> {
  await checkPreviewPrerequisites();
  const [webRoot, seededEmulators] = await Promise.all([
    exportPreviewBuild(options),
    startSeededEmulators(),
  ]);
  await servePreviewBuild(webRoot);
  return seededEmulators;
}

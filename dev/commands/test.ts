import { availableParallelism } from 'node:os';
import { startEmulators } from '@/dev/runner/emulators';
import { requireChromium } from '@/dev/runner/prerequisites';
import {
  checkPreviewPrerequisites,
  exportPreviewBuild,
  servePreviewBuild,
} from '@/dev/runner/previewServer';
import { seedSamples } from '@/dev/samples/seedSamples';
import { CommandError, runCommand } from '@/scripts/runCommand';
import { runNodeTool } from '@/scripts/runNodeTool';

const failureMessages: string[] = [];

/** Lets the remaining suites run after one fails. */
function recordFailure(error: unknown): void {
  if (!(error instanceof CommandError)) throw error;
  failureMessages.push(error.message);
}

async function runJestProjects(
  projects: string[],
  workerCount: number,
): Promise<void> {
  await runNodeTool('jest', [
    `--maxWorkers=${workerCount}`,
    '--selectProjects',
    ...projects,
  ]).catch(recordFailure);
}

async function runEmulatorSuites(): Promise<void> {
  await Promise.all([
    exportPreviewBuild(),
    startEmulators({ mode: 'ephemeral' }),
  ]);
  await runJestProjects(['domain', 'emulator'], 1);
  await seedSamples();
  await servePreviewBuild();
  await runNodeTool('playwright', ['test']).catch(recordFailure);
}

runCommand(async () => {
  requireChromium();
  await checkPreviewPrerequisites();

  // One core is left for the other branch.
  const workerCount = Math.max(1, availableParallelism() - 1);
  await Promise.all([
    runEmulatorSuites(),
    runJestProjects(['ios', 'android'], workerCount),
  ]);

  if (failureMessages.length > 0) {
    throw new CommandError(failureMessages.join('\n'));
  }
  console.log('All test suites passed.');
});

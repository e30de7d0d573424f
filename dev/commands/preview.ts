import { PREVIEW_ORIGIN } from '@/dev/emulatorSettings';
import { startPreview } from '@/dev/runner/previewServer';
import { printSummary } from '@/dev/runner/printSummary';
import { runCommand } from '@/scripts/runCommand';

runCommand(async () => {
  const { emulators, samples } = await startPreview();
  printSummary({
    addresses: [PREVIEW_ORIGIN],
    samples,
    logPath: emulators.logPath,
  });
  await emulators.waitForFailure();
});

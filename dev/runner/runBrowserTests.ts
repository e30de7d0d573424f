import { runNodeTool } from '@/scripts/runNodeTool';
import { requireChromium } from './prerequisites';
import { startPreview } from './previewServer';

/** Starts the preview and runs `playwright test` against it. */
export async function runBrowserTests(playwrightArgs: string[]): Promise<void> {
  requireChromium();
  if (!playwrightArgs.includes('--list')) {
    await startPreview();
  }
  await runNodeTool('playwright', ['test', ...playwrightArgs]);
}

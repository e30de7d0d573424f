import { defineConfig } from '@playwright/test';
import { PREVIEW_ORIGIN } from '@/dev/emulatorSettings';
import { getChromiumOptions } from '@/dev/runner/chromiumOptions';
import { resolveProjectPath } from '@/scripts/paths';

const isCi = Boolean(process.env.CI);

export default defineConfig({
  outputDir: resolveProjectPath('test-results'),
  reporter: 'list',
  forbidOnly: isCi,
  retries: isCi ? 2 : 0,
  // A worker often waits for the emulators, so three keep two cores busy.
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_ORIGIN,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Madrid',
    // Without a GPU, animations are expensive. The specs that cover them turn them on.
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    trace: 'on-first-retry',
    // The headless shell opens a context faster, but has no camera permissions.
    launchOptions: getChromiumOptions(process.env.CHROMIUM_SHELL_PATH),
  },
  projects: [
    // Runs the screen walks with axe-core in place of screenshots. `--grep`
    // also matches project names, so the name tags each of its tests.
    // It comes first, so that the run does not end on one long walk.
    {
      name: '@a11y',
      testDir: 'tests/screens',
      testMatch: '*.screens.ts',
      metadata: { isAccessibilityAudit: true },
    },
    { name: 'e2e', testDir: 'tests/e2e' },
  ],
});

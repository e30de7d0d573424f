import { runBrowserTests } from '@/dev/runner/runBrowserTests';
import { runCommand } from '@/scripts/runCommand';

const playwrightArgs = process.argv.slice(2);
const hasVariant = playwrightArgs.some((arg) => arg.startsWith('--project'));

runCommand(() =>
  runBrowserTests([
    '--config=tests/screens/playwright.config.ts',
    ...playwrightArgs,
    ...(hasVariant ? [] : ['--project=phone']),
  ]),
);

import { runBrowserTests } from '@/dev/runner/runBrowserTests';
import { runCommand } from '@/scripts/runCommand';

runCommand(() => runBrowserTests(process.argv.slice(2)));

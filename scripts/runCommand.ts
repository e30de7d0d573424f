import { constants } from 'node:os';

type Cleanup = () => Promise<unknown>;

const TERMINATION_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

const cleanups: Cleanup[] = [];
const shutdownController = new AbortController();

/** Aborted once the command has begun to shut down. */
export const shutdownSignal = shutdownController.signal;

/** An expected failure, printed as its message without a stack trace. */
export class CommandError extends Error {}

/** Cleanups run in reverse registration order before the process exits. */
export function registerCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

async function shutDown(exitCode: number): Promise<void> {
  if (shutdownSignal.aborted) return;
  shutdownController.abort();
  while (cleanups.length > 0) {
    await cleanups.pop()?.().catch(console.error);
  }
  process.exit(exitCode);
}

/**
 * Runs `main` as the body of an npm script. The registered cleanups run when
 * `main` settles or a termination signal arrives, and then the process exits.
 */
export function runCommand(main: () => Promise<void>): void {
  for (const signal of TERMINATION_SIGNALS) {
    process.on(signal, () => void shutDown(128 + constants.signals[signal]));
  }
  main().then(
    () => shutDown(0),
    (error: unknown) => {
      if (shutdownSignal.aborted) return;
      console.error(error instanceof CommandError ? error.message : error);
      return shutDown(1);
    },
  );
}

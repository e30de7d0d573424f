import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { context } from 'esbuild';
import {
  DEV_PROJECT_ID,
  EMULATOR_ENVIRONMENT,
  EMULATOR_PORTS,
  LOOPBACK_HOST,
} from '@/dev/emulatorSettings';
import productionConfig from '@/firebase.json';
import { getFunctionsBuildOptions } from '@/scripts/functionsBuildOptions';
import { resolveProjectPath } from '@/scripts/paths';
import {
  CommandError,
  registerCleanup,
  shutdownSignal,
} from '@/scripts/runCommand';
import {
  requireFirebaseCli,
  requireFreePort,
  requireJava,
} from './prerequisites';

type EmulatorOptions = {
  /**
   * `persistent` keeps data between runs and reloads edited functions;
   * `ephemeral` starts empty and saves nothing.
   */
  mode: 'persistent' | 'ephemeral';
  host?: string;
  /** Defaults to every key of EMULATOR_PORTS. */
  emulatorNames?: string[];
};

export type Emulators = {
  logPath: string;
  /** Rejects when the emulators exit; never resolves. */
  waitForFailure: () => Promise<never>;
};

const FUNCTIONS_DIRECTORY = 'dev/functions';
const PRELOAD_PATH = require.resolve('./disableKeepAlive.js');
const READY_MESSAGE = 'All emulators ready';

async function bundleDevFunctions(shouldWatch: boolean): Promise<void> {
  const bundler = await context(getFunctionsBuildOptions(FUNCTIONS_DIRECTORY));
  await bundler.rebuild();
  await (shouldWatch ? bundler.watch() : bundler.dispose());
}

/** The file is in the root because the CLI rejects paths outside its directory. */
async function writeEmulatorConfig(host: string): Promise<string> {
  const configPath = resolveProjectPath('firebase.emulators.json');
  const config = {
    firestore: productionConfig.firestore,
    functions: { source: FUNCTIONS_DIRECTORY, ignore: ['*.ts'] },
    emulators: {
      auth: { host, port: EMULATOR_PORTS.auth },
      firestore: { host, port: EMULATOR_PORTS.firestore },
      functions: { host, port: EMULATOR_PORTS.functions },
      ui: { enabled: false },
      // Tests isolate their data under project ids of their own.
      singleProjectMode: false,
    },
  };
  await writeFile(configPath, JSON.stringify(config, null, 2));
  return configPath;
}

/** Resolves to whether `output` printed READY_MESSAGE before it closed. */
function waitUntilReady(output: Readable): Promise<boolean> {
  return new Promise((resolve) => {
    createInterface({ input: output })
      .on('line', (line) => {
        if (line.includes(READY_MESSAGE)) resolve(true);
      })
      .on('close', () => resolve(false));
  });
}

/** Throws a CommandError if a prerequisite is missing or a port is in use. */
export async function checkEmulatorPrerequisites(): Promise<void> {
  requireFirebaseCli();
  requireJava();
  for (const [name, port] of Object.entries(EMULATOR_PORTS)) {
    await requireFreePort(port, `${name} emulator`);
  }
}

/**
 * Starts the Auth, Firestore and Functions emulators, and points this
 * process's Admin SDK at them. They stop when the command exits.
 */
export async function startEmulators({
  mode,
  host = LOOPBACK_HOST,
  emulatorNames = Object.keys(EMULATOR_PORTS),
}: EmulatorOptions): Promise<Emulators> {
  console.log('Starting the Firebase emulators…');
  const isPersistent = mode === 'persistent';
  const stateDirectory = resolveProjectPath('dev/.emulators', mode);
  const logPath = path.join(stateDirectory, 'emulators.log');
  const dataDirectory = path.join(stateDirectory, 'data');
  await mkdir(stateDirectory, { recursive: true });
  await bundleDevFunctions(isPersistent);

  const args = [
    'emulators:start',
    `--only=${emulatorNames.join(',')}`,
    `--project=${DEV_PROJECT_ID}`,
    `--config=${await writeEmulatorConfig(host)}`,
    // Serves all functions in sequence from one process, instead of
    // cold-starting a process per function and per concurrent call. The
    // debug port is bound to loopback for either host.
    '--inspect-functions',
    ...(isPersistent ? [`--import=${dataDirectory}`, '--export-on-exit'] : []),
  ];
  shutdownSignal.throwIfAborted();
  // Detached, so that Ctrl-C reaches the CLI once, from the cleanup below. A
  // second SIGINT would skip the data export and orphan the Java process.
  const child = spawn(requireFirebaseCli(), args, {
    cwd: stateDirectory,
    detached: true,
    env: {
      ...process.env,
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --require "${PRELOAD_PATH}"`,
    },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const logStream = createWriteStream(logPath);
  child.stdout.pipe(logStream, { end: false });
  child.stderr.pipe(logStream, { end: false });

  const exited = once(child, 'exit');
  const readiness = waitUntilReady(child.stdout);
  registerCleanup(async () => {
    console.log('Stopping the Firebase emulators…');
    // An export during startup would replace the saved data with a partial copy.
    await readiness;
    child.kill('SIGINT');
    await exited;
  });

  if (!(await readiness)) {
    throw new CommandError(
      `The Firebase emulators failed to start. See ${logPath}`,
    );
  }
  Object.assign(process.env, EMULATOR_ENVIRONMENT);

  return {
    logPath,
    waitForFailure: async () => {
      await exited;
      throw new CommandError(`The Firebase emulators exited. See ${logPath}`);
    },
  };
}

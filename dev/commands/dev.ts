import { networkInterfaces } from 'node:os';
import { setTimeout } from 'node:timers/promises';
import { DEV_SERVER_PORT, LOOPBACK_HOST } from '@/dev/emulatorSettings';
import {
  checkEmulatorPrerequisites,
  startEmulators,
} from '@/dev/runner/emulators';
import { isPortInUse, requireFreePort } from '@/dev/runner/prerequisites';
import { printSummary } from '@/dev/runner/printSummary';
import { seedSamples } from '@/dev/samples/seedSamples';
import { runExpo } from '@/scripts/expo';
import { resolveProjectPath } from '@/scripts/paths';
import { CommandError, runCommand } from '@/scripts/runCommand';

const LAN_FLAG = '--lan';
const ALL_INTERFACES_HOST = '0.0.0.0';
const POLL_INTERVAL_MS = 200;

function getLanAddress(): string {
  const address =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    Object.values(networkInterfaces())
      .flat()
      .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address) {
    throw new CommandError(
      `${LAN_FLAG} needs a network interface with an IPv4 address.`,
    );
  }
  return address;
}

function runDevServer(lanAddress: string | null): Promise<void> {
  return runExpo(
    [
      'start',
      `--port=${DEV_SERVER_PORT}`,
      lanAddress ? '--lan' : '--localhost',
    ],
    {
      workingDirectory: resolveProjectPath('dev'),
      environment: {
        // Metro cannot serve lazy chunks from outside the project directory.
        EXPO_NO_METRO_LAZY: '1',
        REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress ?? LOOPBACK_HOST,
      },
    },
  );
}

async function runBackend(lanAddress: string | null): Promise<void> {
  const emulators = await startEmulators({
    mode: 'persistent',
    host: lanAddress ? ALL_INTERFACES_HOST : LOOPBACK_HOST,
  });
  const samples = await seedSamples();
  while (!(await isPortInUse(DEV_SERVER_PORT))) {
    await setTimeout(POLL_INTERVAL_MS);
  }

  const addresses = [`http://localhost:${DEV_SERVER_PORT}`];
  if (lanAddress) {
    addresses.push(`exp://${lanAddress}:${DEV_SERVER_PORT}  (Expo Go)`);
  }
  printSummary({ addresses, samples, logPath: emulators.logPath });
  await emulators.waitForFailure();
}

runCommand(async () => {
  const args = process.argv.slice(2);
  const unknownArg = args.find((arg) => arg !== LAN_FLAG);
  if (unknownArg) {
    throw new CommandError(
      `Unknown argument "${unknownArg}". Usage: npm run dev [-- ${LAN_FLAG}]`,
    );
  }
  const lanAddress = args.includes(LAN_FLAG) ? getLanAddress() : null;

  await checkEmulatorPrerequisites();
  await requireFreePort(DEV_SERVER_PORT, 'Expo dev server');
  await Promise.race([runDevServer(lanAddress), runBackend(lanAddress)]);
});

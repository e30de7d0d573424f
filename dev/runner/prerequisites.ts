import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import which from 'which';
import { CommandError } from '@/scripts/runCommand';

export function requireFirebaseCli(): string {
  const executablePath = which.sync('firebase', { nothrow: true });
  if (!executablePath) {
    throw new CommandError(
      'The Firebase CLI is not on PATH. Install it with "npm install -g firebase-tools@14".',
    );
  }
  return executablePath;
}

export function requireJava(): void {
  // macOS has a `java` stub on PATH even when no runtime is installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new CommandError(
      'Java is not on PATH. The Firestore emulator needs Java 17 or later.',
    );
  }
}

export function requireChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;

  const candidates = configuredPath
    ? [configuredPath]
    : ['chromium', 'chromium-browser', 'google-chrome'];
  const executablePath = candidates
    .map((candidate) => which.sync(candidate, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new CommandError(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

export async function isPortInUse(port: number): Promise<boolean> {
  const socket = connect({ port, host: 'localhost' });
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function requireFreePort(
  port: number,
  serverName: string,
): Promise<void> {
  if (await isPortInUse(port)) {
    throw new CommandError(
      `Port ${port} (${serverName}) is in use. Stop the process that listens on it, such as another "npm run dev".`,
    );
  }
}

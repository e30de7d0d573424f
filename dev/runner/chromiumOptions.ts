import type { LaunchOptions } from '@playwright/test';
import { LOOPBACK_HOST } from '@/dev/emulatorSettings';
import { requireChromium } from './prerequisites';

/** Options for a Chromium that resolves only loopback hosts. */
export function getChromiumOptions(): LaunchOptions {
  return {
    executablePath: requireChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--no-proxy-server',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE ${LOOPBACK_HOST}`,
    ],
  };
}

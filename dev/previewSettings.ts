import { DEFAULT_PROXY_COUNT } from '@/functions/clientAddress';
import type { WebSettings } from '@/functions/web/webSettings';
import {
  EMULATOR_PORTS,
  LOOPBACK_HOST,
  PREVIEW_ORIGIN,
} from './emulatorSettings';

/** The `web` function's settings on the emulators. The app identities are samples. */
export const PREVIEW_WEB_SETTINGS: WebSettings = {
  linkOrigin: PREVIEW_ORIGIN,
  connectOrigins: [LOOPBACK_HOST, 'localhost'].flatMap((host) =>
    Object.values(EMULATOR_PORTS).map((port) => `http://${host}:${port}`),
  ),
  proxyCount: DEFAULT_PROXY_COUNT,
  appleTeamId: 'DEMOTEAM00',
  androidFingerprints: [Array(32).fill('00').join(':')],
};

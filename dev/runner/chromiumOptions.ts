import type { LaunchOptions } from '@playwright/test';
import { LOOPBACK_HOST } from '@/dev/emulatorSettings';
import { requireChromium } from './prerequisites';

/** This switch replaces Playwright's own, so it repeats the entries that the tests rely on. */
const DISABLED_CHROMIUM_FEATURES = [
  // Each of these starts a renderer for the browser's own interface in every context.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  // Starts a renderer for a second site, which no context opens.
  'SpareRendererForSitePerProcess',
  // From Playwright's list.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

/** Options for a Chromium that resolves only loopback hosts. */
export function getChromiumOptions(
  executablePath = requireChromium(),
): LaunchOptions {
  return {
    executablePath,
    args: [
      `--disable-features=${DISABLED_CHROMIUM_FEATURES.join(',')}`,
      '--disable-gpu',
      '--disable-quic',
      '--no-proxy-server',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE ${LOOPBACK_HOST}`,
    ],
  };
}

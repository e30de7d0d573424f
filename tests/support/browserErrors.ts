import type { BrowserContext, ConsoleMessage } from '@playwright/test';
import { EMULATOR_PORTS, PREVIEW_PORT } from '@/dev/emulatorSettings';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
const REFUSING_URL_PARTS = [
  `:${EMULATOR_PORTS.auth}/`,
  `:${EMULATOR_PORTS.functions}/`,
  `:${PREVIEW_PORT}/e/`,
];

/** What Chromium logs when a request cannot be completed. */
export const NETWORK_FAILURE_PATTERNS = [
  /net::ERR_/,
  // After a failure Firestore's SDK tries to load this image from Google; the content security policy blocks it.
  /cleardot\.gif.*Content Security Policy/,
];

/** Auth, callables and the invitation page refuse with HTTP 4xx, which Chromium itself always logs. */
function isRefusalResponse(message: ConsoleMessage) {
  return (
    /^Failed to load resource: .* status of 4\d\d/.test(message.text()) &&
    REFUSING_URL_PARTS.some((part) => message.location().url.includes(part))
  );
}

function isExternalUrl(url: string) {
  const { hostname } = new URL(url);
  return hostname !== '' && !LOOPBACK_HOSTNAMES.includes(hostname);
}

/**
 * Calls `onError` for each console error, uncaught exception and request to a
 * non-loopback host in any page of `context`.
 */
export function watchBrowserErrors(
  context: BrowserContext,
  onError: (description: string) => void,
) {
  context.on('console', (message) => {
    if (message.type() === 'error' && !isRefusalResponse(message)) {
      onError(`Console error: ${message.text()} (${message.location().url})`);
    }
  });
  context.on('weberror', (webError) => {
    const error = webError.error();
    onError(`Uncaught exception: ${error.stack || error.message}`);
  });
  context.on('request', async (request) => {
    if (!isExternalUrl(request.url())) return;
    await Promise.allSettled([request.response()]);
    // A request that the content security policy blocks is never sent, and logs a console error instead.
    if (request.failure()?.errorText !== 'csp') {
      onError(`External request: ${request.url()}`);
    }
  });
}

import type { IncomingMessage } from 'node:http';

/** Google's front end is the only proxy before a function's own address. */
export const DEFAULT_PROXY_COUNT = 1;

/**
 * Returns the address that the outermost of `proxyCount` trusted proxies saw.
 * Each proxy appends to X-Forwarded-For, so earlier entries, including the one
 * that the Functions runtime reports as `request.ip`, come from the client.
 */
export function getClientAddress(
  { headers, socket }: IncomingMessage,
  proxyCount = DEFAULT_PROXY_COUNT,
): string {
  const forwardedAddresses = String(headers['x-forwarded-for'] ?? '').split(
    ',',
  );
  const [address = ''] = forwardedAddresses.slice(-proxyCount);
  return address.trim() || (socket.remoteAddress ?? '');
}

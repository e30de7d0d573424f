import { randomInt } from 'node:crypto';
import { LIMITS } from '@/constants/limits';
import {
  findEventCode,
  generateEventCode,
} from '@/domain/invitation/eventCode';
import { RefusalError } from '@/domain/refusal';
import type { EventScope, RequestContext } from '@/functions/backend';
import { getDocument } from '@/functions/store/database';
import { serverPaths } from '@/functions/store/serverDocuments';

// Counted in each instance's memory, so that no address is stored and a wrong code costs no write.
const wrongCodeCounts = new Map<string, number>();
let windowStartedAt = 0;

function countWrongCode(ipAddress: string, now: number): number {
  if (now - windowStartedAt > LIMITS.wrongCodeWindowMs) {
    wrongCodeCounts.clear();
    windowStartedAt = now;
  }
  const count = (wrongCodeCounts.get(ipAddress) ?? 0) + 1;
  wrongCodeCounts.set(ipAddress, count);
  return count;
}

/** Finds the event for a typed or pasted code. A right code is never rate-limited: an office shares one address. */
export async function resolveCode(
  text: string,
  { backend, ipAddress }: RequestContext,
): Promise<{ code: string; eventId: string }> {
  const code = findEventCode(text);
  const entry =
    code === null
      ? null
      : await getDocument(backend.database, serverPaths.code(code));
  if (code !== null && entry) return { code, eventId: entry.eventId };
  const isLimited =
    countWrongCode(ipAddress, backend.getNow()) > LIMITS.wrongCodesPerWindow;
  throw new RefusalError(isLimited ? 'tooManyAttempts' : 'codeNotFound');
}

/** Generates a code that no event has and stages it for this one. */
export async function reserveCode({
  unit,
  eventId,
}: EventScope): Promise<string> {
  let code = generateEventCode(randomInt);
  while (await unit.get(serverPaths.code(code)))
    code = generateEventCode(randomInt);
  unit.set(serverPaths.code(code), { eventId });
  return code;
}

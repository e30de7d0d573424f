import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** Returns a random UUID. `crypto.randomUUID` is missing on a page served over plain HTTP. */
export function createId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}

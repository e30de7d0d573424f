import type { EmbeddedInvitation } from '@/types/embeddedInvitation';

/** Only the web build starts from a server-rendered page. */
export function readEmbeddedInvitation(): EmbeddedInvitation | undefined {
  return undefined;
}

import { EMBEDDED_INVITATION_ID } from '@/constants/invitationPage';
import type { EmbeddedInvitation } from '@/types/embeddedInvitation';

/** Returns the invitation that the `web` function rendered into this page, if any. */
export function readEmbeddedInvitation(): EmbeddedInvitation | undefined {
  const json = document.getElementById(EMBEDDED_INVITATION_ID)?.textContent;
  return json ? JSON.parse(json) : undefined;
}

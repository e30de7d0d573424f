import { findEventCode } from '@/domain/invitation/eventCode';

export type InvitationKey =
  { kind: 'code'; code: string } | { kind: 'personalLink'; token: string };

const PERSONAL_LINK_PATH = /(?:\/|%2F)p(?:\/|%2F)([a-f\d]{32})\b/i;
const INVITATION_URL =
  /^(?:https?:\/\/[^\s/]+\/|brindalo:\/{2,3})[ep]\/[a-z\d]+\/?(?:[?#]\S*)?$/i;

/** Finds a personal link or an event code in typed or pasted text. */
export function findInvitationKey(text: string): InvitationKey | null {
  const token = PERSONAL_LINK_PATH.exec(text)?.[1];
  if (token) return { kind: 'personalLink', token: token.toLowerCase() };
  const code = findEventCode(text);
  return code === null ? null : { kind: 'code', code };
}

/** Accepts only an invitation URL, so that the text of a foreign QR code, such as a Wi-Fi password, is never sent as a code. */
export function parseInvitationQr(text: string): InvitationKey | null {
  return INVITATION_URL.test(text.trim()) ? findInvitationKey(text) : null;
}

export function buildPersonalLink(origin: string, token: string): string {
  return `${origin}/p/${token}`;
}

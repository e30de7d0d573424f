import { createHash } from 'node:crypto';
import { RefusalError } from '@/domain/refusal';
import type { Backend, EventScope } from '@/functions/backend';
import { getDocument } from '@/functions/store/database';
import {
  PERSONAL_LINKS_PATH,
  serverPaths,
  type PersonalLink,
} from '@/functions/store/serverDocuments';

export function hashLinkToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export async function requirePersonalLink(
  { database }: Backend,
  token: string,
): Promise<PersonalLink> {
  const link = await getDocument(
    database,
    serverPaths.personalLink(hashLinkToken(token)),
  );
  if (!link) throw new RefusalError('linkInvalid');
  return link;
}

export function isLinkUsable(link: PersonalLink, now: number): boolean {
  return !link.isUsed && now <= link.expiresAt;
}

export async function deletePersonalLinks(
  { unit, eventId }: EventScope,
  partyId: string,
): Promise<void> {
  const links = await unit.findAll(PERSONAL_LINKS_PATH, {
    field: 'partyId',
    operator: '==',
    value: partyId,
  });
  // A party id is unique only within its event.
  for (const link of links)
    if (link.eventId === eventId)
      unit.delete(serverPaths.personalLink(link.id));
}

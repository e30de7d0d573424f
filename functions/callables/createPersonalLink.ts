import { randomBytes } from 'node:crypto';
import { LIMITS } from '@/constants/limits';
import type { UseCase } from '@/functions/backend';
import { runAsMember } from '@/functions/shared/access';
import {
  findPartyMember,
  requireActiveParty,
} from '@/functions/shared/documents';
import { addHistoryEntry } from '@/functions/shared/history';
import { assertTransferable } from '@/functions/shared/members';
import {
  deletePersonalLinks,
  hashLinkToken,
} from '@/functions/shared/personalLinks';
import { serverPaths } from '@/functions/store/serverDocuments';

const TOKEN_BYTE_COUNT = 16;

/** A new link revokes the party's earlier ones. */
export const createPersonalLink: UseCase<'createPersonalLink'> = (
  { eventId, partyId },
  context,
) =>
  runAsMember(context, eventId, 'administrator', async (scope) => {
    const party = await requireActiveParty(scope, partyId);
    await assertTransferable(scope, await findPartyMember(scope, party));
    await deletePersonalLinks(scope, partyId);

    const token = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
    const id = hashLinkToken(token);
    const expiresAt = scope.now + LIMITS.personalLinkLifetimeMs;
    scope.unit.set(serverPaths.personalLink(id), {
      id,
      eventId,
      partyId,
      expiresAt,
      isUsed: false,
    });
    addHistoryEntry(scope, {
      action: 'linkCreated',
      partyId,
      actorId: scope.member.partyId,
    });
    return { token, expiresAt };
  });

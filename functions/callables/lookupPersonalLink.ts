import { documentPaths } from '@/domain/documentPaths';
import { RefusalError } from '@/domain/refusal';
import type { UseCase } from '@/functions/backend';
import { loadInvitation } from '@/functions/shared/invitations';
import {
  isLinkUsable,
  requirePersonalLink,
} from '@/functions/shared/personalLinks';
import { getDocument } from '@/functions/store/database';

export const lookupPersonalLink: UseCase<'lookupPersonalLink'> = async (
  { token },
  context,
) => {
  const { backend, caller } = context;
  const link = await requirePersonalLink(backend, token);
  const [party, member] = await Promise.all([
    getDocument(
      backend.database,
      documentPaths.party(link.eventId, link.partyId),
    ),
    caller &&
      getDocument(
        backend.database,
        documentPaths.member(link.eventId, caller.userId),
      ),
  ]);
  // The guest who used the link can open it again to get back to the event.
  const isOwnParty = member?.partyId === link.partyId;
  if (
    party?.status !== 'active' ||
    !(isOwnParty || isLinkUsable(link, backend.getNow()))
  ) {
    throw new RefusalError('linkInvalid');
  }
  return {
    ...(await loadInvitation(link.eventId, context)),
    isOwnParty,
    partyName: party.persons[0].name,
    companionCount: party.persons.length - 1,
  };
};

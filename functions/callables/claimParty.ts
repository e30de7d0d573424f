import { documentPaths } from '@/domain/documentPaths';
import { RefusalError } from '@/domain/refusal';
import { isAdministrator } from '@/domain/members/roles';
import type { UseCase } from '@/functions/backend';
import { requireExistingCaller } from '@/functions/shared/access';
import { findPartyMember } from '@/functions/shared/documents';
import { runEventOperation } from '@/functions/shared/eventOperations';
import { addHistoryEntry } from '@/functions/shared/history';
import {
  assertTransferable,
  attachMember,
  detachMember,
  loadPartyToRejoin,
} from '@/functions/shared/members';
import { saveParty } from '@/functions/shared/parties';
import { absorbParty } from '@/functions/shared/partyRecords';
import {
  isLinkUsable,
  requirePersonalLink,
} from '@/functions/shared/personalLinks';
import {
  assertBelowEventLimit,
  ensureProfile,
} from '@/functions/shared/profiles';
import { serverPaths } from '@/functions/store/serverDocuments';

/** Hands the link's party to the caller. If the caller already has a party, the two are merged. */
export const claimParty: UseCase<'claimParty'> = async (
  { token, nameChoice },
  context,
) => {
  const caller = await requireExistingCaller(context);
  const { id: linkId, eventId } = await requirePersonalLink(
    context.backend,
    token,
  );

  return runEventOperation(
    context.backend,
    { eventId, userId: caller.userId },
    async (scope) => {
      const { unit, now } = scope;
      const link = await unit.get(serverPaths.personalLink(linkId));
      const linkedParty =
        link && (await unit.get(documentPaths.party(eventId, link.partyId)));
      const member = await unit.get(
        documentPaths.member(eventId, caller.userId),
      );
      if (!link || linkedParty?.status !== 'active')
        throw new RefusalError('linkInvalid');
      if (member?.partyId === linkedParty.id) return { eventId };
      if (!isLinkUsable(link, now)) throw new RefusalError('linkInvalid');
      // An administrator who tries out a link must not absorb the guest's party.
      if (member && isAdministrator(member))
        throw new RefusalError('linkForGuest');

      const formerMember = await findPartyMember(scope, linkedParty);
      await assertTransferable(scope, formerMember);
      if (formerMember) await detachMember(unit, formerMember);

      const profile = await ensureProfile(unit, caller, now);
      assertBelowEventLimit(profile, eventId);
      const party = member
        ? await absorbParty(
            scope,
            await loadPartyToRejoin(scope, member),
            linkedParty,
            member.partyId,
          )
        : linkedParty;
      // An active member keeps the name that they already show in this event.
      if (member && !member.removed) await saveParty(scope, party);
      else
        await attachMember(scope, {
          profile,
          party,
          role: 'guest',
          nameChoice,
        });
      unit.set(serverPaths.personalLink(linkId), {
        ...link,
        partyId: party.id,
        isUsed: true,
      });
      addHistoryEntry(scope, {
        action: 'linkUsed',
        partyId: party.id,
        actorId: party.id,
      });
      return { eventId };
    },
  );
};

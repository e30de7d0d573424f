import { randomUUID } from 'node:crypto';
import { FORMAT_VERSION } from '@/constants/storageFormat';
import { documentPaths } from '@/domain/documentPaths';
import { EMPTY_PLACES } from '@/domain/places/counters';
import { RefusalError } from '@/domain/refusal';
import type { UseCase } from '@/functions/backend';
import { requireExistingCaller } from '@/functions/shared/access';
import { reserveCode } from '@/functions/shared/codes';
import { requirePlaces } from '@/functions/shared/documents';
import {
  assertOwnsMenuPdf,
  getPurgeJobPath,
  saveEventContent,
} from '@/functions/shared/eventEdits';
import { runEventOperation } from '@/functions/shared/eventOperations';
import { attachMember } from '@/functions/shared/members';
import { applyCommands, buildParty } from '@/functions/shared/parties';
import {
  assertBelowEventLimit,
  ensureProfile,
} from '@/functions/shared/profiles';

export const createEvent: UseCase<'createEvent'> = async (
  { eventId, content, nameChoice },
  context,
) => {
  const caller = await requireExistingCaller(context);
  assertOwnsMenuPdf(eventId, content);

  return runEventOperation(
    context.backend,
    { eventId, userId: caller.userId },
    async (scope) => {
      const { unit, now } = scope;
      const publishedEvent = await unit.get(documentPaths.event(eventId));
      if (publishedEvent) {
        // The same draft was published before, and may have been edited since.
        const member = await unit.get(
          documentPaths.member(eventId, caller.userId),
        );
        if (member?.role !== 'organizer')
          throw new RefusalError('notOrganizer');
        // Once it has guests, only updateEvent, with its conflict check, may change it.
        const { personCount } = await requirePlaces(scope);
        if (personCount === 1)
          await saveEventContent(scope, content, member.partyId);
        return { eventId, code: publishedEvent.code };
      }
      // A deleted event's id stays reserved until its documents are gone.
      if (await unit.get(getPurgeJobPath(eventId)))
        throw new RefusalError('busy');

      const profile = await ensureProfile(unit, caller, now);
      assertBelowEventLimit(profile, eventId);
      const partyId = randomUUID();
      const code = await reserveCode(scope);
      unit.set(documentPaths.places(eventId), EMPTY_PLACES);
      unit.set(documentPaths.event(eventId), {
        ...content,
        formatVersion: FORMAT_VERSION,
        id: eventId,
        code,
        status: 'active',
        cancelMessage: null,
        createdBy: partyId,
        hostName: nameChoice.name,
        createdAt: now,
        updatedAt: now,
        dressCodeChangedAt: null,
        remindedAt: { answer: null, payment: null },
      });

      const party = await applyCommands(
        scope,
        await buildParty(scope, { id: partyId, name: nameChoice.name }),
        [{ type: 'setAttendance', personIds: [partyId], attending: 'yes' }],
        { isAdministrator: true },
      );
      await attachMember(scope, {
        profile,
        party,
        role: 'organizer',
        nameChoice,
      });
      return { eventId, code };
    },
  );
};

import { applyAppearance } from '@/domain/names/appearance';
import { documentPaths } from '@/domain/documentPaths';
import { getShownName } from '@/domain/names/shownName';
import { RefusalError } from '@/domain/refusal';
import type { UseCase } from '@/functions/backend';
import { requireExistingCaller } from '@/functions/shared/access';
import { requireParty } from '@/functions/shared/documents';
import { saveParty } from '@/functions/shared/parties';
import { ensureProfile } from '@/functions/shared/profiles';
import { runUnitOfWork } from '@/functions/store/unitOfWork';

/** Changes the profile's names and every copy of the shown name in one transaction. */
export const updateProfile: UseCase<'updateProfile'> = async (
  names,
  context,
) => {
  const { backend } = context;
  const caller = await requireExistingCaller(context);

  await runUnitOfWork(backend.database, async (unit) => {
    const now = backend.getNow();
    const profile = await ensureProfile(unit, caller, now);
    const appearances = Object.entries(profile.appearances);
    if (appearances.length > 0 && getShownName(names) === '')
      throw new RefusalError('nameRequired');
    unit.set(documentPaths.profile(caller.userId), { ...profile, ...names });

    await unit.preload(
      appearances.flatMap(([eventId]) => [
        documentPaths.event(eventId),
        documentPaths.places(eventId),
        documentPaths.member(eventId, caller.userId),
      ]),
    );
    for (const [eventId, appearance] of appearances) {
      const member = await unit.get(
        documentPaths.member(eventId, caller.userId),
      );
      if (!member || !(await unit.get(documentPaths.event(eventId)))) continue;
      const scope = { backend, unit, eventId, now };
      await saveParty(
        scope,
        applyAppearance(
          await requireParty(scope, member.partyId),
          names,
          appearance,
        ),
      );
    }
  });
  return null;
};

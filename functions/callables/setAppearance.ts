import { applyAppearance } from '@/domain/names/appearance';
import type { UseCase } from '@/functions/backend';
import { requireCaller, runAsMember } from '@/functions/shared/access';
import { requireParty } from '@/functions/shared/documents';
import { saveParty } from '@/functions/shared/parties';
import { ensureProfile, saveAppearance } from '@/functions/shared/profiles';

export const setAppearance: UseCase<'setAppearance'> = (
  { eventId, appearance },
  context,
) =>
  runAsMember(context, eventId, 'member', async (scope) => {
    const profile = await ensureProfile(
      scope.unit,
      requireCaller(context),
      scope.now,
    );
    saveAppearance(scope.unit, profile, eventId, appearance);
    await saveParty(
      scope,
      applyAppearance(
        await requireParty(scope, scope.member.partyId),
        profile,
        appearance,
      ),
    );
    return null;
  });

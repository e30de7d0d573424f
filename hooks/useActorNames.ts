import { useTranslation } from 'react-i18next';
import { isAdministrator } from '@/domain/members/roles';
import { getMemberName } from '@/domain/names/shownName';
import { getPartyName } from '@/domain/party/persons';
import { useLive } from '@/hooks/useLive';
import { liveSources } from '@/lib/live/sources';
import type { Member } from '@/schemas/member';
import type { Party } from '@/schemas/party';

/**
 * Returns a function from one of `actorIds` to that member's current shown name.
 * A former administrator's name is readable only by administrators.
 */
export function useActorNames(
  member: Member,
  party: Party | null,
  actorIds: (string | null)[],
) {
  const { t } = useTranslation();
  const otherIds = actorIds.filter(
    (actorId) => actorId !== null && actorId !== party?.id,
  );
  const administrators = useLive(
    otherIds.length > 0 ? liveSources.administrators(member.eventId) : null,
  ).data;
  const findAdministrator = (actorId: string | null) =>
    administrators?.find(({ partyId }) => partyId === actorId);

  const hasFormerAdministrator =
    administrators !== undefined && !otherIds.every(findAdministrator);
  const parties = useLive(
    hasFormerAdministrator && isAdministrator(member)
      ? liveSources.parties(member.eventId)
      : null,
  ).data;

  return function getActorName(
    actorId: string | null,
    fallbackName: string = t('payments.history.unknownActor'),
  ): string {
    const administrator = findAdministrator(actorId);
    if (administrator) return getMemberName(administrator);
    const actorParty =
      actorId === party?.id ? party : parties?.find(({ id }) => id === actorId);
    return actorParty ? getPartyName(actorParty) : fallbackName;
  };
}

import {
  applyAppearance,
  applyNameChoice,
  getEventNameChoice,
} from '@/domain/names/appearance';
import { documentPaths } from '@/domain/documentPaths';
import { deactivateParty, reactivateParty } from '@/domain/party/attendance';
import { RefusalError } from '@/domain/refusal';
import type { Member, Role } from '@/schemas/member';
import type { Party } from '@/schemas/party';
import type { NameChoice, Profile } from '@/schemas/profile';
import type { EventScope } from '@/functions/backend';
import type { UnitOfWork } from '@/functions/store/unitOfWork';
import {
  findPartyMember,
  patchEvent,
  requireEvent,
  requireParty,
} from './documents';
import { getMemberProjection, saveParty } from './parties';
import { saveAppearance, setContactAccess } from './profiles';

type Membership = {
  profile: Profile;
  party: Party;
  role: Role;
  nameChoice: NameChoice;
};

/** Makes the profile's user the member behind `party`, and saves the party under the chosen name. */
export async function attachMember(
  scope: EventScope,
  { profile, party, role, nameChoice }: Membership,
): Promise<void> {
  const { unit, eventId, now } = scope;
  const userId = profile.authUid;
  const { names, appearance } = applyNameChoice(profile, nameChoice);
  const namedParty = applyAppearance(
    { ...party, hasMember: true },
    names,
    appearance,
  );

  saveAppearance(unit, { ...profile, ...names }, eventId, appearance);
  await setContactAccess(unit, userId, eventId, party.status === 'active');
  unit.set(documentPaths.member(eventId, userId), {
    ...getMemberProjection(namedParty),
    userId,
    eventId,
    partyId: party.id,
    role,
    joinedAt: now,
  });
  await saveParty(scope, namedParty);
}

/** Deletes a member document and the user's references to its event. Leaves the party as it is. */
export async function detachMember(
  unit: UnitOfWork,
  { userId, eventId }: Pick<Member, 'userId' | 'eventId'>,
): Promise<void> {
  await setContactAccess(unit, userId, eventId, false);
  const profile = await unit.get(documentPaths.profile(userId));
  if (profile) saveAppearance(unit, profile, eventId, null);
  unit.delete(documentPaths.member(eventId, userId));
}

export async function assignRole(
  scope: EventScope,
  userId: string,
  role: Role,
): Promise<void> {
  const path = documentPaths.member(scope.eventId, userId);
  const member = await scope.unit.get(path);
  if (!member) throw new RefusalError('notMember');
  scope.unit.set(path, { ...member, role });
  if (role === 'organizer')
    await patchEvent(scope, { hostName: member.shownName });
}

/** Takes a party out of the event. Its member loses their role, and their consents end. */
export async function endMembership(
  scope: EventScope,
  party: Party,
  status: 'left' | 'removed',
): Promise<void> {
  const { unit, eventId, now } = scope;
  const member = await findPartyMember(scope, party);
  if (member?.role === 'organizer') throw new RefusalError('organizerRequired');
  await saveParty(
    scope,
    deactivateParty(party, status, {
      event: await requireEvent(scope),
      isAdministrator: true,
      now,
    }),
  );
  if (!member) return;

  await assignRole(scope, member.userId, 'guest');
  await setContactAccess(unit, member.userId, eventId, false);
  const profile = await unit.get(documentPaths.profile(member.userId));
  const appearance = profile?.appearances[eventId];
  if (!profile || !appearance) return;
  // A former member cannot change their appearance, so a nickname must stop following the profile's toggle.
  const { name, isNickname } = getEventNameChoice(profile, appearance);
  const nameFields = isNickname
    ? { showNickname: true, nickname: name }
    : appearance;
  saveAppearance(unit, profile, eventId, {
    ...nameFields,
    shareFullName: false,
  });
}

/** Returns the member's party as an active one, unsaved. A removed guest cannot come back. */
export async function loadPartyToRejoin(
  scope: EventScope,
  member: Member,
): Promise<Party> {
  const party = await requireParty(scope, member.partyId);
  if (party.status === 'removed') throw new RefusalError('removedFromEvent');
  return reactivateParty(party);
}

/** Returns why a party cannot be taken from `member`. Only an unlinked guest's can. */
export async function findTransferRestriction(
  { backend }: EventScope,
  member: Member | null,
) {
  if (!member) return null;
  if (member.role !== 'guest') return 'partyHasRole';
  return (await backend.accounts.getAccountKind(member.userId)) === 'linked'
    ? 'partyHasAccount'
    : null;
}

export async function assertTransferable(
  scope: EventScope,
  member: Member | null,
): Promise<void> {
  const restriction = await findTransferRestriction(scope, member);
  if (restriction) throw new RefusalError(restriction);
}

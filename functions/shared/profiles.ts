import { DEFAULT_LANGUAGE } from '@/constants/languages';
import { LIMITS } from '@/constants/limits';
import { FORMAT_VERSION } from '@/constants/storageFormat';
import { EMPTY_NAMES } from '@/domain/names/appearance';
import { documentPaths } from '@/domain/documentPaths';
import { RefusalError } from '@/domain/refusal';
import {
  contactRecordSchema,
  type Appearance,
  type Profile,
} from '@/schemas/profile';
import type { Caller } from '@/functions/backend';
import type { UnitOfWork } from '@/functions/store/unitOfWork';

const CONTACT_KINDS = contactRecordSchema.shape.kind.options;

export function listUserDocumentPaths(userId: string): string[] {
  return [
    documentPaths.profile(userId),
    ...CONTACT_KINDS.map((kind) => documentPaths.contact(userId, kind)),
  ];
}

/** Returns the user's profile, first staging an empty one with both contact documents if there is none. */
export async function ensureProfile(
  unit: UnitOfWork,
  { userId, isAnonymous }: Caller,
  now: number,
): Promise<Profile> {
  const stored = await unit.get(documentPaths.profile(userId));
  if (stored) return stored;
  const profile: Profile = {
    ...EMPTY_NAMES,
    formatVersion: FORMAT_VERSION,
    authUid: userId,
    isAnonymous,
    language: DEFAULT_LANGUAGE,
    pushToken: null,
    appearances: {},
    createdAt: now,
  };
  unit.set(documentPaths.profile(userId), profile);
  for (const kind of CONTACT_KINDS) {
    unit.set(documentPaths.contact(userId, kind), {
      kind,
      value: null,
      isShared: false,
      eventIds: [],
    });
  }
  return profile;
}

/** Stages `profile` with `appearance` for one event; `null` removes that event's entry. */
export function saveAppearance(
  unit: UnitOfWork,
  profile: Profile,
  eventId: string,
  appearance: Appearance | null,
): void {
  const entries = Object.entries(profile.appearances).filter(
    ([id]) => id !== eventId,
  );
  if (appearance) entries.push([eventId, appearance]);
  unit.set(documentPaths.profile(profile.authUid), {
    ...profile,
    appearances: Object.fromEntries(entries),
  });
}

export function assertBelowEventLimit(
  { appearances }: Profile,
  eventId: string,
): void {
  if (
    !(eventId in appearances) &&
    Object.keys(appearances).length >= LIMITS.eventsPerUser
  ) {
    throw new RefusalError('eventLimit', { count: LIMITS.eventsPerUser });
  }
}

/** Maintains the list from which the security rules decide whose administrators may read a contact. */
export async function setContactAccess(
  unit: UnitOfWork,
  userId: string,
  eventId: string,
  isGranted: boolean,
): Promise<void> {
  await unit.preload(listUserDocumentPaths(userId));
  for (const kind of CONTACT_KINDS) {
    const path = documentPaths.contact(userId, kind);
    const contact = await unit.get(path);
    if (!contact || contact.eventIds.includes(eventId) === isGranted) continue;
    const eventIds = isGranted
      ? [...contact.eventIds, eventId]
      : contact.eventIds.filter((id) => id !== eventId);
    unit.set(path, { ...contact, eventIds });
  }
}

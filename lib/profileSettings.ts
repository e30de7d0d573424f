import { documentPaths } from '@/domain/documentPaths';
import type { Profile } from '@/schemas/profile';
import { commitWrite, getDocumentReference } from './firebase/firestore';

/** Writes the profile fields that belong to the client. The profile must exist. */
export function saveProfileSettings(
  userId: string,
  fields: Partial<Pick<Profile, 'language' | 'pushToken' | 'isAnonymous'>>,
): Promise<void> {
  return commitWrite((transaction) =>
    transaction.update(
      getDocumentReference(documentPaths.profile(userId)),
      fields,
    ),
  );
}

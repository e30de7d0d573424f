import { EMPTY_NAMES } from '@/domain/names/appearance';
import { RefusalError } from '@/domain/refusal';
import { useLive } from '@/hooks/useLive';
import { useProfile } from '@/hooks/useProfile';
import { useSession } from '@/hooks/useSession';
import { saveContact } from '@/lib/contacts';
import { callFunction } from '@/lib/firebase/callFunction';
import { liveSources } from '@/lib/live/sources';
import { formatPhone } from '@/schemas/contact';
import type { ContactKind, ContactRecord } from '@/schemas/profile';

/** The user's phone or email. `text` is formatted for display, and `null` if none is stored. */
export function useOwnContact(kind: ContactKind) {
  const { user } = useSession();
  const isProfileMissing = useProfile().data === null;
  const { status, data: record } = useLive(
    user && liveSources.contact(user.id, kind),
  );
  const value = record?.value ?? null;

  async function saveFields(
    fields: Partial<Pick<ContactRecord, 'value' | 'isShared'>>,
  ): Promise<void> {
    if (!user) throw new RefusalError('signInRequired');
    // The server creates the contact documents together with the profile.
    if (isProfileMissing) await callFunction('updateProfile', EMPTY_NAMES);
    await saveContact(user.id, kind, fields);
  }

  return {
    isLoaded: status === 'ready',
    text: value && kind === 'phone' ? formatPhone(value) : value,
    isShared: record?.isShared ?? false,
    saveFields,
  };
}

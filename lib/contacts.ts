import { getDocFromServer, getDocsFromServer } from 'firebase/firestore';
import { documentPaths } from '@/domain/documentPaths';
import type { ContactKind, ContactRecord } from '@/schemas/profile';
import {
  commitWrite,
  getDocumentReference,
  translateFailure,
} from './firebase/firestore';
import { buildSharedContactsQuery } from './firebase/queries';

type ContactValues = Partial<Record<ContactKind, string>>;
export type SharedContact = ContactValues & { partyId: string };

/** The document exists once the user has a profile. */
export function saveContact(
  userId: string,
  kind: ContactKind,
  fields: Partial<Pick<ContactRecord, 'value' | 'isShared'>>,
): Promise<void> {
  return commitWrite((transaction) =>
    transaction.update(
      getDocumentReference(documentPaths.contact(userId, kind)),
      fields,
    ),
  );
}

/** Fetches what the event's members share with its administrators, of whom `userId` must be one. Never cached. */
export async function fetchSharedContacts(
  userId: string,
  eventId: string,
): Promise<SharedContact[]> {
  await commitWrite((transaction) =>
    transaction.set(getDocumentReference(documentPaths.viewing(userId)), {
      eventId,
    }),
  );
  const snapshot = await translateFailure(
    getDocsFromServer(buildSharedContactsQuery(eventId)),
  );

  const valuesByOwner = new Map<string, ContactValues>();
  for (const document of snapshot.docs) {
    const { kind, value } = document.data();
    const ownerId = document.ref.parent.parent?.id;
    if (ownerId && value)
      valuesByOwner.set(ownerId, {
        ...valuesByOwner.get(ownerId),
        [kind]: value,
      });
  }

  const contacts = await Promise.all(
    [...valuesByOwner].map(async ([ownerId, values]) => {
      const reference = getDocumentReference(
        documentPaths.member(eventId, ownerId),
      );
      const member = (
        await translateFailure(getDocFromServer(reference))
      ).data();
      return member ? [{ ...values, partyId: member.partyId }] : [];
    }),
  );
  return contacts.flat();
}

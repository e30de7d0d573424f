import type { EventRecord } from '@/schemas/event';
import type { HistoryEntry } from '@/schemas/history';
import type { Member } from '@/schemas/member';
import type { Notice } from '@/schemas/notice';
import type { Party } from '@/schemas/party';
import type { Places } from '@/schemas/places';
import type { ContactKind, ContactRecord, Profile } from '@/schemas/profile';

/** A Firestore path. `dataType` exists only in the type and names what is stored there. */
export type Path<Data> = string & { readonly dataType?: Data };

export const collectionPaths = {
  members: (eventId: string): Path<Member> => `events/${eventId}/members`,
  parties: (eventId: string): Path<Party> => `events/${eventId}/parties`,
  notices: (eventId: string): Path<Notice> => `events/${eventId}/notices`,
  history: (eventId: string): Path<HistoryEntry> => `events/${eventId}/history`,
};

export const documentPaths = {
  profile: (userId: string): Path<Profile> => `users/${userId}`,
  contact: (userId: string, kind: ContactKind): Path<ContactRecord> =>
    `users/${userId}/contact/${kind}`,
  viewing: (userId: string): Path<{ eventId: string }> =>
    `users/${userId}/state/viewing`,
  event: (eventId: string): Path<EventRecord> => `events/${eventId}`,
  places: (eventId: string): Path<Places> => `events/${eventId}/live/places`,
  member: (eventId: string, userId: string): Path<Member> =>
    `${collectionPaths.members(eventId)}/${userId}`,
  party: (eventId: string, partyId: string): Path<Party> =>
    `${collectionPaths.parties(eventId)}/${partyId}`,
  notice: (eventId: string, noticeId: string): Path<Notice> =>
    `${collectionPaths.notices(eventId)}/${noticeId}`,
  historyEntry: (eventId: string, entryId: string): Path<HistoryEntry> =>
    `${collectionPaths.history(eventId)}/${entryId}`,
};

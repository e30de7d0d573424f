import { getDocsFromServer } from 'firebase/firestore';
import type { Member } from '@/schemas/member';
import { translateFailure } from './firebase/firestore';
import { buildGuestPageQuery } from './firebase/queries';

const PAGE_SIZE = 30;

/** Fetches the members who are going, by shown name, starting after `lastMember`. */
export async function fetchGuestPage(
  eventId: string,
  lastMember: Member | null,
): Promise<{ members: Member[]; hasMore: boolean }> {
  const snapshot = await translateFailure(
    getDocsFromServer(buildGuestPageQuery(eventId, PAGE_SIZE, lastMember)),
  );
  return {
    members: snapshot.docs.map((document) => document.data()),
    hasMore: snapshot.size === PAGE_SIZE,
  };
}

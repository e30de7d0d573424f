import { limit, orderBy, query, startAfter, where } from 'firebase/firestore';
import { ADMINISTRATORS_AUDIENCE, MEMBERS_AUDIENCE } from '@/constants/notices';
import { collectionPaths } from '@/domain/documentPaths';
import { isAdministrator } from '@/domain/members/roles';
import type { Member } from '@/schemas/member';
import type { ContactRecord } from '@/schemas/profile';
import { getCollectionGroupQuery, getCollectionQuery } from './firestore';

// Every query that the app runs is built here, so that a test can check each against firestore.indexes.json.

export function buildMembershipsQuery(userId: string) {
  return query(
    getCollectionGroupQuery<Member>('members'),
    where('userId', '==', userId),
    where('removed', '==', false),
  );
}

export function buildAdministratorsQuery(eventId: string) {
  return query(
    getCollectionQuery(collectionPaths.members(eventId)),
    where('role', 'in', ['organizer', 'admin']),
  );
}

export function buildGuestPageQuery(
  eventId: string,
  pageSize: number,
  lastMember: Member | null,
) {
  return query(
    getCollectionQuery(collectionPaths.members(eventId)),
    where('isGoing', '==', true),
    orderBy('nameKey'),
    orderBy('nameMark'),
    ...(lastMember
      ? [startAfter(lastMember.nameKey, lastMember.nameMark)]
      : []),
    limit(pageSize),
  );
}

export function buildPartiesQuery(eventId: string) {
  return getCollectionQuery(collectionPaths.parties(eventId));
}

export function buildHistoryQuery(eventId: string, partyId: string) {
  return query(
    getCollectionQuery(collectionPaths.history(eventId)),
    where('partyId', '==', partyId),
  );
}

export function buildNoticesQuery(
  member: Member,
  sentAfter: number,
  maxCount: number,
) {
  const audiences = [MEMBERS_AUDIENCE, member.partyId];
  if (isAdministrator(member)) audiences.push(ADMINISTRATORS_AUDIENCE);
  return query(
    getCollectionQuery(collectionPaths.notices(member.eventId)),
    where('audience', 'in', audiences),
    where('sentAt', '>', sentAfter),
    orderBy('sentAt', 'desc'),
    limit(maxCount),
  );
}

export function buildSharedContactsQuery(eventId: string) {
  return query(
    getCollectionGroupQuery<ContactRecord>('contact'),
    where('eventIds', 'array-contains', eventId),
    where('isShared', '==', true),
  );
}

import type * as z from 'zod';
import {
  collectionPaths,
  documentPaths,
  type Path,
} from '@/domain/documentPaths';
import {
  buildAdministratorsQuery,
  buildHistoryQuery,
  buildMembershipsQuery,
  buildNoticesQuery,
  buildPartiesQuery,
} from '@/lib/firebase/queries';
import { eventRecordSchema } from '@/schemas/event';
import type { HistoryEntry } from '@/schemas/history';
import { memberSchema, type Member } from '@/schemas/member';
import { noticeSchema, type Notice } from '@/schemas/notice';
import { partySchema, type Party } from '@/schemas/party';
import { placesSchema, type Places } from '@/schemas/places';
import {
  contactRecordSchema,
  profileSchema,
  type ContactKind,
} from '@/schemas/profile';
import { listenToDocument, listenToQuery } from './listeners';
import type { LiveSource } from './liveResource';

const FEED_NOTICES_PER_EVENT = 30;
export const MAX_UNREAD_NOTICES_PER_EVENT = 10;

function createDocumentSource<Data>(
  path: Path<Data>,
  schema: z.ZodType<Data>,
): LiveSource<Data | null> {
  return {
    key: path,
    listen: (observer) => listenToDocument(path, observer),
    cacheSchema: schema,
  };
}

const memberListSchema = memberSchema.array();
const noticeListSchema = noticeSchema.array();

function getNoticesKey({ eventId, partyId, role }: Member): string {
  return `${collectionPaths.notices(eventId)}/${partyId}/${role}`;
}

/** Everything that the app listens to. Other people's parties and names are never cached. */
export const liveSources = {
  profile: (userId: string) =>
    createDocumentSource(documentPaths.profile(userId), profileSchema),

  contact: (userId: string, kind: ContactKind) =>
    createDocumentSource(
      documentPaths.contact(userId, kind),
      contactRecordSchema,
    ),

  memberships: (userId: string): LiveSource<Member[]> => ({
    key: 'memberships',
    listen: (observer) =>
      listenToQuery(buildMembershipsQuery(userId), observer),
    cacheSchema: memberListSchema,
  }),

  event: (eventId: string) =>
    createDocumentSource(documentPaths.event(eventId), eventRecordSchema),

  ownParty: ({ eventId, partyId }: Member) =>
    createDocumentSource(documentPaths.party(eventId, partyId), partySchema),

  /** Every answer in the event costs each listener a read, so this one stops at once. */
  places: (eventId: string): LiveSource<Places | null> => ({
    ...createDocumentSource(documentPaths.places(eventId), placesSchema),
    retainMs: 0,
  }),

  administrators: (eventId: string): LiveSource<Member[]> => ({
    key: `${collectionPaths.members(eventId)}/administrators`,
    listen: (observer) =>
      listenToQuery(buildAdministratorsQuery(eventId), observer),
  }),

  /** For administrators. Includes parties that left or were removed. */
  parties: (eventId: string): LiveSource<Party[]> => ({
    key: collectionPaths.parties(eventId),
    listen: (observer) => listenToQuery(buildPartiesQuery(eventId), observer),
    retainMs: 10 * 60_000,
  }),

  /** In no particular order. */
  history: (eventId: string, partyId: string): LiveSource<HistoryEntry[]> => ({
    key: `${collectionPaths.history(eventId)}/${partyId}`,
    listen: (observer) =>
      listenToQuery(buildHistoryQuery(eventId, partyId), observer),
  }),

  /** The member's latest Notices, newest first. */
  notices: (member: Member): LiveSource<Notice[]> => ({
    key: getNoticesKey(member),
    listen: (observer) =>
      listenToQuery(
        buildNoticesQuery(member, 0, FEED_NOTICES_PER_EVENT),
        observer,
      ),
    cacheSchema: noticeListSchema,
  }),

  /** The Notices after `sentAfter`, newest first. Cheap enough to keep open for badges. */
  noticesAfter: (member: Member, sentAfter: number): LiveSource<Notice[]> => ({
    key: `${getNoticesKey(member)}/${sentAfter}`,
    listen: (observer) =>
      listenToQuery(
        buildNoticesQuery(member, sentAfter, MAX_UNREAD_NOTICES_PER_EVENT),
        observer,
      ),
    retainMs: 0,
  }),
};

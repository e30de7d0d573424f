import type { Path } from '@/domain/documentPaths';
import type { ReminderTopic } from '@/schemas/event';

export type PersonalLink = {
  /** The SHA-256 of the link's token; the token itself is never stored. */
  id: string;
  eventId: string;
  partyId: string;
  expiresAt: number;
  isUsed: boolean;
};

/** Work that outlasts a request. `cursor` is the last id processed, or empty at the start. */
export type Job =
  | { kind: 'pushToMembers'; eventId: string; noticeId: string; cursor: string }
  | { kind: 'pushToParties'; eventId: string; noticeIds: string[] }
  | { kind: 'reconcileParties'; eventId: string; cursor: string }
  | {
      kind: 'remindParties';
      eventId: string;
      topic: ReminderTopic;
      authorId: string;
      requestedAt: number;
      cursor: string;
    }
  | { kind: 'removeFile'; key: string }
  | { kind: 'purgeEvent'; eventId: string }
  | { kind: 'purgeAccount'; userId: string }
  | { kind: 'moveAccount'; userId: string; targetUserId: string };

export type JobOf<Kind extends Job['kind']> = Extract<Job, { kind: Kind }>;

export const PERSONAL_LINKS_PATH: Path<PersonalLink> = 'personalLinks';

/** Documents that no client can read or write. */
export const serverPaths = {
  code: (code: string): Path<{ eventId: string }> => `codes/${code}`,
  personalLink: (linkId: string): Path<PersonalLink> =>
    `${PERSONAL_LINKS_PATH}/${linkId}`,
  job: (jobId: string): Path<Job> => `jobs/${jobId}`,
};

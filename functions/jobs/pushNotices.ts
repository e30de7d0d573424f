import { LANGUAGES } from '@/constants/languages';
import { MEMBERS_AUDIENCE } from '@/constants/notices';
import { describeNotice } from '@/domain/notices/describeNotice';
import { collectionPaths, documentPaths } from '@/domain/documentPaths';
import { createTranslator } from '@/locales';
import type { Member } from '@/schemas/member';
import type { Notice } from '@/schemas/notice';
import type { PushMessage } from '@/types/services';
import type { Backend } from '@/functions/backend';
import { findByValues, getDocument } from '@/functions/store/database';
import type { Job, JobOf } from '@/functions/store/serverDocuments';
import { JOB_PAGE_SIZE, readPage } from './readPage';

type Delivery = { notice: Notice; member: Member };

const translators = new Map(
  LANGUAGES.map((language) => [language, createTranslator(language)]),
);

/** A push names no person, because it cannot be reworded after a change of name. */
async function sendDeliveries(
  { database, pushSender }: Backend,
  eventId: string,
  candidates: Delivery[],
): Promise<void> {
  const deliveries = candidates.filter(
    ({ notice, member }) =>
      !member.removed && member.partyId !== notice.authorId,
  );
  const [event, profiles] = await Promise.all([
    getDocument(database, documentPaths.event(eventId)),
    database.getDocuments(
      deliveries.map(({ member }) => documentPaths.profile(member.userId)),
    ),
  ]);
  if (!event) return;

  const messages = deliveries.flatMap(
    ({ notice, member }, index): PushMessage[] => {
      const profile = profiles[index];
      const t = profile && translators.get(profile.language);
      if (!profile?.pushToken || !t) return [];
      const { title, lines } = describeNotice(notice, {
        t,
        language: profile.language,
        currency: event.currency,
      });
      const body = [title, ...lines].join('\n');
      return [
        {
          id: `${notice.id}.${member.partyId}`,
          token: profile.pushToken,
          eventId,
          title: event.title,
          body,
        },
      ];
    },
  );
  if (messages.length > 0) await pushSender?.send(messages);
}

async function readAudiencePage(
  backend: Backend,
  { eventId, audience }: Notice,
  cursor: string,
) {
  const membersPath = collectionPaths.members(eventId);
  if (audience === MEMBERS_AUDIENCE)
    return readPage(backend, membersPath, 'userId', cursor);
  const administrators = await findByValues(
    backend.database,
    membersPath,
    'role',
    ['organizer', 'admin'],
  );
  return {
    documents: administrators.map(({ data }) => data),
    nextCursor: null,
  };
}

export async function pushToMembers(
  backend: Backend,
  job: JobOf<'pushToMembers'>,
): Promise<Job | null> {
  const { eventId, noticeId, cursor } = job;
  const notice = await getDocument(
    backend.database,
    documentPaths.notice(eventId, noticeId),
  );
  if (!notice) return null;
  const { documents: members, nextCursor } = await readAudiencePage(
    backend,
    notice,
    cursor,
  );
  await sendDeliveries(
    backend,
    eventId,
    members.map((member) => ({ notice, member })),
  );
  return nextCursor === null ? null : { ...job, cursor: nextCursor };
}

export async function pushToParties(
  backend: Backend,
  job: JobOf<'pushToParties'>,
): Promise<Job | null> {
  const { database } = backend;
  const { eventId, noticeIds } = job;
  const notices = await database.getDocuments(
    noticeIds
      .slice(0, JOB_PAGE_SIZE)
      .map((id) => documentPaths.notice(eventId, id)),
  );
  const members = await findByValues(
    database,
    collectionPaths.members(eventId),
    'partyId',
    notices.flatMap((notice) => notice?.audience ?? []),
  );
  const deliveries = notices.flatMap((notice) =>
    members.flatMap(({ data: member }) =>
      member.partyId === notice?.audience ? { notice, member } : [],
    ),
  );
  await sendDeliveries(backend, eventId, deliveries);
  return noticeIds.length > JOB_PAGE_SIZE
    ? { ...job, noticeIds: noticeIds.slice(JOB_PAGE_SIZE) }
    : null;
}

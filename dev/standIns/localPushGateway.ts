import { describeNotice } from '@/domain/notices/describeNotice';
import { getReadMark } from '@/domain/notices/readMarks';
import { getDeviceTimeZone } from '@/lib/deviceTimeZone';
import { getCurrentLanguage, i18n } from '@/lib/i18n';
import { liveSources } from '@/lib/live/sources';
import { getReadMarkStore } from '@/lib/notifications/readMarkStore';
import { saveProfileSettings } from '@/lib/profileSettings';
import { getUserData, type UserData } from '@/lib/userData';
import type { Member } from '@/schemas/member';
import type { Notice } from '@/schemas/notice';
import type { PushGateway } from '@/types/services';

/** Shares the listeners behind the unread badges, so it adds no Firestore reads. */
function watchUnreadNotices(
  userData: UserData,
  onNotice: (notice: Notice, member: Member) => void,
): () => void {
  const memberships = userData.getResource(
    liveSources.memberships(userData.userId),
  );
  const readMarkStore = getReadMarkStore(userData);
  let noticeUnsubscribers: (() => void)[] = [];

  function subscribeToNotices() {
    const { readMarks } = readMarkStore.getState();
    if (!readMarks) return;
    noticeUnsubscribers.forEach((unsubscribe) => unsubscribe());
    noticeUnsubscribers = (memberships.getState().data ?? []).map((member) => {
      const notices = userData.getResource(
        liveSources.noticesAfter(member, getReadMark(readMarks, member)),
      );
      return notices.subscribe(() =>
        notices.getState().data?.forEach((notice) => onNotice(notice, member)),
      );
    });
  }

  const unsubscribers = [
    memberships.subscribe(subscribeToNotices),
    readMarkStore.subscribe(subscribeToNotices),
  ];
  subscribeToNotices();
  return () =>
    [...unsubscribers, ...noticeUnsubscribers].forEach((unsubscribe) =>
      unsubscribe(),
    );
}

/** Delivers the Notices that are written while the app is open, with no push vendor. */
export const localPushGateway: PushGateway = {
  async registerToken() {
    const userId = getUserData()?.userId;
    if (userId)
      await saveProfileSettings(userId, { pushToken: 'local-device' });
  },

  onNotice(handler) {
    const userData = getUserData();
    if (!userData) throw new Error('onNotice requires a signed-in user');
    const subscribedAt = Date.now();
    const deliveredIds = new Set<string>();

    return watchUnreadNotices(userData, (notice, member) => {
      const event = userData
        .getResource(liveSources.event(notice.eventId))
        .getState().data;
      const isNew =
        notice.sentAt > subscribedAt && !deliveredIds.has(notice.id);
      if (!event || !isNew || notice.authorId === member.partyId) return;
      deliveredIds.add(notice.id);
      const { title, lines } = describeNotice(notice, {
        t: i18n.t,
        language: getCurrentLanguage(),
        currency: event.currency,
        viewerTimeZone: getDeviceTimeZone(),
      });
      handler({
        eventId: event.id,
        title: event.title,
        body: [title, ...lines].join('\n'),
        isOpened: false,
      });
    });
  },
};

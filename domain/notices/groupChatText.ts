import type { TFunction } from 'i18next';
import type { Language } from '@/constants/languages';
import { buildEventLink } from '@/domain/invitation/eventCode';
import { describeNotice } from '@/domain/notices/describeNotice';
import type { EventRecord } from '@/schemas/event';
import type { NoticeContent } from '@/schemas/notice';

type GroupChatOptions = {
  t: TFunction;
  language: Language;
  linkOrigin: string;
};

/** Formats a Notice for a messaging app. It omits the author, because it leaves the app. */
export function buildGroupChatText(
  { emoji, title, code, currency }: EventRecord,
  notice: NoticeContent,
  { t, language, linkOrigin }: GroupChatOptions,
): string {
  const noticeText = describeNotice(notice, { t, language, currency });
  return [
    `${emoji} ${title}`,
    noticeText.title,
    ...noticeText.lines,
    '',
    t('settings.groupChat.link', { link: buildEventLink(linkOrigin, code) }),
  ].join('\n');
}

import type { TFunction } from 'i18next';
import type { Currency } from '@/constants/currencies';
import type { Language } from '@/constants/languages';
import { formatEventTime } from '@/domain/dates';
import { summarizeDressCodeChange } from '@/domain/dressCode/summary';
import { formatAmount } from '@/domain/money';
import { formatVenue } from '@/domain/venue/formatVenue';
import type { EventChange, MenuOutline, NoticeContent } from '@/schemas/notice';

type NoticeWordingOptions = {
  t: TFunction;
  language: Language;
  currency: Currency;
  viewerTimeZone?: string;
  /** The current name of the companion that a `placeGranted` Notice is about. */
  companionName?: string;
};

export type NoticeText = { title: string; lines: string[] };

function describeTransition(
  topic: string,
  before: string | null,
  after: string | null,
  t: TFunction,
): string {
  if (before === after) return t('noticeText.transition.updated', { topic });
  if (before === null)
    return t('noticeText.transition.added', { topic, after });
  if (after === null)
    return t('noticeText.transition.removed', { topic, before });
  return t('noticeText.transition.changed', { topic, before, after });
}

/** For two lists of dishes, names only the dishes that the other list lacks. */
function formatMenu(
  menu: MenuOutline,
  otherMenu: MenuOutline,
  t: TFunction,
): string | null {
  if (menu.menuType === 'pdf' || menu.menuType === 'link')
    return t(`noticeText.menuTypes.${menu.menuType}`);
  return (
    menu.dishNames
      .filter((name) => !otherMenu.dishNames.includes(name))
      .join(', ') || null
  );
}

function describeChange(
  change: EventChange,
  { t, language, viewerTimeZone }: NoticeWordingOptions,
): string {
  switch (change.topic) {
    case 'time': {
      const { before, after } = change;
      const options = {
        t,
        language,
        viewerTimeZone: viewerTimeZone ?? before.timeZone,
      };
      return describeTransition(
        t('noticeText.topics.time'),
        formatEventTime(before, options),
        formatEventTime(after, options),
        t,
      );
    }
    case 'venue':
      return describeTransition(
        t('noticeText.topics.venue'),
        formatVenue(change.before),
        formatVenue(change.after),
        t,
      );
    case 'menu': {
      const { before, after } = change;
      return describeTransition(
        t('noticeText.topics.menu'),
        formatMenu(before, after, t),
        formatMenu(after, before, t),
        t,
      );
    }
    case 'dressCode': {
      const { before, after } = summarizeDressCodeChange(
        change.before,
        change.after,
        t,
      );
      return describeTransition(t('dressCode.title'), before, after, t);
    }
    case 'paymentInstructions':
      return t('noticeText.paymentInstructions');
    case 'fullNameRequest':
      return t('noticeText.fullNameRequest', { reason: change.reason });
  }
}

function getUpdateTitle(changes: EventChange[], t: TFunction): string {
  const [change, ...otherChanges] = changes;
  if (!change) return t('noticeText.titles.message');
  return t(
    `noticeText.titles.${otherChanges.length > 0 ? 'severalChanges' : change.topic}`,
  );
}

/** Formats a Notice for the feed, a push or a group chat. The author is not included. */
export function describeNotice(
  notice: NoticeContent,
  options: NoticeWordingOptions,
): NoticeText {
  const { t, language, currency, companionName } = options;
  const formatCents = (cents: number) =>
    formatAmount(cents, currency, language);
  const bodyLines =
    'body' in notice && notice.body !== null ? [notice.body] : [];

  switch (notice.kind) {
    case 'update':
      return {
        title: getUpdateTitle(notice.changes, t),
        lines: [
          ...bodyLines,
          ...notice.changes.map((change) => describeChange(change, options)),
        ],
      };
    case 'cancelled':
    case 'reactivated':
      return { title: t(`noticeText.titles.${notice.kind}`), lines: bodyLines };
    case 'reminder':
      return { title: t(`noticeText.reminder.${notice.topic}`), lines: [] };
    case 'placeGranted':
      return {
        title: companionName
          ? t('noticeText.placeGranted.companion', { name: companionName })
          : t('noticeText.placeGranted.title'),
        lines: [
          notice.label === ''
            ? t('noticeText.placeGranted.event')
            : t('noticeText.placeGranted.option', { label: notice.label }),
        ],
      };
    case 'chooseAgain':
      return {
        title: t('noticeText.titles.chooseAgain'),
        lines: notice.prompts.map((prompt) =>
          t('noticeText.chooseAgain', { prompt }),
        ),
      };
    case 'priceChanged':
      return {
        title: t('noticeText.titles.priceChanged'),
        lines: [
          describeTransition(
            t('noticeText.topics.total'),
            formatCents(notice.beforeCents),
            formatCents(notice.afterCents),
            t,
          ),
        ],
      };
    case 'paymentRejected':
      return {
        title: t('noticeText.titles.paymentRejected', {
          amount: formatCents(notice.amountCents),
        }),
        lines: bodyLines,
      };
    case 'roleChanged':
      return { title: t(`noticeText.roleChanged.${notice.role}`), lines: [] };
    case 'accountDeleted':
      return {
        title: t('noticeText.titles.accountDeleted'),
        lines:
          notice.amountCents > 0
            ? [
                t('noticeText.accountDeleted', {
                  amount: formatCents(notice.amountCents),
                }),
              ]
            : [],
      };
  }
}

import type { TFunction } from 'i18next';
import type { Language } from '@/constants/languages';
import { joinDetails } from '@/domain/text/joinDetails';
import type { EventContent, Menu } from '@/schemas/event';
import { summarizeDressCode } from '@/domain/dressCode/summary';
import { formatAmount } from '@/domain/money';

type SummaryOptions = { t: TFunction; language: Language };

function summarizeMenu(
  { menuType, dishes }: Menu,
  t: TFunction,
): string | null {
  return {
    none: null,
    dishes: t('menu.dishes.count', { count: dishes.length }),
    pdf: t('menu.pdf.fileTitle'),
    link: t('menu.link.title'),
  }[menuType];
}

/** Returns one line for each editable section, or `null` for an empty one. */
export function summarizeSections(
  event: EventContent,
  { t, language }: SummaryOptions,
) {
  const { priceCents } = event.attendance;
  return {
    details: event.venueName ?? event.address ?? t('settings.sections.noVenue'),
    menu: summarizeMenu(event, t),
    dressCode: summarizeDressCode(event, t),
    questions: joinDetails([
      t('settings.sections.questionCount', { count: event.questions.length }),
      priceCents !== null &&
        t('invitation.price', {
          amount: formatAmount(priceCents, event.currency, language),
        }),
    ]),
    howToPay:
      joinDetails(
        event.paymentInstructions.map(({ method }) =>
          t(`ledger.methods.${method}`),
        ),
      ) || null,
    schedule:
      joinDetails([
        event.hostNote !== null && t('settings.sections.hostNote'),
        event.schedule.length > 0 &&
          t('settings.sections.scheduleCount', {
            count: event.schedule.length,
          }),
      ]) || null,
  };
}

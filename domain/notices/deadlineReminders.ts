import { TZDate } from '@date-fns/tz';
import { subDays } from 'date-fns/subDays';
import type { TFunction } from 'i18next';
import type { Language } from '@/constants/languages';
import { formatDeadline, fromWallClock, toWallClock } from '@/domain/dates';
import { isEventOver } from '@/domain/event/questions';
import { formatAmount } from '@/domain/money';
import { listMissingQuestions } from '@/domain/party/progress';
import { isOwed } from '@/domain/payments/status';
import { sumAmounts } from '@/domain/payments/totals';
import type { EventRecord } from '@/schemas/event';
import type { Party } from '@/schemas/party';

export type DeadlineReminder = {
  eventId: string;
  triggerAt: number;
  title: string;
  body: string;
};

type EventParty = { event: EventRecord; party: Party };
type PlanOptions = {
  now: number;
  viewerTimeZone: string;
  language: Language;
  t: TFunction;
};
/** `owedCents` is `null` for an answer deadline. */
type OpenDeadline = { dueAt: number; owedCents: number | null };

/** iOS keeps only the 64 earliest pending notifications of an app. */
const MAX_REMINDER_COUNT = 64;
const REMINDER_SCHEDULE = [
  { daysBefore: 1, time: '18:00' },
  { daysBefore: 0, time: '10:00' },
];

function listDistinctTimes(times: (number | null)[]): number[] {
  return [...new Set(times)].filter((time) => time !== null);
}

function listOpenDeadlines({ event, party }: EventParty): OpenDeadline[] {
  if (event.status === 'cancelled' || party.status !== 'active') return [];
  const questions = party.persons.flatMap((person) =>
    listMissingQuestions(person, event),
  );
  const payments = party.payments.filter(isOwed);
  return [
    ...listDistinctTimes(questions.map(({ deadline }) => deadline))
      .filter((dueAt) => !isEventOver(event, dueAt))
      .map((dueAt) => ({ dueAt, owedCents: null })),
    ...listDistinctTimes(payments.map(({ dueAt }) => dueAt)).map((dueAt) => ({
      dueAt,
      owedCents: sumAmounts(
        payments.filter((payment) => payment.dueAt === dueAt),
      ),
    })),
  ];
}

/** Uses the viewer's time zone, so that no reminder triggers at night. */
function listTriggerTimes(
  dueAt: number,
  { now, viewerTimeZone }: PlanOptions,
): number[] {
  return REMINDER_SCHEDULE.map(({ daysBefore, time }) => {
    const day = subDays(new TZDate(dueAt, viewerTimeZone), daysBefore);
    const { date } = toWallClock(day.getTime(), viewerTimeZone);
    return fromWallClock({ date, time }, viewerTimeZone);
  }).filter((triggerAt) => triggerAt > now && triggerAt < dueAt);
}

function buildReminder(
  event: EventRecord,
  { dueAt, owedCents }: OpenDeadline,
  triggerAt: number,
  options: PlanOptions,
): DeadlineReminder {
  const { t, language } = options;
  const deadline = formatDeadline(dueAt, {
    ...options,
    timeZone: event.timeZone,
    now: triggerAt,
  });
  const body =
    owedCents === null
      ? t('notices.reminders.answer', { deadline })
      : t('notices.reminders.payment', {
          deadline,
          amount: formatAmount(owedCents, event.currency, language),
        });
  return { eventId: event.id, triggerAt, title: event.title, body };
}

/** Returns the reminders for everything that the user still has to answer or pay, earliest first. */
export function planDeadlineReminders(
  eventParties: EventParty[],
  options: PlanOptions,
): DeadlineReminder[] {
  return eventParties
    .flatMap((eventParty) =>
      listOpenDeadlines(eventParty).flatMap((deadline) =>
        listTriggerTimes(deadline.dueAt, options).map((triggerAt) =>
          buildReminder(eventParty.event, deadline, triggerAt, options),
        ),
      ),
    )
    .sort((first, second) => first.triggerAt - second.triggerAt)
    .slice(0, MAX_REMINDER_COUNT);
}

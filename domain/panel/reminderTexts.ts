import type { TFunction } from 'i18next';
import type { Language } from '@/constants/languages';
import { formatDeadline } from '@/domain/dates';
import { formatAmount } from '@/domain/money';
import { listMissingQuestions, needsReminder } from '@/domain/party/progress';
import { isOwed } from '@/domain/payments/status';
import { computePaymentTotals } from '@/domain/payments/totals';
import type { EventRecord, ReminderTopic } from '@/schemas/event';
import type { Party } from '@/schemas/party';

type ReminderOptions = {
  event: EventRecord;
  link: string;
  language: Language;
  now: number;
  t: TFunction;
};

function listDeadlines(party: Party, topic: ReminderTopic, event: EventRecord) {
  if (topic === 'payment')
    return party.payments.filter(isOwed).map(({ dueAt }) => dueAt);
  return party.persons
    .flatMap((person) => listMissingQuestions(person, event))
    .map(({ deadline }) => deadline);
}

/** Returns a sentence on the parties' next deadline, or `null` if none is ahead or a payment is already overdue. */
function describeDeadline(
  parties: Party[],
  topic: ReminderTopic,
  options: ReminderOptions,
): string | null {
  const { event, language, now, t } = options;
  const deadlines = parties
    .flatMap((party) => listDeadlines(party, topic, event))
    .filter((deadline) => deadline !== null)
    .sort((first, second) => first - second);
  const nextDeadline =
    topic === 'payment'
      ? deadlines[0]
      : deadlines.find((deadline) => deadline >= now);
  if (nextDeadline === undefined || nextDeadline < now) return null;
  const deadline = formatDeadline(nextDeadline, {
    timeZone: event.timeZone,
    language,
    now,
    t,
  });
  return t(`exports.reminder.deadline.${topic}`, { deadline });
}

function joinLines(
  lines: (string | null)[],
  { event, link }: ReminderOptions,
): string {
  return [`${event.emoji} ${event.title}`, ...lines, link]
    .filter((line) => line !== null)
    .join('\n');
}

/** The text for the group chat. It reveals nothing about any one of `parties`. */
export function buildGroupReminder(
  parties: Party[],
  topic: ReminderTopic,
  options: ReminderOptions,
): string {
  const { t } = options;
  return joinLines(
    [
      t(`exports.reminder.group.${topic}`),
      describeDeadline(parties, topic, options),
      t(`exports.reminder.linkIntro.${topic}`),
    ],
    options,
  );
}

/** The text for one party, covering both topics. It holds the reference and no name. */
export function buildPartyReminder(
  party: Party,
  options: ReminderOptions,
): string {
  const { event, language, now, t } = options;
  const { owedCents, overdueCents } = computePaymentTotals(party.payments, now);
  const formatCents = (cents: number) =>
    formatAmount(cents, event.currency, language);
  const lines: (string | null)[] = [];

  if (needsReminder(party, 'answer', event, now))
    lines.push(
      t('exports.reminder.partyAnswer'),
      describeDeadline([party], 'answer', options),
    );
  if (owedCents > 0) {
    lines.push(
      t('exports.reminder.partyPayment', {
        amount: formatCents(owedCents),
        reference: party.reference,
      }),
      overdueCents > 0
        ? t('exports.reminder.overdue', { amount: formatCents(overdueCents) })
        : describeDeadline([party], 'payment', options),
    );
  }
  lines.push(
    t(`exports.reminder.linkIntro.${owedCents > 0 ? 'payment' : 'answer'}`),
  );
  return joinLines(lines, options);
}

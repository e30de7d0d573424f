import type { TFunction } from 'i18next';
import { dequal } from 'dequal';
import { formatEventTime } from '@/domain/dates';
import { summarizeDressCode } from '@/domain/dressCode/summary';
import type { ConflictField, EditConflict } from '@/domain/event/editConflicts';
import { joinDetails } from '@/domain/text/joinDetails';
import type { EventContent } from '@/schemas/event';

/** Lists the prompts of the questions that were added, edited or removed. */
function listChangedPrompts({ previous, current }: EditConflict): string[] {
  const addedOrEdited = current.questions.filter(
    (question) => !previous.questions.some((other) => dequal(other, question)),
  );
  const removed = previous.questions.filter(
    ({ id }) => !current.questions.some((other) => other.id === id),
  );
  return [...addedOrEdited, ...removed].map(({ prompt }) => prompt);
}

function listMenuDetails(
  { menuType, dishes }: EventContent,
  t: TFunction,
): string[] {
  return menuType === 'pdf' || menuType === 'link'
    ? [t(`menu.types.${menuType}`)]
    : dishes.map(({ name }) => name);
}

/** Summarizes the other administrator's version of `field` in one line, which is empty if they cleared it. */
export function describeConflict(
  field: ConflictField,
  conflict: EditConflict,
  dateOptions: Parameters<typeof formatEventTime>[1],
): string {
  const { current, previous } = conflict;
  const { t } = dateOptions;
  const hasSameTerms =
    current.currency === previous.currency &&
    dequal(current.attendance, previous.attendance);
  const details: Record<ConflictField, (string | null)[]> = {
    title: [current.title],
    emoji: [current.emoji],
    startsAt: [formatEventTime(current, dateOptions)],
    venueName: [current.venueName, current.address],
    menuType: listMenuDetails(current, t),
    dressCode: [summarizeDressCode(current, t)],
    questions: [
      hasSameTerms ? null : t('questions.attendance.title'),
      ...listChangedPrompts(conflict),
    ],
    paymentInstructions: current.paymentInstructions.flatMap(
      ({ method, destination }) => [t(`ledger.methods.${method}`), destination],
    ),
    hostNote: [current.hostNote],
    schedule: current.schedule.map(({ time, label }) => `${time} ${label}`),
  };
  return joinDetails(details[field]);
}

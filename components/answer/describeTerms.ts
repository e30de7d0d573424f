import type { TFunction } from 'i18next';
import { formatDay, formatDeadline } from '@/domain/dates';
import type { QuestionState } from '@/domain/party/questionState';
import type { EventFormat } from '@/hooks/useEventFormat';
import type { OptionTerms } from '@/schemas/question';

export function describeDeadline(
  { question: { deadline } }: QuestionState,
  { now, dateOptions }: EventFormat,
  t: TFunction,
): string | null {
  if (deadline === null) return null;
  return now > deadline
    ? t('answer.closedOn', { day: formatDay(deadline, dateOptions) })
    : t('answer.deadline', { deadline: formatDeadline(deadline, dateOptions) });
}

export function describeDeposit(
  { depositCents }: OptionTerms,
  { formatCents }: EventFormat,
  t: TFunction,
): string | null {
  return depositCents
    ? t('answer.deposit', { amount: formatCents(depositCents) })
    : null;
}

export function describeEventPlaces(
  freeCount: number | null,
  t: TFunction,
): string | null {
  if (freeCount === null) return null;
  return freeCount === 0
    ? t('refusals.eventFull')
    : t('answer.placesLeft', { count: freeCount });
}

import type { Currency } from '@/constants/currencies';
import { moveToTimeZone } from '@/domain/dates';
import { listUsedOptions } from '@/domain/draft/questionDrafts';
import { formatAmountForInput, parseAmount } from '@/domain/money';
import type { EventContent } from '@/schemas/event';
import type { EventDraft, TermsDraft } from '@/schemas/eventDraft';
import type { OptionTerms } from '@/schemas/question';

const AMOUNT_WITHOUT_SYMBOL = /^[\d.,\s]*$/;

/** The inverse of `parseEventDraft`. */
export function toEventDraft(
  content: EventContent,
  locale: string,
): EventDraft {
  const formatCents = (cents: number | null) =>
    cents === null ? '' : formatAmountForInput(cents, content.currency, locale);
  const toTermsDraft = <Terms extends OptionTerms>({
    capacity,
    priceCents,
    depositCents,
    ...otherFields
  }: Terms) => ({
    ...otherFields,
    capacity: capacity?.toString() ?? '',
    price: formatCents(priceCents),
    deposit: formatCents(depositCents),
  });

  return {
    ...content,
    attendance: toTermsDraft(content.attendance),
    questions: content.questions.map((question) => ({
      ...question,
      options: question.options.map(toTermsDraft),
    })),
  };
}

/** Applies `getPatch` to going and to every option. */
function patchAllTerms(
  draft: EventDraft,
  getPatch: (terms: TermsDraft) => Partial<TermsDraft>,
): EventDraft {
  return {
    ...draft,
    attendance: { ...draft.attendance, ...getPatch(draft.attendance) },
    questions: draft.questions.map((question) => ({
      ...question,
      options: question.options.map((option) => ({
        ...option,
        ...getPatch(option),
      })),
    })),
  };
}

/** Keeps the wall-clock time of the start, the end and every deadline. */
export function changeTimeZone(
  draft: EventDraft,
  timeZone: string,
): EventDraft {
  const moveTime = (time: number | null) =>
    time === null ? null : moveToTimeZone(time, draft.timeZone, timeZone);
  const { attendance, questions } = patchAllTerms(draft, (terms) => ({
    payDeadline: moveTime(terms.payDeadline),
    depositDeadline: moveTime(terms.depositDeadline),
  }));
  return {
    ...draft,
    timeZone,
    startsAt: moveTime(draft.startsAt),
    endsAt: moveTime(draft.endsAt),
    attendance: { ...attendance, deadline: moveTime(attendance.deadline) },
    questions: questions.map((question) => ({
      ...question,
      deadline: moveTime(question.deadline),
    })),
  };
}

/** Keeps every typed figure, and drops the previous currency's symbol where one was typed. */
export function changeCurrency(
  draft: EventDraft,
  currency: Currency,
  locale: string,
): EventDraft {
  function removeSymbol(text: string): string {
    if (AMOUNT_WITHOUT_SYMBOL.test(text)) return text;
    const amount = parseAmount(text, draft.currency, locale);
    return amount.ok
      ? formatAmountForInput(amount.cents, draft.currency, locale)
      : text;
  }
  return patchAllTerms({ ...draft, currency }, ({ price, deposit }) => ({
    price: removeSymbol(price),
    deposit: removeSymbol(deposit),
  }));
}

/** Whether a non-zero price is typed, valid or not. */
export function hasPrice({ price }: TermsDraft): boolean {
  return /[1-9]/.test(price);
}

export function hasAnyPrice({ attendance, questions }: EventDraft): boolean {
  return [attendance, ...questions.flatMap(listUsedOptions)].some(hasPrice);
}

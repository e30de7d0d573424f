import { dequal } from 'dequal';
import type { TFunction } from 'i18next';
import { LIMITS } from '@/constants/limits';
import { createQuestion } from '@/domain/event/defaults';
import type { OptionDraft, QuestionDraft } from '@/schemas/eventDraft';

type OptionFields = Partial<Omit<OptionDraft, 'id'>>;
export type QuestionFields = Partial<Omit<QuestionDraft, 'id' | 'options'>> & {
  options?: OptionFields[];
};
export type QuestionLimit =
  'questionsPerEvent' | 'optionsPerQuestion' | 'optionsPerEvent';

export function createOptionDraft(
  id: string,
  fields: OptionFields = {},
): OptionDraft {
  return {
    id,
    label: '',
    swatch: null,
    capacity: '',
    price: '',
    deposit: '',
    methods: [],
    payDeadline: null,
    depositDeadline: null,
    ...fields,
  };
}

export function createQuestionDraft(
  { options = [], ...fields }: QuestionFields,
  createId: () => string,
): QuestionDraft {
  return {
    ...createQuestion({ id: createId(), prompt: '', ...fields }),
    options: options.map((option) => createOptionDraft(createId(), option)),
  };
}

export function isBlankOption(option: OptionDraft): boolean {
  return dequal(
    { ...option, label: option.label.trim() },
    createOptionDraft(option.id),
  );
}

/** Returns the options that saving keeps. */
export function listUsedOptions({
  kind,
  options,
}: QuestionDraft): OptionDraft[] {
  return kind === 'text'
    ? []
    : options.filter((option) => !isBlankOption(option));
}

export function isBlankQuestion(question: QuestionDraft): boolean {
  return (
    question.prompt.trim() === '' && listUsedOptions(question).length === 0
  );
}

/** Returns the limit that `addedCount` more options in `question` would exceed, if any. */
export function findOptionLimit(
  questions: QuestionDraft[],
  question: QuestionDraft,
  addedCount: number,
): QuestionLimit | null {
  const optionCount = question.options.length + addedCount;
  if (optionCount > LIMITS.optionsPerQuestion) return 'optionsPerQuestion';
  const otherOptions = questions
    .filter(({ id }) => id !== question.id)
    .flatMap(listUsedOptions);
  return otherOptions.length + optionCount > LIMITS.optionsPerEvent
    ? 'optionsPerEvent'
    : null;
}

/** Returns the limit that appending `question` would exceed, if any. */
export function findQuestionLimit(
  questions: QuestionDraft[],
  question: QuestionDraft,
): QuestionLimit | null {
  return questions.length >= LIMITS.questionsPerEvent
    ? 'questionsPerEvent'
    : findOptionLimit(questions, question, 0);
}

export function describeLimit(limit: QuestionLimit, t: TFunction): string {
  return t(`questions.limits.${limit}`, { limit: LIMITS[limit] });
}

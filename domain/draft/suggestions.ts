import type { TFunction } from 'i18next';
import {
  GENERAL_QUESTIONS,
  SUGGESTED_QUESTIONS,
  TEMPLATE_QUESTIONS,
  type SuggestedQuestionKey,
} from '@/constants/suggestedQuestions';
import { removeDuplicateLabels } from '@/domain/draft/optionList';
import type { QuestionFields } from '@/domain/draft/questionDrafts';
import type { EventDraft } from '@/schemas/eventDraft';
import { cleanLine } from '@/schemas/text';

function hasPrompt({ questions }: EventDraft, prompt: string): boolean {
  return questions.some((question) => question.prompt === prompt);
}

export function buildSuggestedQuestion(
  key: SuggestedQuestionKey,
  t: TFunction,
): QuestionFields {
  const { kind, options } = SUGGESTED_QUESTIONS[key];
  return {
    kind,
    prompt: t(`templates.questions.${key}.prompt`),
    options: options.map((option) => ({
      label: t(`templates.options.${option}`),
    })),
  };
}

/** Lists the template's and the general suggestions that `draft` does not ask yet. */
export function listUnusedSuggestions(
  draft: EventDraft,
  t: TFunction,
): SuggestedQuestionKey[] {
  const keys = new Set([
    ...TEMPLATE_QUESTIONS[draft.templateKey],
    ...GENERAL_QUESTIONS,
  ]);
  return [...keys].filter(
    (key) => !hasPrompt(draft, t(`templates.questions.${key}.prompt`)),
  );
}

/** Returns `null` if the menu has no dishes or `draft` already asks the question. */
export function buildDishQuestion(
  draft: EventDraft,
  t: TFunction,
): QuestionFields | null {
  const prompt = t('templates.dishPrompt');
  if (draft.menuType !== 'dishes' || hasPrompt(draft, prompt)) return null;
  const options = removeDuplicateLabels(
    draft.dishes.map(({ name }) => ({ label: cleanLine(name) })),
  );
  return options.length > 0 ? { prompt, required: true, options } : null;
}

export function buildSeatingQuestion(
  tableCount: number,
  tableSize: number,
  t: TFunction,
): QuestionFields {
  return {
    prompt: t('templates.seatingPrompt'),
    isAdminOnly: true,
    options: Array.from({ length: tableCount }, (_, index) => ({
      label: t('templates.tableLabel', { number: index + 1 }),
      capacity: String(tableSize),
    })),
  };
}

import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/showToast';
import {
  createQuestionDraft,
  describeLimit,
  findQuestionLimit,
  type QuestionFields,
} from '@/domain/draft/questionDrafts';
import { createId } from '@/lib/createId';
import type { DraftEditorProps } from '@/types/editor';

/** Returns a function that appends a question and returns its id, or reports the exceeded limit and returns `null`. */
export function useAddQuestion({ draft, onChange }: DraftEditorProps) {
  const { t } = useTranslation();

  return function addQuestion(fields: QuestionFields): string | null {
    const question = createQuestionDraft(fields, createId);
    const exceededLimit = findQuestionLimit(draft.questions, question);
    if (exceededLimit) {
      showToast(describeLimit(exceededLimit, t), 'warning');
      return null;
    }
    onChange({ questions: [...draft.questions, question] });
    return question.id;
  };
}

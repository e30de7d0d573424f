import { useState } from 'react';
import { isBlankQuestion } from '@/domain/draft/questionDrafts';
import type { EventDraft } from '@/schemas/eventDraft';
import type { DraftUpdater } from '@/types/editor';

/** Tracks the question that is open in the Question editor. Closing drops it if it is blank. */
export function useQuestionSelection(
  draft: EventDraft,
  updateDraft: DraftUpdater,
) {
  const [questionId, setQuestionId] = useState<string | null>(null);

  function closeQuestion() {
    setQuestionId(null);
    updateDraft({
      questions: draft.questions.filter(
        (question) => !isBlankQuestion(question),
      ),
    });
  }

  return {
    selectedQuestion: draft.questions.find(({ id }) => id === questionId),
    openQuestion: setQuestionId,
    closeQuestion,
  };
}

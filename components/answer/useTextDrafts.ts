import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { confirmDiscard } from '@/components/forms/confirmDiscard';
import type { PartyEditor } from '@/hooks/usePartyCommands';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { textAnswerSchema } from '@/schemas/commands';

type TextDraft = { personId: string; questionId: string; text: string };

function isInvalid({ text }: TextDraft): boolean {
  return !textAnswerSchema.safeParse(text).success;
}

/**
 * Holds free text while it is typed. Drafts are also saved when the screen
 * unmounts or the app leaves the foreground; leaving with an invalid one asks first.
 */
export function useTextDrafts(
  { party, submitCommand }: PartyEditor,
  personId: string,
) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [drafts, setDrafts] = useState<TextDraft[]>([]);
  const lastSavedDrafts = useRef(drafts);
  const invalidDraft = drafts.find(isInvalid);
  const isDraftFor = (draft: TextDraft, questionId: string) =>
    draft.personId === personId && draft.questionId === questionId;

  const changeDraft = useLatestCallback((questionId: string, text: string) =>
    setDrafts((current) => [
      ...current.filter((draft) => !isDraftFor(draft, questionId)),
      { personId, questionId, text },
    ]),
  );

  const saveDrafts = useLatestCallback(() => {
    // The screen can unmount before it renders without the drafts that were just saved.
    if (drafts === lastSavedDrafts.current) return;
    lastSavedDrafts.current = drafts;
    for (const draft of drafts) {
      const { success, data: text } = textAnswerSchema.safeParse(draft.text);
      const savedText =
        party.persons.find(({ id }) => id === draft.personId)?.texts[
          draft.questionId
        ] ?? null;
      if (success && text !== savedText)
        submitCommand({ type: 'setText', ...draft, text });
    }
    setDrafts(drafts.filter(isInvalid));
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') saveDrafts();
    });
    return () => {
      subscription.remove();
      saveDrafts();
    };
  }, [saveDrafts]);

  usePreventRemove(invalidDraft !== undefined, async ({ data }) => {
    const isConfirmed = await confirmDiscard(t, {
      message: t('answer.discardMessage'),
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  return {
    findDraft: (questionId: string) =>
      drafts.find((draft) => isDraftFor(draft, questionId))?.text,
    invalidQuestionId: invalidDraft?.questionId,
    changeDraft,
    saveDrafts,
  };
}

export type TextDrafts = ReturnType<typeof useTextDrafts>;

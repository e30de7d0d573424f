import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import type { TextDrafts } from '@/components/answer/useTextDrafts';
import { findAnswerRestriction } from '@/domain/party/commandContext';
import { isPendingItem } from '@/domain/party/outboxItems';
import { isAnswered } from '@/domain/party/progress';
import { useAction } from '@/hooks/useAction';
import type { PartyEditor } from '@/hooks/usePartyCommands';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { Outbox } from '@/lib/outbox';
import type { Person } from '@/schemas/party';
import type { Question } from '@/schemas/question';
import { cleanParagraph } from '@/schemas/text';

type FinishOptions = {
  editor: PartyEditor;
  person: Person;
  drafts: TextDrafts;
  /** Called with the first question that stops the user from finishing. */
  onBlocked: (question: Question) => void;
};

/** Sends the queued items, and resolves to whether all of them succeeded. */
async function flushOutbox(outbox: Outbox): Promise<boolean> {
  const countFailures = () =>
    outbox.getItems().filter((item) => !isPendingItem(item)).length;
  const failureCount = countFailures();
  await outbox.flushQueue();
  return countFailures() <= failureCount;
}

/** The Answer screen's "Done". It waits for the network only for another party, whose queue is not durable. */
export function useFinishAnswering({
  editor,
  person,
  drafts,
  onBlocked,
}: FinishOptions) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [blockedPersonId, setBlockedPersonId] = useState<string | null>(null);
  const { context, isOwnParty, outbox } = editor;

  const invalidQuestion = context.event.questions.find(
    ({ id }) => id === drafts.invalidQuestionId,
  );
  // A draft counts, because on a phone "Done" is pressed while the field still has the focus.
  function isMissing(respondent: Person, question: Question): boolean {
    if (
      respondent.attending !== 'yes' ||
      !question.required ||
      question.isAdminOnly
    )
      return false;
    if (findAnswerRestriction(question, context) !== null) return false;
    const draft = drafts.findDraft(question.id);
    return draft === undefined
      ? !isAnswered(respondent, question)
      : cleanParagraph(draft) === '';
  }

  function listUnansweredQuestions(respondent: Person): Question[] {
    return context.event.questions.filter((question) =>
      isMissing(respondent, question),
    );
  }

  const flaggedQuestions =
    blockedPersonId === person.id ? listUnansweredQuestions(person) : [];

  const finishing = useAction(async () => {
    const latestPerson = editor
      .getLatestParty()
      .persons.find(({ id }) => id === person.id);
    drafts.saveDrafts();
    const blockingQuestion =
      invalidQuestion ?? listUnansweredQuestions(latestPerson ?? person)[0];
    if (blockingQuestion) {
      setBlockedPersonId(person.id);
      onBlocked(blockingQuestion);
    } else if (
      (isOwnParty || (await flushOutbox(outbox))) &&
      navigation.isFocused()
    ) {
      navigation.goBack();
    }
  });

  // The footer renders late, and its button must still see the latest drafts.
  const finish = useLatestCallback(finishing.run);

  function describeError(): string | null {
    if (invalidQuestion)
      return t('answer.tooLongError', { prompt: invalidQuestion.prompt });
    const [question] = flaggedQuestions;
    return question
      ? t('answer.missingError', {
          count: flaggedQuestions.length,
          prompt: question.prompt,
        })
      : null;
  }

  return {
    finish,
    isFinishing: finishing.isPending,
    flaggedQuestions,
    errorMessage: describeError(),
  };
}

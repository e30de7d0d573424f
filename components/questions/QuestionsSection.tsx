import { useCallback, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorScrollContext } from '@/components/editor/EditorScreen';
import { GroupError } from '@/components/editor/GroupError';
import { PaymentInstructionsEditor } from '@/components/editor/PaymentInstructionsEditor';
import {
  AttendanceEditor,
  type AttendanceEditorProps,
} from '@/components/questions/AttendanceEditor';
import { QuestionCard } from '@/components/questions/QuestionCard';
import { QuestionSuggestions } from '@/components/questions/QuestionSuggestions';
import { useAddQuestion } from '@/components/questions/useAddQuestion';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import {
  SortableList,
  type SortableControls,
} from '@/components/ui/SortableList';
import { hasAnyPrice } from '@/domain/draft/eventDraft';
import type { QuestionDraft } from '@/schemas/eventDraft';

type QuestionsSectionProps = AttendanceEditorProps & {
  listError: string | undefined;
  onOpenQuestion: (questionId: string) => void;
};

const getQuestionId = ({ id }: QuestionDraft) => id;

export function QuestionsSection({
  listError,
  onOpenQuestion,
  ...editorProps
}: QuestionsSectionProps) {
  const { t } = useTranslation();
  const scrollRef = useContext(EditorScrollContext);
  const addQuestion = useAddQuestion(editorProps);
  const { draft, onChange, context, shouldShowErrors } = editorProps;
  const hasQuestions = draft.questions.length > 0;

  const getTitle = useCallback(
    ({ prompt }: QuestionDraft) =>
      prompt.trim() || t('questions.list.untitled'),
    [t],
  );
  const renderQuestion = useCallback(
    (question: QuestionDraft, controls: SortableControls) => (
      <QuestionCard
        {...controls}
        question={question}
        title={getTitle(question)}
        context={context}
        shouldShowErrors={shouldShowErrors}
        onOpen={onOpenQuestion}
      />
    ),
    [getTitle, context, shouldShowErrors, onOpenQuestion],
  );

  function addBlankQuestion() {
    const questionId = addQuestion({ options: [{ label: '' }, { label: '' }] });
    if (questionId) onOpenQuestion(questionId);
  }

  return (
    <>
      <AttendanceEditor {...editorProps} />
      <Section
        title={t('questions.list.title')}
        subtitle={t(
          hasQuestions ? 'questions.list.subtitle' : 'questions.list.empty',
        )}
      >
        <GroupError message={listError} />
        {hasQuestions && (
          <SortableList
            items={draft.questions}
            getKey={getQuestionId}
            getLabel={getTitle}
            renderItem={renderQuestion}
            onReorder={(questions) => onChange({ questions })}
            scrollRef={scrollRef}
          />
        )}
        <Button
          variant="tinted"
          icon="plus"
          label={t('questions.list.add')}
          onPress={addBlankQuestion}
        />
        <QuestionSuggestions draft={draft} onAdd={addQuestion} />
      </Section>
      {(hasAnyPrice(draft) || draft.paymentInstructions.length > 0) && (
        <Section title={t('wizard.titles.howToPay')}>
          <PaymentInstructionsEditor
            value={draft.paymentInstructions}
            onChange={(paymentInstructions) =>
              onChange({ paymentInstructions })
            }
            shouldShowErrors={shouldShowErrors}
          />
        </Section>
      )}
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorScreen } from '@/components/editor/EditorScreen';
import { DeadlineField } from '@/components/questions/DeadlineField';
import { OptionsEditor } from '@/components/questions/OptionsEditor';
import { Button } from '@/components/ui/Button';
import { Collapsible } from '@/components/ui/Collapsible';
import { confirm } from '@/components/ui/confirm';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Stack } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useValidationMessage } from '@/components/ui/useValidationMessage';
import {
  hasErrors,
  parseQuestionDraft,
  type DraftContext,
} from '@/domain/draft/parseDraft';
import { isBlankQuestion } from '@/domain/draft/questionDrafts';
import { replaceById } from '@/domain/listEdits';
import type { QuestionDraft } from '@/schemas/eventDraft';
import { questionSchema } from '@/schemas/question';
import type { DraftEditorProps } from '@/types/editor';

type QuestionEditorProps = DraftEditorProps & {
  question: QuestionDraft;
  context: DraftContext;
  /** Opens with the question's errors shown. */
  wasSubmitted: boolean;
  onClose: () => void;
};

const QUESTION_KINDS = questionSchema.shape.kind.options;

/** A whole screen. Every change updates `draft` immediately, so leaving it loses nothing. */
export function QuestionEditor({
  draft,
  onChange,
  question,
  context,
  wasSubmitted,
  onClose,
}: QuestionEditorProps) {
  const { t } = useTranslation();
  const translateError = useValidationMessage();
  const [invalidSubmitCount, setInvalidSubmitCount] = useState(
    wasSubmitted && !isBlankQuestion(question) ? 1 : 0,
  );
  const shouldShowErrors = invalidSubmitCount > 0;
  const errors = shouldShowErrors
    ? parseQuestionDraft(question, context).errors
    : {};

  function updateQuestion(patch: Partial<QuestionDraft>) {
    onChange({
      questions: replaceById(draft.questions, { ...question, ...patch }),
    });
  }

  function submitQuestion() {
    if (hasErrors(parseQuestionDraft(question, context)))
      setInvalidSubmitCount(invalidSubmitCount + 1);
    else onClose();
  }

  async function removeQuestion() {
    const isConfirmed =
      isBlankQuestion(question) ||
      (await confirm({
        title: t('questions.editor.removeTitle'),
        message: t('questions.editor.removeMessage'),
        confirmLabel: t('common.remove'),
        isDestructive: true,
      }));
    if (isConfirmed)
      onChange({
        questions: draft.questions.filter(({ id }) => id !== question.id),
      });
  }

  return (
    <EditorScreen
      title={t('questions.editor.title')}
      subtitle={draft.title}
      onBack={onClose}
      actions={
        <IconButton
          icon="trash-2"
          tone="danger"
          isTinted
          label={t('questions.editor.remove')}
          onPress={() => void removeQuestion()}
        />
      }
      footer={<Button label={t('common.done')} onPress={submitQuestion} />}
      invalidSubmitCount={invalidSubmitCount}
    >
      <TextField
        label={t('questions.editor.prompt')}
        placeholder={t('questions.editor.promptPlaceholder')}
        value={question.prompt}
        onChangeText={(prompt) => updateQuestion({ prompt })}
        error={translateError(errors.prompt)}
        autoFocus={question.prompt === ''}
      />
      <Stack gap="sm">
        <SegmentedControl
          label={t('questions.editor.kind')}
          options={QUESTION_KINDS.map((kind) => ({
            value: kind,
            label: t(`questions.kinds.${kind}`),
          }))}
          value={question.kind}
          onChange={(kind) => updateQuestion({ kind })}
        />
        <Text variant="caption" tone="secondary">
          {t(`questions.kindHints.${question.kind}`)}
        </Text>
      </Stack>
      <Stack gap="xs">
        <ListGroup>
          <SwitchRow
            label={t('questions.editor.required')}
            detail={t('questions.editor.requiredDetail')}
            value={question.required}
            onChange={(required) => updateQuestion({ required })}
          />
        </ListGroup>
        <Collapsible
          title={t('questions.editor.moreOptions')}
          isInitiallyOpen={question.deadline !== null || question.isAdminOnly}
          shouldOpen={errors.deadline !== undefined}
        >
          <DeadlineField
            label={t('questions.editor.deadline')}
            value={question.deadline}
            onChange={(deadline) => updateQuestion({ deadline })}
            timeZone={draft.timeZone}
            error={translateError(errors.deadline)}
            hasClosingTime
          />
          <ListGroup>
            <SwitchRow
              label={t('questions.editor.adminOnly')}
              detail={t('questions.editor.adminOnlyDetail')}
              value={question.isAdminOnly}
              onChange={(isAdminOnly) => updateQuestion({ isAdminOnly })}
            />
          </ListGroup>
        </Collapsible>
      </Stack>
      {question.kind !== 'text' && (
        <OptionsEditor
          question={question}
          questions={draft.questions}
          onChange={(options) => updateQuestion({ options })}
          context={context}
          listError={translateError(errors.options)}
          shouldShowErrors={shouldShowErrors}
        />
      )}
    </EditorScreen>
  );
}

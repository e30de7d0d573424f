import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/TextField';
import { useValidationMessage } from '@/components/ui/useValidationMessage';
import { LIMITS } from '@/constants/limits';
import type { QuestionState } from '@/domain/party/questionState';
import { textAnswerSchema } from '@/schemas/commands';

type TextAnswerProps = {
  state: QuestionState;
  draft: string | undefined;
  onChangeText: (text: string) => void;
  onBlur: () => void;
};

export function TextAnswer({ state, draft, ...inputProps }: TextAnswerProps) {
  const { t } = useTranslation();
  const translateError = useValidationMessage();
  const value = draft ?? state.answerText;
  const isEditable = state.restriction === null || draft !== undefined;

  return (
    <TextField
      {...inputProps}
      label={state.question.prompt}
      isLabelHidden
      multiline
      editable={isEditable}
      placeholder={
        isEditable ? t('answer.textPlaceholder') : t('answer.notAnswered')
      }
      value={value}
      counterLimit={isEditable ? LIMITS.textAnswerLength : undefined}
      error={translateError(
        textAnswerSchema.safeParse(value).error?.issues[0]?.message,
      )}
    />
  );
}

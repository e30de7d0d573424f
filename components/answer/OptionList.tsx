import { useTranslation } from 'react-i18next';
import {
  OptionGroup,
  type OptionGroupProps,
} from '@/components/answer/OptionGroup';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';

export type OptionListProps = Omit<OptionGroupProps, 'onChange'> & {
  /** Offers "Same for everyone". Absent for a party of one. */
  onCopyAnswer?: (questionId: string) => void;
};

export function OptionList({ onCopyAnswer, ...groupProps }: OptionListProps) {
  const { t } = useTranslation();
  const { state, personId, onCommand } = groupProps;
  const { question, isAnswered } = state;
  const { prompt } = question;
  const isLocked = state.restriction !== null;
  const canClear =
    question.kind === 'single' && (!question.required || question.isAdminOnly);

  function submitAnswer(optionIds: string[]) {
    onCommand({
      type: 'setAnswer',
      personIds: [personId],
      questionId: question.id,
      optionIds,
    });
  }

  return (
    <Stack gap="none">
      {/* The key drops the previous person's optimistic selection. */}
      <OptionGroup key={personId} {...groupProps} onChange={submitAnswer} />
      {isAnswered && !isLocked && (
        <Row justify="space-between" gap="none" isWrapping>
          {onCopyAnswer && (
            <Button
              variant="ghost"
              isSmall
              icon="users"
              label={t('answer.everyone.action')}
              aria-label={t('answer.everyone.actionLabel', { prompt })}
              onPress={() => onCopyAnswer(question.id)}
            />
          )}
          {canClear && (
            <Button
              variant="ghost"
              isSmall
              label={t('answer.clear')}
              aria-label={t('answer.clearLabel', { prompt })}
              onPress={() => submitAnswer([])}
            />
          )}
        </Row>
      )}
    </Stack>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { OptionRow } from '@/components/answer/OptionRow';
import { Button } from '@/components/ui/Button';
import { DeferredUpdates } from '@/components/ui/DeferredUpdates';
import { ListGroup } from '@/components/ui/ListGroup';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import type { QuestionState } from '@/domain/party/questionState';
import type { EventFormat } from '@/hooks/useEventFormat';
import type { SubmitCommand } from '@/hooks/usePartyCommands';

export type OptionListProps = {
  state: QuestionState;
  personId: string;
  format: EventFormat;
  onCommand: SubmitCommand;
  /** Offers "Same for everyone". Absent for a party of one. */
  onCopyAnswer?: (questionId: string) => void;
};

const MAX_UNFOLDED_OPTIONS = 16;
const FOLDED_OPTION_COUNT = 10;

export function OptionList({
  state,
  onCopyAnswer,
  ...rowProps
}: OptionListProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { question, options, isAnswered } = state;
  const { prompt } = question;
  const isSingle = question.kind === 'single';
  const isLocked = state.restriction !== null;
  const isFolded = !isExpanded && options.length > MAX_UNFOLDED_OPTIONS;
  const canClear = isSingle && (!question.required || question.isAdminOnly);
  const visibleOptions = options.filter(
    ({ isSelected, isWaiting }, index) =>
      !isFolded || index < FOLDED_OPTION_COUNT || isSelected || isWaiting,
  );

  function submitAnswer(optionIds: string[]) {
    rowProps.onCommand({
      type: 'setAnswer',
      personIds: [rowProps.personId],
      questionId: question.id,
      optionIds,
    });
  }

  const pressOption = useLatestCallback((optionId: string) => {
    const selectedIds = options
      .filter(({ isSelected }) => isSelected)
      .map(({ option }) => option.id);
    if (!selectedIds.includes(optionId))
      submitAnswer(isSingle ? [optionId] : [...selectedIds, optionId]);
    else if (!isSingle)
      submitAnswer(selectedIds.filter((id) => id !== optionId));
  });

  return (
    <Stack gap="none">
      <ListGroup role={isSingle ? 'radiogroup' : 'group'} aria-label={prompt}>
        {visibleOptions.map((optionState) => (
          <OptionRow
            key={optionState.option.id}
            {...rowProps}
            state={optionState}
            kind={isSingle ? 'radio' : 'checkbox'}
            isLocked={isLocked}
            replacesChoice={optionState.canWait && isSingle && isAnswered}
            onPress={pressOption}
          />
        ))}
        {isFolded && (
          <Button
            variant="ghost"
            icon="chevron-down"
            label={t('answer.showAll', { count: options.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
      <DeferredUpdates>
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
      </DeferredUpdates>
    </Stack>
  );
}

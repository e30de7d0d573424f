import { startTransition, useOptimistic, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { OptionRow } from '@/components/answer/OptionRow';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { toggleItem } from '@/domain/listEdits';
import type { QuestionState } from '@/domain/party/questionState';
import type { EventFormat } from '@/hooks/useEventFormat';
import type { SubmitCommand } from '@/hooks/usePartyCommands';

export type OptionGroupProps = {
  state: QuestionState;
  personId: string;
  format: EventFormat;
  onCommand: SubmitCommand;
  onChange: (optionIds: string[]) => void;
};

const MAX_UNFOLDED_OPTIONS = 16;
const FOLDED_OPTION_COUNT = 10;

/** A tap checks its option at once, and the rest of the screen follows in a transition. */
export function OptionGroup({
  state,
  onChange,
  ...rowProps
}: OptionGroupProps) {
  const { t } = useTranslation();
  const { question, options, isAnswered } = state;
  const [isExpanded, setIsExpanded] = useState(false);
  const [checkedIds, setCheckedIds] = useOptimistic(
    options
      .filter(({ isSelected }) => isSelected)
      .map(({ option }) => option.id),
  );
  const isSingle = question.kind === 'single';
  const isFolded = !isExpanded && options.length > MAX_UNFOLDED_OPTIONS;
  const visibleOptions = options.filter(
    ({ isSelected, isWaiting }, index) =>
      !isFolded || index < FOLDED_OPTION_COUNT || isSelected || isWaiting,
  );

  const pressOption = useLatestCallback((optionId: string) => {
    if (isSingle && checkedIds.includes(optionId)) return;
    const optionIds = isSingle ? [optionId] : toggleItem(checkedIds, optionId);
    startTransition(() => {
      setCheckedIds(optionIds);
      onChange(optionIds);
    });
  });

  return (
    <ListGroup
      role={isSingle ? 'radiogroup' : 'group'}
      aria-label={question.prompt}
    >
      {visibleOptions.map((optionState) => (
        <OptionRow
          key={optionState.option.id}
          {...rowProps}
          state={optionState}
          kind={isSingle ? 'radio' : 'checkbox'}
          isChecked={checkedIds.includes(optionState.option.id)}
          isLocked={state.restriction !== null}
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
  );
}

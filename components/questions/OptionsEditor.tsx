import { useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { EditorScrollContext } from '@/components/editor/EditorScreen';
import { GroupError } from '@/components/editor/GroupError';
import { OptionCard } from '@/components/questions/OptionCard';
import { PasteOptionsSheet } from '@/components/questions/PasteOptionsSheet';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { showToast } from '@/components/ui/showToast';
import {
  SortableList,
  type SortableControls,
} from '@/components/ui/SortableList';
import { Stack } from '@/components/ui/Stack';
import type { ListedOption } from '@/domain/draft/optionList';
import type { DraftContext } from '@/domain/draft/parseDraft';
import {
  createOptionDraft,
  describeLimit,
  findOptionLimit,
  listUsedOptions,
} from '@/domain/draft/questionDrafts';
import { replaceById } from '@/domain/listEdits';
import { useIncrementalCount } from '@/hooks/useIncrementalCount';
import { createId } from '@/lib/createId';
import type { OptionDraft, QuestionDraft } from '@/schemas/eventDraft';

type OptionsEditorProps = {
  question: QuestionDraft;
  /** All of the event's questions, for the limit on their options. */
  questions: QuestionDraft[];
  onChange: (options: OptionDraft[]) => void;
  context: DraftContext;
  listError: string | undefined;
  shouldShowErrors: boolean;
};

const getOptionId = ({ id }: OptionDraft) => id;

export function OptionsEditor({
  question,
  questions,
  onChange,
  context,
  listError,
  shouldShowErrors,
}: OptionsEditorProps) {
  const { t } = useTranslation();
  const scrollRef = useContext(EditorScrollContext);
  const [isPasteOpen, setIsPasteOpen] = useState(false);
  const { options } = question;
  const usedOptions = listUsedOptions(question);
  const incrementalCount = useIncrementalCount(options.length);
  // An error can be scrolled to only once its card is mounted.
  const mountedCount = shouldShowErrors ? options.length : incrementalCount;

  // These four keep their identity, so a keystroke renders one card instead of the list.
  const updateOption = useLatestCallback((option: OptionDraft) =>
    onChange(replaceById(options, option)),
  );
  const removeOption = useLatestCallback((optionId: string) =>
    onChange(options.filter(({ id }) => id !== optionId)),
  );
  const getLabel = useCallback(
    ({ label }: OptionDraft, index: number) =>
      label.trim() || t('questions.options.label', { number: index + 1 }),
    [t],
  );
  const renderOption = useCallback(
    (option: OptionDraft, controls: SortableControls) => (
      <OptionCard
        {...controls}
        initialOption={option}
        onChange={updateOption}
        onRemove={removeOption}
        context={context}
        shouldShowErrors={shouldShowErrors}
      />
    ),
    [updateOption, removeOption, context, shouldShowErrors],
  );

  function addBlankOption() {
    const exceededLimit = findOptionLimit(questions, question, 1);
    if (exceededLimit) showToast(describeLimit(exceededLimit, t), 'warning');
    else onChange([...options, createOptionDraft(createId())]);
  }

  function addPastedOptions(pastedOptions: ListedOption[]) {
    setIsPasteOpen(false);
    onChange([
      ...usedOptions,
      ...pastedOptions.map((fields) => createOptionDraft(createId(), fields)),
    ]);
  }

  return (
    <Section
      title={t('questions.options.title')}
      action={{
        label: t('questions.paste.title'),
        icon: 'clipboard',
        onPress: () => setIsPasteOpen(true),
      }}
    >
      <Stack>
        <GroupError message={listError} />
        {options.length > 0 && (
          <SortableList
            items={options.slice(0, mountedCount)}
            getKey={getOptionId}
            getLabel={getLabel}
            renderItem={renderOption}
            onReorder={(mountedOptions) =>
              onChange([...mountedOptions, ...options.slice(mountedCount)])
            }
            scrollRef={scrollRef}
          />
        )}
        <Button
          variant="tinted"
          icon="plus"
          label={t('questions.options.add')}
          onPress={addBlankOption}
        />
      </Stack>
      <PasteOptionsSheet
        isOpen={isPasteOpen}
        onClose={() => setIsPasteOpen(false)}
        existingLabels={usedOptions.map(({ label }) => label)}
        findLimit={(addedCount) =>
          findOptionLimit(
            questions,
            { ...question, options: usedOptions },
            addedCount,
          )
        }
        onAdd={addPastedOptions}
      />
    </Section>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import {
  parseOptionEntry,
  removeDuplicateLabels,
  splitOptionList,
  type ListedOption,
} from '@/domain/draft/optionList';
import {
  describeLimit,
  type QuestionLimit,
} from '@/domain/draft/questionDrafts';
import { joinDetails } from '@/domain/text/joinDetails';

type PasteOptionsSheetProps = {
  existingLabels: string[];
  findLimit: (addedCount: number) => QuestionLimit | null;
  onAdd: (options: ListedOption[]) => void;
  isOpen: boolean;
  onClose: () => void;
};

const MAX_PREVIEW_COUNT = 8;

/** The typed list survives closing the sheet, and is cleared once it is added. */
export function PasteOptionsSheet({
  existingLabels,
  findLimit,
  onAdd,
  isOpen,
  onClose,
}: PasteOptionsSheetProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const entries = splitOptionList(text);
  // Counted before parsing, so that an oversized list is refused immediately.
  const exceededLimit = findLimit(entries.length);
  const options = exceededLimit
    ? []
    : removeDuplicateLabels(entries.map(parseOptionEntry), existingLabels);
  const hiddenCount = options.length - MAX_PREVIEW_COUNT;

  function getError(): string | undefined {
    if (exceededLimit) return describeLimit(exceededLimit, t);
    return entries.length > 0 && options.length === 0
      ? t('questions.paste.empty')
      : undefined;
  }

  function addOptions() {
    onAdd(options);
    setText('');
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('questions.paste.title')}>
      <TextField
        label={t('questions.paste.label')}
        placeholder={t('questions.paste.placeholder')}
        hint={t('questions.paste.hint')}
        value={text}
        onChangeText={setText}
        error={getError()}
        multiline
        numberOfLines={6}
      />
      {options.length > 0 && (
        <Row gap="xs" isWrapping>
          {options.slice(0, MAX_PREVIEW_COUNT).map(({ label, price }) => (
            <Badge
              key={label}
              tone="primary"
              label={joinDetails([label, price])}
            />
          ))}
          {hiddenCount > 0 && (
            <Badge
              label={t('questions.list.moreOptions', { count: hiddenCount })}
            />
          )}
        </Row>
      )}
      <Button
        label={t('questions.paste.add', { count: options.length })}
        isDisabled={options.length === 0}
        onPress={addOptions}
      />
    </Sheet>
  );
}

import { useTranslation } from 'react-i18next';
import {
  NO_GROUPING,
  type SheetSettings,
} from '@/components/panel/catering/useCateringSheet';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Collapsible } from '@/components/ui/Collapsible';
import { Stack } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { listPricedOptions } from '@/domain/catering/buildSheet';
import type { EventRecord } from '@/schemas/event';
import type { Question } from '@/schemas/question';

type SheetSettingsFieldsProps = {
  event: EventRecord;
  settings: SheetSettings;
  onChange: (changes: Partial<SheetSettings>) => void;
};

function toChoice({ id, prompt }: Question) {
  return { value: id, label: prompt };
}

export function SheetSettingsFields({
  event,
  settings,
  onChange,
}: SheetSettingsFieldsProps) {
  const { t } = useTranslation();
  const { questions } = event;
  // Seating is the usual grouping, so it comes first.
  const groupQuestions = questions
    .filter(({ kind }) => kind !== 'text')
    .sort(
      (first, second) => Number(second.isAdminOnly) - Number(first.isAdminOnly),
    );
  const priceSwitch = listPricedOptions(event, questions).length > 0 && (
    <SwitchRow
      isFlush
      label={t('exports.sheet.includePrices')}
      value={settings.hasPrices}
      onChange={(hasPrices) => onChange({ hasPrices })}
    />
  );

  if (questions.length === 0) {
    return (
      <Stack gap="xs">
        <Text tone="secondary">{t('exports.sheet.headcountOnly')}</Text>
        {priceSwitch}
      </Stack>
    );
  }
  return (
    <Stack gap="xs">
      {groupQuestions.length > 0 && (
        <ChipGroup
          label={t('exports.sheet.groupBy')}
          value={settings.groupQuestionId}
          onChange={(groupQuestionId: string) => onChange({ groupQuestionId })}
          options={[
            { value: NO_GROUPING, label: t('exports.sheet.noGrouping') },
            ...groupQuestions.map(toChoice),
          ]}
        />
      )}
      <Collapsible title={t('exports.sheet.contents')}>
        <ChipGroup
          label={t('exports.sheet.questions')}
          isLabelHidden
          isMultiple
          values={settings.questionIds}
          onChange={(questionIds) => onChange({ questionIds })}
          options={questions.map(toChoice)}
        />
        {priceSwitch}
      </Collapsible>
    </Stack>
  );
}

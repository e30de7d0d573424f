import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildCateringSheet } from '@/domain/catering/buildSheet';
import { useLanguage } from '@/hooks/useLanguage';
import type { EventRecord } from '@/schemas/event';
import type { Party } from '@/schemas/party';

/** No question has this id. */
export const NO_GROUPING = '';

export type SheetSettings = {
  groupQuestionId: string;
  questionIds: string[];
  hasPrices: boolean;
};

export function useCateringSheet(event: EventRecord, parties: Party[]) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [settings, setSettings] = useState<SheetSettings>({
    groupQuestionId: NO_GROUPING,
    questionIds: event.questions.map(({ id }) => id),
    hasPrices: false,
  });

  const sheet = useMemo(
    () =>
      buildCateringSheet(event, parties, {
        questions: event.questions.filter(({ id }) =>
          settings.questionIds.includes(id),
        ),
        groupQuestion:
          event.questions.find(({ id }) => id === settings.groupQuestionId) ??
          null,
        hasPrices: settings.hasPrices,
        language,
        t,
      }),
    [event, parties, settings, language, t],
  );

  return {
    sheet,
    settings,
    updateSettings: (changes: Partial<SheetSettings>) =>
      setSettings({ ...settings, ...changes }),
  };
}

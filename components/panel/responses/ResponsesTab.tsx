import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PanelTabScreen } from '@/components/panel/PanelTabScreen';
import { ResponsesByOption } from '@/components/panel/responses/ResponsesByOption';
import { ResponsesByPerson } from '@/components/panel/responses/ResponsesByPerson';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { getGoingEntry } from '@/domain/event/questions';
import { formatOptionLabel } from '@/domain/payments/describePayment';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import type { EventRecord } from '@/schemas/event';
import type { Party } from '@/schemas/party';

type ResponsesTabProps = {
  event: EventRecord;
  parties: Party[];
  initialQuestionId?: string;
};

const VIEWS = ['byOption', 'byPerson'] as const;

export function ResponsesTab({
  event,
  parties,
  initialQuestionId,
}: ResponsesTabProps) {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const [view, setView] = useState<(typeof VIEWS)[number]>('byOption');
  const [query, setQuery] = useState('');
  const [questionId, setQuestionId] = useState(
    initialQuestionId ?? event.questions[0]?.id,
  );
  const attendanceQuestion = getGoingEntry(event).question;
  const question =
    event.questions.find(({ id }) => id === questionId) ?? attendanceQuestion;

  return (
    <PanelTabScreen
      testID="responses-tab"
      event={event}
      title={t('panel.tabs.responses')}
      isScrollable={false}
    >
      <SegmentedControl
        label={t('panel.responses.view')}
        value={view}
        onChange={setView}
        options={VIEWS.map((value) => ({
          value,
          label: t(`panel.responses.${value}`),
        }))}
      />
      {view === 'byOption' ? (
        <>
          {event.questions.length > 0 && (
            <ChipGroup
              label={t('panel.responses.question')}
              isLabelHidden
              isScrollable={!isWide}
              value={question.id}
              onChange={setQuestionId}
              options={[...event.questions, attendanceQuestion].map(
                ({ id, prompt }) => ({
                  value: id,
                  label: formatOptionLabel(prompt, t),
                }),
              )}
            />
          )}
          <ResponsesByOption
            eventId={event.id}
            parties={parties}
            question={question}
          />
        </>
      ) : (
        <>
          <SearchField
            label={t('panel.search')}
            value={query}
            onChangeText={setQuery}
          />
          <ResponsesByPerson event={event} parties={parties} query={query} />
        </>
      )}
    </PanelTabScreen>
  );
}

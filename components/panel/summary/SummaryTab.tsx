import { useTranslation } from 'react-i18next';
import { PanelTabScreen } from '@/components/panel/PanelTabScreen';
import { AttendanceWidget } from '@/components/panel/summary/AttendanceWidget';
import { EventStrip } from '@/components/panel/summary/EventStrip';
import { MoneySection } from '@/components/panel/summary/MoneySection';
import { QuestionSummaryCard } from '@/components/panel/summary/QuestionSummaryCard';
import type { SummaryProps } from '@/components/panel/summary/summaryProps';
import { TaskList } from '@/components/panel/summary/TaskList';
import { ToolGrid } from '@/components/panel/summary/ToolGrid';
import { FadeIn } from '@/components/ui/FadeIn';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useRootNavigation } from '@/hooks/useRootNavigation';

export function SummaryTab(props: SummaryProps) {
  const { event, parties, onOpenResponses } = props;
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isWide = useIsWideLayout();

  const actions = (
    <>
      <FadeIn>
        <EventStrip event={event} />
      </FadeIn>
      <FadeIn index={1}>
        <TaskList {...props} />
      </FadeIn>
    </>
  );
  const figures = (
    <FadeIn index={2}>
      <Stack gap="xl">
        <AttendanceWidget {...props} />
        <MoneySection {...props} />
      </Stack>
    </FadeIn>
  );
  const details = (
    <>
      <ToolGrid event={event} />
      {event.questions.length > 0 && (
        <Section title={t('panel.tabs.responses')}>
          {event.questions.map((question) => (
            <QuestionSummaryCard
              key={question.id}
              question={question}
              parties={parties}
              onPress={() => onOpenResponses(question.id)}
            />
          ))}
        </Section>
      )}
    </>
  );

  return (
    <PanelTabScreen
      testID="summary-tab"
      event={event}
      title={t('panel.tabs.summary')}
      actions={
        <IconButton
          icon="settings"
          label={t('settings.title')}
          isTinted
          onPress={() => navigation.navigate('Settings', { eventId: event.id })}
        />
      }
    >
      {isWide ? (
        <Row gap="xl" align="flex-start">
          <Stack gap="xl" flex={1}>
            {actions}
            {details}
          </Stack>
          <Stack flex={1}>{figures}</Stack>
        </Row>
      ) : (
        <>
          {actions}
          {figures}
          {details}
        </>
      )}
    </PanelTabScreen>
  );
}

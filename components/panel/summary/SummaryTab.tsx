import { useTranslation } from 'react-i18next';
import { PanelTabScreen } from '@/components/panel/PanelTabScreen';
import { FadeIn } from '@/components/ui/FadeIn';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { AttendanceWidget } from './AttendanceWidget';
import { EventStrip } from './EventStrip';
import { MoneySection } from './MoneySection';
import { QuestionCard } from './QuestionCard';
import type { SummaryProps } from './summaryProps';
import { TaskList } from './TaskList';
import { ToolGrid } from './ToolGrid';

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
            <QuestionCard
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
          label={t('panel.tools.settings')}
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

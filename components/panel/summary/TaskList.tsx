import { useTranslation } from 'react-i18next';
import type { SummaryProps } from '@/components/panel/summary/summaryProps';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import type { IconName } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { Tone } from '@/constants/theme';
import { isEventOver } from '@/domain/event/questions';
import { listActiveParties } from '@/domain/panel/attendees';
import { listUnansweredAttendees } from '@/domain/panel/responses';
import { listSeatingQuestions } from '@/domain/panel/seating';
import { useEventFormat } from '@/hooks/useEventFormat';
import { useRootNavigation } from '@/hooks/useRootNavigation';

type Task = {
  kind: 'declared' | 'flagged' | 'unanswered' | 'duplicates' | 'unseated';
  count: number;
  subtitle: string;
  onPress: () => void;
};

const TASK_STYLES: Record<Task['kind'], { icon: IconName; tone: Tone }> = {
  declared: { icon: 'credit-card', tone: 'primary' },
  flagged: { icon: 'flag', tone: 'coral' },
  unanswered: { icon: 'help-circle', tone: 'yellow' },
  duplicates: { icon: 'git-merge', tone: 'info' },
  unseated: { icon: 'grid', tone: 'teal' },
};

export function TaskList({
  event,
  parties,
  attendees,
  money,
  onOpenAttendees,
  onOpenPayments,
}: SummaryProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { now, formatCents } = useEventFormat(event);
  const eventId = event.id;
  const isUpcoming = event.status === 'active' && !isEventOver(event, now);
  const hasGuests = listActiveParties(parties).length > 1;

  const paymentTasks: Task[] = [
    {
      kind: 'declared',
      count: money.declaredCount,
      subtitle: t('panel.tasks.declaredDetail', {
        amount: formatCents(money.declaredCents),
      }),
      onPress: () => onOpenPayments('declared'),
    },
    {
      kind: 'flagged',
      count: money.flaggedCount,
      subtitle: t('panel.tasks.flaggedDetail'),
      onPress: () => onOpenPayments('review'),
    },
  ];
  const guestTasks: Task[] = [
    {
      kind: 'unanswered',
      count: attendees.unanswered.length,
      subtitle: t('panel.tasks.unansweredDetail'),
      onPress: () => onOpenAttendees('unanswered'),
    },
    {
      kind: 'duplicates',
      count: attendees.duplicates.length,
      subtitle: t('panel.tasks.duplicatesDetail'),
      onPress: () => onOpenAttendees('duplicates'),
    },
    ...listSeatingQuestions(event).map((question): Task => ({
      kind: 'unseated',
      count: listUnansweredAttendees(parties, question).length,
      subtitle: question.prompt,
      onPress: () =>
        navigation.navigate('Seating', { eventId, questionId: question.id }),
    })),
  ];
  const tasks = [
    ...paymentTasks,
    ...(isUpcoming && hasGuests ? guestTasks : []),
  ].filter(({ count }) => count > 0);

  if (tasks.length > 0) {
    return (
      <Section title={t('panel.tasks.title')}>
        <ListGroup testID="panel-tasks">
          {tasks.map(({ kind, count, ...rowProps }, index) => (
            <ListRow
              key={`${kind}/${index}`}
              title={t(`panel.tasks.${kind}`, { count })}
              {...TASK_STYLES[kind]}
              {...rowProps}
            />
          ))}
        </ListGroup>
      </Section>
    );
  }
  if (isUpcoming && !hasGuests) {
    return (
      <Card>
        <CardHeader
          icon="send"
          tone="primary"
          title={t('panel.tasks.inviteTitle')}
          subtitle={t('panel.tasks.inviteMessage')}
        />
        <Button
          icon="share-2"
          label={t('common.share')}
          onPress={() => navigation.navigate('Share', { eventId })}
        />
      </Card>
    );
  }
  return (
    <Card>
      <CardHeader
        icon="check-circle"
        tone="success"
        title={t('panel.tasks.doneTitle')}
        subtitle={t('panel.tasks.doneMessage')}
      />
    </Card>
  );
}

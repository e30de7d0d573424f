import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { ATTENDANCE_QUESTION_ID } from '@/constants/attendance';
import { formatDeadline } from '@/domain/dates';
import { getEventPhase } from '@/domain/event/questions';
import { listAnswerTasks, type AnswerTask } from '@/domain/party/guestTasks';
import { findNextInstallment } from '@/domain/payments/paymentSummary';
import { computePaymentTotals } from '@/domain/payments/totals';
import { joinDetails } from '@/domain/text/joinDetails';
import type { PartyEditor } from '@/hooks/usePartyCommands';
import { useRootNavigation } from '@/hooks/useRootNavigation';

type GuestTasksProps = { editor: PartyEditor };

function describeAnswerTask(
  { person, question }: AnswerTask,
  t: TFunction,
): string {
  const values = { name: person.name, prompt: question.prompt };
  const topic =
    question.id === ATTENDANCE_QUESTION_ID ? 'attendance' : 'question';
  return t(`event.tasks.${topic}${person.isSelf ? 'Self' : 'Other'}`, values);
}

function describeNextInstallment(
  { party, format }: PartyEditor,
  t: TFunction,
): string {
  const installment = findNextInstallment(party.payments);
  if (!installment) return t('event.tasks.markPaid');
  return t('event.tasks.dueAmount', {
    amount: format.formatCents(installment.amountCents),
    deadline: formatDeadline(installment.dueAt, format.dateOptions),
  });
}

/** What the party still has to answer and pay. */
export function GuestTasks({ editor }: GuestTasksProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { party, pendingCommands, context, format } = editor;
  const { event, now } = context;
  if (event.status === 'cancelled') return null;

  const tasks = listAnswerTasks(party, event, now);
  const { owedCents, overdueCents } = computePaymentTotals(party.payments, now);
  if (tasks.length === 0 && owedCents === 0) {
    const isAllSet =
      !context.isAdministrator &&
      party.persons[0].attending === 'yes' &&
      pendingCommands.length === 0 &&
      getEventPhase(event, now) === 'open';
    return (
      isAllSet && (
        <Banner
          tone="success"
          title={t('event.tasks.allSet')}
          message={t('event.tasks.allSetMessage')}
        />
      )
    );
  }

  return (
    <Section title={t('event.tasks.title')}>
      <ListGroup testID="guest-tasks">
        {tasks.map((task) => {
          const { person, question, otherQuestionCount } = task;
          return (
            <ListRow
              key={person.id}
              icon="edit-3"
              title={describeAnswerTask(task, t)}
              subtitle={joinDetails([
                !question.required && t('common.optional'),
                question.deadline !== null &&
                  t('event.tasks.deadline', {
                    deadline: formatDeadline(
                      question.deadline,
                      format.dateOptions,
                    ),
                  }),
                otherQuestionCount > 0 &&
                  t('event.tasks.more', { count: otherQuestionCount }),
              ])}
              onPress={() =>
                navigation.navigate('Answer', {
                  eventId: event.id,
                  personId: person.id,
                })
              }
            />
          );
        })}
        {owedCents > 0 && (
          <ListRow
            icon={overdueCents > 0 ? 'alert-circle' : 'credit-card'}
            tone={overdueCents > 0 ? 'danger' : 'warning'}
            title={t('event.tasks.owed', {
              amount: format.formatCents(owedCents),
            })}
            subtitle={
              overdueCents > 0
                ? t('event.tasks.overdue', {
                    amount: format.formatCents(overdueCents),
                  })
                : describeNextInstallment(editor, t)
            }
            onPress={() =>
              navigation.navigate('MyPayments', { eventId: event.id })
            }
          />
        )}
      </ListGroup>
    </Section>
  );
}

import { useTranslation } from 'react-i18next';
import type { ButtonAction } from '@/components/ui/Button';
import { isAdministrator } from '@/domain/members/roles';
import { listAnswerTasks } from '@/domain/party/guestTasks';
import { isOwed } from '@/domain/payments/status';
import type { MemberEvent } from '@/hooks/useMemberships';
import type { PartyEditor } from '@/hooks/usePartyCommands';
import { useRootNavigation } from '@/hooks/useRootNavigation';

/** The Event screen's one filled button: the panel for an administrator, else what is outstanding. */
export function useMainAction(
  { event, member }: MemberEvent,
  editor: PartyEditor | undefined,
): ButtonAction | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const eventId = event.id;

  if (isAdministrator(member)) {
    return {
      icon: 'bar-chart-2',
      label: t('event.openPanel'),
      onPress: () =>
        navigation.navigate(
          'Panel',
          { eventId, screen: 'Summary' },
          { pop: true },
        ),
    };
  }
  if (!editor || event.status === 'cancelled') return null;
  const task = listAnswerTasks(editor.party, event, editor.context.now).find(
    ({ question }) => question.required,
  );
  if (task) {
    return {
      icon: 'edit-3',
      label: t('event.tasks.answerNow'),
      onPress: () =>
        navigation.navigate('Answer', { eventId, personId: task.person.id }),
    };
  }
  if (!editor.party.payments.some(isOwed)) return null;
  return {
    icon: 'credit-card',
    label: t('event.tasks.seePayments'),
    onPress: () => navigation.navigate('MyPayments', { eventId }),
  };
}

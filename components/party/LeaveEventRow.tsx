import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ErrorBanner } from '@/components/forms/ErrorBanner';
import { describeDropOut } from '@/components/party/describeDropOut';
import { confirm } from '@/components/ui/confirm';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { showToast } from '@/components/ui/showToast';
import { Stack } from '@/components/ui/Stack';
import { useAction } from '@/hooks/useAction';
import type { MemberEvent } from '@/hooks/useMemberships';
import { usePartyCommands } from '@/hooks/usePartyCommands';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { callFunction } from '@/lib/firebase/callFunction';

/** A list group of its own. Renders nothing for the organizer, who cannot leave. */
export function LeaveEventRow({ event, member }: MemberEvent) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const editor = usePartyCommands({ event, member }).data;
  const leaving = useAction(async () => {
    await callFunction('leaveEvent', { eventId: event.id });
    navigation.popTo('Start');
    showToast(t('event.leave.done'));
  });
  if (member.role === 'organizer' || !editor) return null;

  const confirmLeaving = async () => {
    const personIds = editor.party.persons.map(({ id }) => id);
    const isConfirmed = await confirm({
      title: t('event.leave.title', { title: event.title }),
      message:
        `${t('event.leave.message')} ${describeDropOut(editor, personIds, t)}`.trim(),
      confirmLabel: t('event.leave.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await leaving.run();
  };

  return (
    <Stack gap="sm">
      <ErrorBanner message={leaving.errorMessage} />
      <ListGroup>
        <ListRow
          icon="log-out"
          tone="danger"
          title={t('event.leave.action')}
          trailing={
            leaving.isPending && (
              <ActivityIndicator aria-label={t('common.loading')} />
            )
          }
          hasChevron={false}
          isDisabled={leaving.isPending}
          onPress={confirmLeaving}
        />
      </ListGroup>
    </Stack>
  );
}

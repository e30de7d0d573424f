import { useTranslation } from 'react-i18next';
import { DeletionOutcomeRow } from '@/components/account/DeletionOutcomeRow';
import { AppScreen } from '@/components/shell/AppScreen';
import { PendingState } from '@/components/shell/PendingState';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { showToast } from '@/components/ui/showToast';
import { useAction } from '@/hooks/useAction';
import { useDeletionOutcomes } from '@/hooks/useDeletionOutcomes';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useUserData } from '@/hooks/useUserData';
import { deleteAccount } from '@/lib/auth/signOut';
import type { UserData } from '@/lib/userData';
import type { RouteProps } from '@/types/routes';

function DeleteAccountContent({ userData }: { userData: UserData }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { status, data: eventOutcomes = [] } = useDeletionOutcomes();
  const deletion = useAction(async () => {
    await deleteAccount(userData);
    navigation.reset({ routes: [{ name: 'Start' }] });
    showToast(t('profile.deleteAccount.done'));
  });

  async function confirmDeletion() {
    const count = eventOutcomes.filter(
      ({ outcome }) => outcome.kind === 'delete',
    ).length;
    const isConfirmed = await confirm({
      title: t('profile.deleteAccount.confirmTitle'),
      message:
        count > 0
          ? t('profile.deleteAccount.confirmEvents', { count })
          : t('profile.deleteAccount.confirmMessage'),
      confirmLabel: t('profile.deleteAccount.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await deletion.run();
  }

  return (
    <AppScreen
      title={t('profile.deleteAccount.title')}
      footer={
        <>
          {deletion.refusal && (
            <Banner
              tone="danger"
              title={t('profile.deleteAccount.interruptedTitle')}
              message={t('profile.deleteAccount.interrupted')}
            />
          )}
          <Button
            label={t('profile.deleteAccount.submit')}
            icon="trash-2"
            variant="danger"
            isLoading={deletion.isPending}
            isDisabled={status !== 'ready' && !deletion.refusal}
            onPress={() => void confirmDeletion()}
          />
        </>
      }
    >
      <Banner
        tone="warning"
        title={t('profile.deleteAccount.warningTitle')}
        message={t('profile.deleteAccount.warning')}
      />
      {status !== 'ready' && <PendingState status={status} />}
      {eventOutcomes.length > 0 && (
        <Section title={t('profile.deleteAccount.eventsTitle')}>
          <ListGroup>
            {eventOutcomes.map((eventOutcome) => (
              <DeletionOutcomeRow
                key={eventOutcome.event.id}
                {...eventOutcome}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </AppScreen>
  );
}

export function DeleteAccountScreen({
  navigation,
}: RouteProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const userData = useUserData();
  if (userData) return <DeleteAccountContent userData={userData} />;

  return (
    <AppScreen title={t('profile.deleteAccount.title')}>
      <EmptyState
        icon="log-in"
        title={t('profile.deleteAccount.signedOutTitle')}
        message={t('profile.deleteAccount.signedOutMessage')}
        action={{
          label: t('auth.signIn.submit'),
          onPress: () => navigation.navigate('Account', { mode: 'signIn' }),
        }}
      />
    </AppScreen>
  );
}

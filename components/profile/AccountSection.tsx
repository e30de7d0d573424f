import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { LinkAccountBanner } from '@/components/account/LinkAccountBanner';
import { ErrorBanner } from '@/components/forms/ErrorBanner';
import { confirm } from '@/components/ui/confirm';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { isUnsentItem } from '@/domain/party/outboxItems';
import { useAction } from '@/hooks/useAction';
import { useOutboxItems } from '@/hooks/useOutboxItems';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useSession } from '@/hooks/useSession';
import { useUserData } from '@/hooks/useUserData';
import { signOutUser } from '@/lib/auth/signOut';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const userData = useUserData();
  const isAnonymous = useSession().user?.isAnonymous ?? false;
  const unsentCount = useOutboxItems(isUnsentItem).length;

  function confirmSignOut(): Promise<boolean> {
    const message = t(
      isAnonymous
        ? 'profile.signOut.anonymousMessage'
        : 'profile.signOut.message',
    );
    return confirm({
      title: t(
        isAnonymous
          ? 'profile.signOut.anonymousTitle'
          : 'profile.signOut.title',
      ),
      message:
        unsentCount > 0
          ? `${message}\n\n${t('profile.signOut.unsent', { count: unsentCount })}`
          : message,
      confirmLabel: t('profile.signOut.action'),
      isDestructive: isAnonymous || unsentCount > 0,
    });
  }

  const signOut = useAction(async () => {
    if (!userData || !(await confirmSignOut())) return;
    await signOutUser(userData);
    // Discards the tabs' state, so that the next user starts on Home.
    navigation.getParent()?.reset({ routes: [{ name: 'Start' }] });
  });

  return (
    <Section title={t('profile.account.title')}>
      <LinkAccountBanner />
      <ListGroup>
        {Platform.OS !== 'web' && (
          <ListRow
            icon="bell"
            tone="yellow"
            title={t('profile.account.notifications')}
            subtitle={t('profile.account.notificationsDetail')}
            onPress={() => void openSettings()}
          />
        )}
        <ListRow
          icon="shield"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="help-circle"
          tone="teal"
          title={t('help.title')}
          onPress={() => navigation.navigate('Help')}
        />
      </ListGroup>
      <ErrorBanner message={signOut.errorMessage} />
      <ListGroup>
        <ListRow
          icon="log-out"
          tone="neutral"
          title={t('profile.signOut.action')}
          hasChevron={false}
          onPress={() => void signOut.run()}
        />
        <ListRow
          icon="trash-2"
          tone="danger"
          title={t('profile.deleteAccount.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </Section>
  );
}

import { useTranslation } from 'react-i18next';
import { ClaimForm } from '@/components/join/ClaimForm';
import { InvitationLoading } from '@/components/join/InvitationLoading';
import { AppScreen } from '@/components/shell/AppScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { describeRefusal } from '@/domain/refusal';
import { useEventRedirect } from '@/hooks/useEventRedirect';
import { useInvitationLookup } from '@/hooks/useInvitationLookup';
import { callFunction } from '@/lib/firebase/callFunction';
import type { RouteProps } from '@/types/routes';

function lookupPersonalLink(token: string) {
  return callFunction('lookupPersonalLink', { token });
}

export function ClaimScreen({ route, navigation }: RouteProps<'Claim'>) {
  const { t } = useTranslation();
  const { token } = route.params;
  const { data, refusal, reload } = useInvitationLookup(
    token,
    lookupPersonalLink,
  );
  const ownEventId = data?.isOwnParty ? data.joinedEventId : null;
  useEventRedirect(ownEventId);

  if (data && ownEventId === null)
    return <ClaimForm key={token} token={token} invitation={data} />;
  if (!refusal) return <InvitationLoading />;

  return (
    <AppScreen title={t('invitation.title')}>
      <EmptyState
        icon="link"
        tone="warning"
        title={t('join.claim.failedTitle')}
        message={describeRefusal(refusal, t)}
        action={
          refusal.code === 'linkInvalid'
            ? {
                label: t('home.joinWithCode'),
                onPress: () => navigation.replace('Join'),
              }
            : { label: t('common.retry'), onPress: reload }
        }
      />
    </AppScreen>
  );
}

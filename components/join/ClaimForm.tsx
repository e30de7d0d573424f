import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/forms/ErrorBanner';
import { NameChoiceField } from '@/components/forms/NameChoiceField';
import { InvitationPreview } from '@/components/join/InvitationPreview';
import { InvitationStateBanner } from '@/components/join/InvitationStateBanner';
import { SignInLink } from '@/components/join/SignInLink';
import { useNameChoice } from '@/components/join/useNameChoice';
import { AppScreen } from '@/components/shell/AppScreen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EMPTY_NAMES, getEventNameChoice } from '@/domain/names/appearance';
import { useAction } from '@/hooks/useAction';
import { useEventRedirect } from '@/hooks/useEventRedirect';
import { ensureSignedIn } from '@/lib/auth/ensureSignedIn';
import { callFunction } from '@/lib/firebase/callFunction';
import type { CallableOutput } from '@/schemas/callables';

type ClaimFormProps = {
  token: string;
  invitation: CallableOutput<'lookupPersonalLink'>;
};

/** A whole screen that assigns the party of a personal link to this user. */
export function ClaimForm({ token, invitation }: ClaimFormProps) {
  const { t } = useTranslation();
  const { preview, callerNames, partyName, companionCount, joinedEventId } =
    invitation;
  const ownChoice = getEventNameChoice(callerNames ?? EMPTY_NAMES);
  const { fieldProps, validateChoice } = useNameChoice(
    ownChoice.name === '' ? { name: partyName, isNickname: false } : ownChoice,
  );
  const [claimedEventId, setClaimedEventId] = useState<string | null>(null);
  useEventRedirect(claimedEventId);

  const claim = useAction(async () => {
    const nameChoice = validateChoice();
    if (!nameChoice) return;
    await ensureSignedIn();
    const { eventId } = await callFunction('claimParty', { token, nameChoice });
    setClaimedEventId(eventId);
  });

  return (
    <AppScreen
      title={t('invitation.title')}
      footer={
        <>
          <ErrorBanner message={claim.errorMessage} />
          <Button
            label={t('join.claim.submit')}
            icon="check"
            isLoading={claim.isPending}
            onPress={claim.run}
          />
        </>
      }
    >
      {preview.status === 'cancelled' && (
        <InvitationStateBanner state="cancelled" />
      )}
      <Banner
        icon="user-check"
        title={t('join.claim.party', {
          name: partyName,
          count: companionCount,
        })}
        message={t(
          joinedEventId === null
            ? 'join.claim.message'
            : 'join.claim.mergeMessage',
        )}
      />
      <InvitationPreview preview={preview} />
      {joinedEventId === null && (
        <NameChoiceField
          {...fieldProps}
          names={callerNames}
          hint={t(
            preview.isGuestListHidden
              ? 'join.seenByAdministrators'
              : 'join.seenByGuests',
          )}
        />
      )}
      <SignInLink />
    </AppScreen>
  );
}

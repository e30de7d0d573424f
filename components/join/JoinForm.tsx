import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/forms/ErrorBanner';
import { NameChoiceField } from '@/components/forms/NameChoiceField';
import { InvitationPreview } from '@/components/join/InvitationPreview';
import { InvitationStateBanner } from '@/components/join/InvitationStateBanner';
import { ReplyButtons, type Reply } from '@/components/join/ReplyButtons';
import { SignInLink } from '@/components/join/SignInLink';
import { useNameChoice } from '@/components/join/useNameChoice';
import { AppScreen } from '@/components/shell/AppScreen';
import { Button } from '@/components/ui/Button';
import { getInvitationState } from '@/domain/invitation/invitation';
import { EMPTY_NAMES, getEventNameChoice } from '@/domain/names/appearance';
import { useAction } from '@/hooks/useAction';
import { useEventFormat } from '@/hooks/useEventFormat';
import { useEventRedirect } from '@/hooks/useEventRedirect';
import { ensureSignedIn } from '@/lib/auth/ensureSignedIn';
import { callFunction } from '@/lib/firebase/callFunction';
import type { EventPreview } from '@/schemas/event';
import type { NameChoice, ProfileNames } from '@/schemas/profile';

type JoinFormProps = {
  code: string;
  preview: EventPreview;
  callerNames: ProfileNames | null;
  /** A refusal can mean that `preview` is out of date: the event may have filled up. */
  onRefused: () => void;
  onChangeCode: () => void;
};

/** A whole screen: the invitation, the name field and the replies. */
export function JoinForm({
  code,
  preview,
  callerNames,
  onRefused,
  onChangeCode,
}: JoinFormProps) {
  const { t } = useTranslation();
  const { now, formatCents } = useEventFormat(preview);
  const state = getInvitationState(preview, now);
  const { fieldProps, validateChoice } = useNameChoice(
    getEventNameChoice(callerNames ?? EMPTY_NAMES),
  );
  const [lastReply, setLastReply] = useState<Reply | null>(null);
  const [joinedEventId, setJoinedEventId] = useState<string | null>(null);
  useEventRedirect(joinedEventId);

  const join = useAction(async (nameChoice: NameChoice, attending: Reply) => {
    await ensureSignedIn();
    const { eventId } = await callFunction('joinEvent', {
      code,
      nameChoice,
      attending,
    });
    setJoinedEventId(eventId);
  });

  async function submitReply(reply: Reply) {
    const nameChoice = validateChoice();
    if (!nameChoice) return;
    setLastReply(reply);
    if (!(await join.run(nameChoice, reply))) onRefused();
  }

  const canJoin = state !== 'cancelled' && state !== 'joiningClosed';
  const footer = canJoin ? (
    <>
      <ErrorBanner message={join.errorMessage} />
      <ReplyButtons
        price={
          preview.goingPriceCents === null
            ? null
            : formatCents(preview.goingPriceCents)
        }
        state={state}
        pendingReply={join.isPending ? lastReply : null}
        onReply={submitReply}
      />
    </>
  ) : (
    <Button
      label={t('join.otherCode')}
      variant="secondary"
      onPress={onChangeCode}
    />
  );

  return (
    <AppScreen title={t('invitation.title')} footer={footer}>
      {state !== 'open' && <InvitationStateBanner state={state} />}
      <InvitationPreview preview={preview} />
      {canJoin && (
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

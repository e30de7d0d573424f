import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeEntry } from '@/components/join/CodeEntry';
import { CodeIntroduction } from '@/components/join/CodeIntroduction';
import { InvitationLoading } from '@/components/join/InvitationLoading';
import { JoinForm } from '@/components/join/JoinForm';
import { ScanRow } from '@/components/join/ScanRow';
import { findEventCode } from '@/domain/invitation/eventCode';
import type { InvitationKey } from '@/domain/invitation/invitationLinks';
import { describeRefusal } from '@/domain/refusal';
import { useEventRedirect } from '@/hooks/useEventRedirect';
import { useInvitationLookup } from '@/hooks/useInvitationLookup';
import { readEmbeddedInvitation } from '@/lib/embeddedInvitation';
import { callFunction } from '@/lib/firebase/callFunction';
import type { EmbeddedInvitation } from '@/types/embeddedInvitation';
import type { RouteProps } from '@/types/routes';

type JoinScreenProps = RouteProps<'Join'> & {
  /** Shown from the first render, and replaced by the lookup's result. */
  initialInvitation?: EmbeddedInvitation;
};

const embeddedInvitation = readEmbeddedInvitation();

function lookupEvent(code: string) {
  return callFunction('lookupEvent', { code });
}

/** The only screen in the web entry chunk: nothing it imports may load Firestore, reanimated or a `Sheet`. */
export function JoinScreen({
  route,
  navigation,
  initialInvitation = embeddedInvitation,
}: JoinScreenProps) {
  const { t } = useTranslation();
  const codeParam = route.params?.code ?? '';
  const code = findEventCode(codeParam);
  const [typedText, setTypedText] = useState<string | null>(null);
  const lookup = useInvitationLookup(code, lookupEvent);
  const joinedEventId = lookup.data?.joinedEventId ?? null;
  const initialPreview =
    initialInvitation?.code === code ? initialInvitation.preview : undefined;
  const preview = lookup.data?.preview ?? initialPreview;
  useEventRedirect(joinedEventId);

  function changeText(text: string) {
    setTypedText(text);
    if (codeParam !== '') navigation.setParams({ code: undefined });
  }

  function openInvitation(key: InvitationKey) {
    if (key.kind === 'personalLink') {
      navigation.replace('Claim', { token: key.token });
      return;
    }
    navigation.setParams({ code: key.code });
    lookup.reload();
  }

  function getErrorMessage() {
    if (lookup.refusal) return describeRefusal(lookup.refusal, t);
    return codeParam !== '' && code === null
      ? t('join.codeInvalid')
      : undefined;
  }

  if (joinedEventId !== null) return <InvitationLoading />;
  if (code !== null && preview) {
    return (
      <JoinForm
        key={code}
        code={code}
        preview={preview}
        callerNames={lookup.data?.callerNames ?? null}
        onRefused={lookup.reload}
        onChangeCode={() => changeText('')}
      />
    );
  }
  if (lookup.isLoading && typedText === null) return <InvitationLoading />;

  return (
    <CodeEntry
      header={<CodeIntroduction />}
      text={typedText ?? codeParam}
      onChangeText={changeText}
      onSubmit={openInvitation}
      error={getErrorMessage()}
      isLoading={lookup.isLoading}
    >
      <ScanRow onPress={() => navigation.replace('Scan')} />
    </CodeEntry>
  );
}

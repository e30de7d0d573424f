import { millisecondsInDay } from 'date-fns/constants';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/forms/ErrorBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { LIMITS } from '@/constants/limits';
import { formatDateTime } from '@/domain/dates';
import { buildPersonalLink } from '@/domain/invitation/invitationLinks';
import { useAction } from '@/hooks/useAction';
import { useEventFormat } from '@/hooks/useEventFormat';
import { callFunction } from '@/lib/firebase/callFunction';
import { getAppConfig } from '@/lib/firebase/client';
import type { EventRecord } from '@/schemas/event';

type PersonalLink = { url: string; expiryText: string };
type PersonalLinkGateProps = {
  event: EventRecord;
  partyId: string;
  children: (link: PersonalLink) => ReactNode;
};

/** Renders `children` once a link exists. Creating it requires a press, because a new link revokes the party's earlier ones. */
export function PersonalLinkGate({
  event,
  partyId,
  children,
}: PersonalLinkGateProps) {
  const { t } = useTranslation();
  const { dateOptions } = useEventFormat(event);
  const [link, setLink] = useState<PersonalLink | null>(null);
  const { run, isPending, errorMessage } = useAction(async () => {
    const { token, expiresAt } = await callFunction('createPersonalLink', {
      eventId: event.id,
      partyId,
    });
    setLink({
      url: buildPersonalLink(getAppConfig().linkOrigin, token),
      expiryText: formatDateTime(expiresAt, dateOptions),
    });
  });

  if (link) {
    return (
      <>
        <Banner
          icon="clock"
          message={t('panel.link.expires', { time: link.expiryText })}
        />
        {children(link)}
      </>
    );
  }
  return (
    <>
      <Banner
        icon="clock"
        message={t('panel.link.terms', {
          count: LIMITS.personalLinkLifetimeMs / millisecondsInDay,
        })}
      />
      <ErrorBanner message={errorMessage} />
      <Button
        icon="link"
        label={t('panel.link.create')}
        isLoading={isPending}
        onPress={() => void run()}
      />
    </>
  );
}

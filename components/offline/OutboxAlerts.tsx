import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Stack } from '@/components/ui/Stack';
import { isPendingItem } from '@/domain/party/outboxItems';
import { describeRefusal } from '@/domain/refusal';
import { joinDetails } from '@/domain/text/joinDetails';
import { useLive } from '@/hooks/useLive';
import { useOutboxSelection } from '@/hooks/useOutboxSelection';
import { useUserData } from '@/hooks/useUserData';
import { liveSources } from '@/lib/live/sources';
import { getItemId, type Outbox } from '@/lib/outbox';
import type { OutboxItem } from '@/schemas/outbox';

type OutboxAlertsProps = {
  /** Omit to show the alerts of every event, each with its title. */
  eventId?: string;
  /** Defaults to the outbox of the user's own parties. */
  outbox?: Outbox;
};

type OutboxAlertProps = {
  item: OutboxItem;
  outbox: Outbox;
  showsEventTitle: boolean;
};

function OutboxAlert({ item, outbox, showsEventTitle }: OutboxAlertProps) {
  const { t } = useTranslation();
  const { command, refusal, status } = item;
  const event = useLive(
    showsEventTitle ? liveSources.event(item.eventId) : null,
  ).data;
  const subject = joinDetails([
    event?.title,
    item.subject.personName,
    item.subject.prompt,
  ]);
  const typedText = command.type === 'setText' ? command.text : null;
  const message = [
    refusal && describeRefusal(refusal, t),
    typedText && t('offline.unsavedText', { text: typedText }),
  ]
    .filter(Boolean)
    .join('\n');
  const discardItem = () => outbox.discardItem(item);

  if (status === 'refused') {
    return (
      <Banner
        tone="danger"
        testID="outbox-alert"
        title={t('offline.refusedTitle', { subject })}
        message={message}
        onDismiss={discardItem}
      />
    );
  }
  return (
    <Banner
      tone="danger"
      testID="outbox-alert"
      title={t('offline.parkedTitle', { subject })}
      message={message}
      action={{
        label: t('common.retry'),
        onPress: () => outbox.retryItem(item),
      }}
      secondaryAction={{ label: t('common.discard'), onPress: discardItem }}
    />
  );
}

/** Shows each refused or parked command until the user dismisses, retries or discards it. */
export function OutboxAlerts({
  eventId,
  outbox: partyOutbox,
}: OutboxAlertsProps) {
  const ownOutbox = useUserData()?.outbox;
  const outbox = partyOutbox ?? ownOutbox;
  const items = useOutboxSelection(
    outbox,
    (item) =>
      !isPendingItem(item) &&
      (eventId === undefined || item.eventId === eventId),
  );
  if (!outbox || items.length === 0) return null;

  return (
    <Stack gap="sm">
      {items.map((item) => (
        <OutboxAlert
          key={getItemId(item)}
          item={item}
          outbox={outbox}
          showsEventTitle={eventId === undefined}
        />
      ))}
    </Stack>
  );
}

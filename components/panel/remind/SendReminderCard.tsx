import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { Text } from '@/components/ui/Text';
import { LIMITS } from '@/constants/limits';
import { formatDateTime } from '@/domain/dates';
import { canSendReminder } from '@/domain/party/progress';
import { useAction } from '@/hooks/useAction';
import { useEventFormat } from '@/hooks/useEventFormat';
import { callFunction } from '@/lib/firebase/callFunction';
import type { EventRecord, ReminderTopic } from '@/schemas/event';
import type { Party } from '@/schemas/party';

type SendReminderCardProps = {
  event: EventRecord;
  topic: ReminderTopic;
  parties: Party[];
};

export function SendReminderCard({
  event,
  topic,
  parties,
}: SendReminderCardProps) {
  const { t } = useTranslation();
  const { now, dateOptions } = useEventFormat(event);
  const { run, isPending, errorMessage } = useAction(() =>
    callFunction('sendReminder', { eventId: event.id, topic }),
  );
  const recipientCount = parties.filter(({ hasMember }) => hasMember).length;
  const canSend = canSendReminder(event, topic, now);
  const nextAllowedAt =
    (event.remindedAt[topic] ?? 0) + LIMITS.reminderIntervalMs;

  return (
    <Card>
      <CardHeader
        icon="bell"
        tone="primary"
        title={t('panel.remind.noticeTitle')}
        subtitle={t('panel.remind.noticeDetail')}
      />
      {canSend && errorMessage && (
        <Banner tone="danger" message={errorMessage} />
      )}
      {canSend && recipientCount > 0 && (
        <Button
          icon="send"
          label={t('panel.remind.send', { count: recipientCount })}
          isLoading={isPending}
          onPress={() => void run()}
        />
      )}
      {!canSend && (
        <Banner
          tone="success"
          title={t('panel.remind.sent')}
          message={t('panel.remind.nextAllowed', {
            time: formatDateTime(nextAllowedAt, dateOptions),
          })}
        />
      )}
      {recipientCount < parties.length && (
        <Text variant="caption" tone="secondary">
          {t('panel.remind.notJoined', {
            count: parties.length - recipientCount,
          })}
        </Text>
      )}
    </Card>
  );
}

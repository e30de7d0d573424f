import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedList } from '@/components/panel/GroupedList';
import { OwedAmount } from '@/components/panel/OwedAmount';
import { PartyRow } from '@/components/panel/PartyRow';
import { PartyReminderSheet } from '@/components/panel/remind/PartyReminderSheet';
import { SendReminderCard } from '@/components/panel/remind/SendReminderCard';
import { ShareableText } from '@/components/panel/ShareableText';
import { AppScreen } from '@/components/shell/AppScreen';
import type { PanelData } from '@/components/shell/PartiesGate';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { buildEventLink } from '@/domain/invitation/eventCode';
import { listActiveParties } from '@/domain/panel/attendees';
import { buildGroupReminder } from '@/domain/panel/reminderTexts';
import { needsReminder } from '@/domain/party/progress';
import { computePaymentTotals } from '@/domain/payments/totals';
import { useEventFormat } from '@/hooks/useEventFormat';
import { getAppConfig } from '@/lib/firebase/client';
import { reminderTopicSchema, type ReminderTopic } from '@/schemas/event';

type RemindViewProps = PanelData & { initialTopic?: ReminderTopic };

export function RemindView({
  event,
  member,
  parties,
  initialTopic,
}: RemindViewProps) {
  const { t } = useTranslation();
  const { now, dateOptions, formatCents } = useEventFormat(event);
  const partiesByTopic = useMemo(() => {
    const listPartiesToRemind = (topic: ReminderTopic) =>
      listActiveParties(parties).filter(
        (party) =>
          party.id !== member.partyId &&
          needsReminder(party, topic, event, now),
      );
    return {
      answer: listPartiesToRemind('answer'),
      payment: listPartiesToRemind('payment'),
    };
  }, [parties, member.partyId, event, now]);
  const [topic, setTopic] = useState(
    initialTopic ??
      reminderTopicSchema.options.find(
        (name) => partiesByTopic[name].length > 0,
      ) ??
      'answer',
  );
  const [openPartyId, setOpenPartyId] = useState<string | null>(null);
  const rows = partiesByTopic[topic];
  const screenProps = {
    title: t('panel.tools.remind'),
    subtitle: event.title,
    testID: 'remind-screen',
  };

  if (event.status === 'cancelled') {
    return (
      <AppScreen {...screenProps}>
        <EmptyState
          icon="x-circle"
          title={t('event.banners.cancelledTitle')}
          message={t('panel.remind.cancelledMessage')}
        />
      </AppScreen>
    );
  }

  const link = buildEventLink(getAppConfig().linkOrigin, event.code);
  const hasPaymentTopic =
    topic === 'payment' || parties.some(({ payments }) => payments.length > 0);
  return (
    <AppScreen {...screenProps} isScrollable={false}>
      {hasPaymentTopic && (
        <SegmentedControl
          label={t('panel.remind.topic')}
          value={topic}
          onChange={setTopic}
          options={reminderTopicSchema.options.map((value) => ({
            value,
            label: t(`panel.remind.topics.${value}`),
          }))}
        />
      )}
      {rows.length === 0 ? (
        <EmptyState
          icon="check-circle"
          tone="success"
          title={t(`panel.remind.empty.${topic}.title`)}
          message={t(`panel.remind.empty.${topic}.message`)}
        />
      ) : (
        <GroupedList
          scrollResetKey={topic}
          header={
            <Stack>
              <SendReminderCard
                key={topic}
                event={event}
                topic={topic}
                parties={rows}
              />
              <Card>
                <CardHeader
                  icon="message-circle"
                  tone="teal"
                  title={t('panel.remind.groupTitle')}
                  subtitle={t('panel.remind.groupDetail')}
                />
                <ShareableText
                  testID="group-reminder-text"
                  text={buildGroupReminder(rows, topic, {
                    ...dateOptions,
                    event,
                    link,
                  })}
                />
              </Card>
            </Stack>
          }
          groups={[
            {
              id: topic,
              rows,
              title: (
                <Text variant="heading">{t('panel.remind.partyTitle')}</Text>
              ),
            },
          ]}
          renderRow={(party) => (
            <PartyRow
              party={party}
              trailing={
                topic === 'payment' && (
                  <OwedAmount
                    totals={computePaymentTotals(party.payments, now)}
                    formatCents={formatCents}
                  />
                )
              }
              onPress={() => setOpenPartyId(party.id)}
            />
          )}
        />
      )}
      <PartyReminderSheet
        event={event}
        party={rows.find(({ id }) => id === openPartyId)}
        onClose={() => setOpenPartyId(null)}
      />
    </AppScreen>
  );
}

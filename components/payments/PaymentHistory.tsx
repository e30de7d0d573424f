import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HistoryEntryRow } from '@/components/payments/HistoryEntryRow';
import { PendingState } from '@/components/shell/PendingState';
import { Button } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/Skeleton';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { selectHistory } from '@/domain/payments/paymentHistory';
import { useActorNames } from '@/hooks/useActorNames';
import { useEventFormat } from '@/hooks/useEventFormat';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useLive } from '@/hooks/useLive';
import type { MemberEvent } from '@/hooks/useMemberships';
import { liveSources } from '@/lib/live/sources';
import type { Party } from '@/schemas/party';
import type { Payment } from '@/schemas/payment';

type PaymentHistoryProps = MemberEvent & {
  party: Party;
  /** Omit for the whole party's history, with its personal links and merges. */
  payment?: Payment;
};

const COLLAPSED_ENTRY_COUNT = 6;

export function PaymentHistory({
  event,
  member,
  party,
  payment,
}: PaymentHistoryProps) {
  const { t } = useTranslation();
  const format = useEventFormat(event);
  const isOffline = useIsOffline();
  const [isExpanded, setIsExpanded] = useState(false);
  const { status, data = [] } = useLive(
    liveSources.history(event.id, party.id),
  );
  const entries = selectHistory(data, payment);
  const visibleEntries = isExpanded
    ? entries
    : entries.slice(0, COLLAPSED_ENTRY_COUNT);
  const getActorName = useActorNames(
    member,
    party,
    visibleEntries.map(({ actorId }) => actorId),
  );

  return (
    <Stack testID="payment-history">
      <Text variant="cardTitle" headingLevel={3}>
        {t('payments.history.title')}
      </Text>
      {status === 'loading' && !isOffline && <Skeleton height={36} />}
      {status === 'loading' && isOffline && (
        <Text tone="secondary">{t('payments.history.offline')}</Text>
      )}
      {(status === 'error' || status === 'denied') && (
        <PendingState status="error" />
      )}
      {status === 'ready' && entries.length === 0 && (
        <Text tone="secondary">{t('payments.history.empty')}</Text>
      )}
      {visibleEntries.map((entry) => (
        <HistoryEntryRow
          key={entry.id}
          entry={entry}
          actorName={getActorName(entry.actorId)}
          format={format}
        />
      ))}
      {visibleEntries.length < entries.length && (
        <Button
          label={t('payments.history.showAll', { count: entries.length })}
          variant="ghost"
          isSmall
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Stack>
  );
}

import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/ui/Icon';
import { IconChip } from '@/components/ui/IconChip';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import { formatDateTime } from '@/domain/dates';
import { sumAmounts } from '@/domain/payments/totals';
import { joinDetails } from '@/domain/text/joinDetails';
import type { EventFormat } from '@/hooks/useEventFormat';
import type { HistoryEntry } from '@/schemas/history';

type HistoryEntryRowProps = {
  entry: HistoryEntry;
  actorName: string;
  format: EventFormat;
};

const ACTION_ICONS: Record<
  HistoryEntry['action'],
  { icon: IconName; tone: Tone }
> = {
  declare: { icon: 'send', tone: 'info' },
  withdraw: { icon: 'rotate-ccw', tone: 'neutral' },
  validate: { icon: 'check', tone: 'success' },
  record: { icon: 'check', tone: 'success' },
  reject: { icon: 'x', tone: 'danger' },
  waive: { icon: 'gift', tone: 'neutral' },
  returned: { icon: 'corner-up-left', tone: 'neutral' },
  kept: { icon: 'archive', tone: 'neutral' },
  transfer: { icon: 'shuffle', tone: 'primary' },
  undo: { icon: 'rotate-ccw', tone: 'neutral' },
  flag: { icon: 'flag', tone: 'primary' },
  linkCreated: { icon: 'link', tone: 'primary' },
  linkUsed: { icon: 'log-in', tone: 'primary' },
  merge: { icon: 'git-merge', tone: 'primary' },
};

export function HistoryEntryRow({
  entry,
  actorName,
  format,
}: HistoryEntryRowProps) {
  const { t } = useTranslation();
  const { action, items, method, note, createdAt } = entry;
  const time = formatDateTime(createdAt, format.dateOptions);

  return (
    <Row gap="md" align="flex-start" testID="history-entry">
      <IconChip {...ACTION_ICONS[action]} size={32} />
      <Stack gap="none" flex={1}>
        <Text variant="label">
          {t(`payments.history.actions.${action}`, {
            name: actorName,
            amount: format.formatCents(sumAmounts(items)),
          })}
        </Text>
        {note !== null && (
          <Text variant="caption">{t('payments.quotedNote', { note })}</Text>
        )}
        <Text variant="caption" tone="secondary">
          {joinDetails([time, method && t(`ledger.methods.${method}`)])}
        </Text>
      </Stack>
    </Row>
  );
}

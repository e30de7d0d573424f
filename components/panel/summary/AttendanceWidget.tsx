import { useTranslation } from 'react-i18next';
import { LegendRow } from '@/components/panel/summary/LegendRow';
import type { SummaryProps } from '@/components/panel/summary/summaryProps';
import { Stack } from '@/components/ui/Stack';
import { StatWidget } from '@/components/ui/StatWidget';
import { Text } from '@/components/ui/Text';

const STATUS_TONES = [
  { status: 'yes', tone: 'teal' },
  { status: 'waiting', tone: 'warning' },
  { status: 'unknown', tone: 'primary' },
  { status: 'no', tone: 'neutral' },
] as const;

export function AttendanceWidget({
  event,
  attendees,
  onOpenAttendees,
}: SummaryProps) {
  const { t } = useTranslation();
  const { capacity } = event.attendance;
  const segments = STATUS_TONES.map((segment) => ({
    ...segment,
    value: attendees[segment.status].length,
  }));

  return (
    <StatWidget
      testID="attendance-widget"
      icon="users"
      tone="teal"
      label={t('panel.tabs.attendees')}
      figure={
        capacity === null
          ? String(attendees.yes.length)
          : t('panel.option.taken', { count: attendees.yes.length, capacity })
      }
      progress={
        capacity === null
          ? { max: attendees.all.length, segments }
          : { max: capacity, value: attendees.yes.length }
      }
    >
      <Stack gap="none">
        {segments
          .filter(({ value }) => value > 0)
          .map(({ status, tone, value }) => (
            <LegendRow
              key={status}
              testID={`count-${status}`}
              label={t(`panel.attendees.filters.${status}`)}
              tone={tone}
              onPress={() => onOpenAttendees(status)}
            >
              <Text weight="semibold">{value}</Text>
            </LegendRow>
          ))}
      </Stack>
    </StatWidget>
  );
}

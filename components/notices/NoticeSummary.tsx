import { NoticeIcon } from '@/components/notices/NoticeIcon';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/domain/text/joinDetails';
import { useNoticeText, type NoticeEntry } from '@/hooks/useNoticeText';

type NoticeSummaryProps = NoticeEntry & {
  byline?: string;
  isOnTint?: boolean;
};

export function NoticeSummary({
  byline,
  isOnTint,
  ...entry
}: NoticeSummaryProps) {
  const { title, lines, timeAgo } = useNoticeText(entry);

  return (
    <Row gap="md" align="flex-start">
      <NoticeIcon notice={entry.notice} isOnTint={isOnTint} />
      <Stack gap="xs" flex={1}>
        <Text weight="semibold">{title}</Text>
        {lines.map((line, index) => (
          <Text key={index} variant="label" weight="regular">
            {line}
          </Text>
        ))}
        <Text variant="caption" tone="secondary">
          {joinDetails([timeAgo, byline])}
        </Text>
      </Stack>
    </Row>
  );
}

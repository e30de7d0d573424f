import { useTranslation } from 'react-i18next';
import { NoticeIcon } from '@/components/notices/NoticeIcon';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/domain/text/joinDetails';
import { useActorNames } from '@/hooks/useActorNames';
import { useNoticeText, type NoticeEntry } from '@/hooks/useNoticeText';
import type { Member } from '@/schemas/member';

type NoticeSummaryProps = NoticeEntry & {
  /** The author's name costs extra reads. */
  showsAuthor: boolean;
  isOnTint?: boolean;
};

/** Names the author by their current shown name, or neutrally if `reader` cannot see it. */
function useByline(reader: Member, authorId: string | null): string | null {
  const { t } = useTranslation();
  const isOwn = authorId === reader.partyId;
  const getActorName = useActorNames(reader, null, isOwn ? [] : [authorId]);
  if (authorId === null) return null;
  if (isOwn) return t('notices.author.self');
  return t('notices.author.named', {
    name: getActorName(authorId, t('notices.author.unknown')),
  });
}

export function NoticeSummary({
  showsAuthor,
  isOnTint,
  ...entry
}: NoticeSummaryProps) {
  const { title, lines, timeAgo } = useNoticeText(entry);
  const byline = useByline(
    entry.member,
    showsAuthor ? entry.notice.authorId : null,
  );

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

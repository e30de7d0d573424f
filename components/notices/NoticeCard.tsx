import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CoverThumbnail } from '@/components/brand/CoverThumbnail';
import { NoticeSummary } from '@/components/notices/NoticeSummary';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { FeedEntry } from '@/hooks/useNoticeFeed';
import { useRootNavigation } from '@/hooks/useRootNavigation';

export function NoticeCard({ isUnread, ...entry }: FeedEntry) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { event } = entry;

  return (
    <Card
      padding="md"
      testID="notice-card"
      onPress={() => navigation.navigate('Event', { eventId: event.id })}
    >
      <Row gap="md">
        <CoverThumbnail
          templateKey={event.templateKey}
          emoji={event.emoji}
          size={36}
        />
        <Text
          variant="label"
          tone="secondary"
          numberOfLines={2}
          style={styles.eventTitle}
        >
          {event.title}
        </Text>
        {isUnread ? (
          <Badge label={t('notices.unread')} icon="bell" tone="primary" />
        ) : (
          <Icon name="chevron-right" size={18} tone="secondary" />
        )}
      </Row>
      <Divider />
      <NoticeSummary {...entry} showsAuthor />
    </Card>
  );
}

const styles = StyleSheet.create({
  eventTitle: { flex: 1 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CoverThumbnail } from '@/components/brand/CoverThumbnail';
import { EventStatusBadge } from '@/components/event/EventStatusBadge';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Row } from '@/components/ui/Row';
import { rowStyles } from '@/components/ui/RowContent';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { formatEventTime } from '@/domain/dates';
import { useEventFormat } from '@/hooks/useEventFormat';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { EventRecord } from '@/schemas/event';

type EventRowProps = { event: EventRecord; unreadCount: number };

export function EventRow({ event, unreadCount }: EventRowProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { dateOptions } = useEventFormat(event);

  return (
    <PressableScale
      isRow
      onPress={() => navigation.navigate('Event', { eventId: event.id })}
      style={[rowStyles.row, styles.row]}
    >
      <CoverThumbnail
        templateKey={event.templateKey}
        emoji={event.emoji}
        size={64}
      />
      <Stack gap="xxs" flex={1}>
        <Text weight="semibold" numberOfLines={2}>
          {event.title}
        </Text>
        <Text variant="caption" tone="secondary">
          {formatEventTime({ ...event, endsAt: null }, dateOptions)}
        </Text>
        <Row gap="xs" isWrapping>
          <EventStatusBadge event={event} />
          {unreadCount > 0 && (
            <Badge
              tone="primary"
              icon="bell"
              label={t('home.unread', { count: unreadCount })}
            />
          )}
        </Row>
      </Stack>
      <Icon name="chevron-right" size={18} tone="secondary" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.md },
});

import { useTranslation } from 'react-i18next';
import { NoticeSummary } from '@/components/notices/NoticeSummary';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { MemberEvent } from '@/hooks/useMemberships';
import { useReadMarks } from '@/hooks/useReadMarks';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useUnreadNotices } from '@/hooks/useUnreadNotices';
import type { Notice } from '@/schemas/notice';

const MAX_VISIBLE_NOTICES = 3;

function changesStatus({ kind }: Notice): boolean {
  return kind === 'cancelled' || kind === 'reactivated';
}

function changesPaymentInstructions(notice: Notice): boolean {
  return (
    notice.kind === 'update' &&
    notice.changes.some(({ topic }) => topic === 'paymentInstructions')
  );
}

/** The event's unread Notices. The status of a cancelled event is left to `EventPhaseBanner`. */
export function EventNotices({ event, member }: MemberEvent) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { markNoticesRead } = useReadMarks();
  const notices = useUnreadNotices([member]).filter(
    (notice) => event.status !== 'cancelled' || !changesStatus(notice),
  );
  if (notices.length === 0) return null;

  return (
    <Card tone="info" testID="event-notices">
      <Text variant="label" weight="semibold" tone="info" headingLevel={2}>
        {t('notices.unreadCount', { count: notices.length })}
      </Text>
      {notices.slice(0, MAX_VISIBLE_NOTICES).map((notice) => (
        <NoticeSummary
          key={notice.id}
          notice={notice}
          event={event}
          member={member}
          showsAuthor={changesPaymentInstructions(notice)}
          isOnTint
        />
      ))}
      <Row justify="space-between" isWrapping>
        <Button
          label={t('notices.markRead')}
          icon="check"
          variant="ghost"
          isSmall
          onPress={() => markNoticesRead(notices)}
        />
        <Button
          label={t('notices.seeAll')}
          variant="ghost"
          isSmall
          onPress={() => navigation.popTo('Start', { screen: 'Notices' })}
        />
      </Row>
    </Card>
  );
}

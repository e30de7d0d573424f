import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EventCover } from '@/components/brand/EventCover';
import { CoverDetail } from '@/components/event/CoverDetail';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { formatEventTime } from '@/domain/dates';
import { useEventFormat } from '@/hooks/useEventFormat';
import type { EventDraft } from '@/schemas/eventDraft';

const PREVIEW_HEIGHT = 132;

export function CoverPreview({ draft }: { draft: EventDraft }) {
  const { t } = useTranslation();
  const { dateOptions } = useEventFormat(draft);
  const { templateKey, emoji, title, startsAt, timeZone } = draft;

  return (
    <EventCover
      templateKey={templateKey}
      emoji={emoji || undefined}
      height={PREVIEW_HEIGHT}
      style={styles.cover}
    >
      <Text variant="cardTitle" tone="onCover" weight="bold" numberOfLines={1}>
        {title.trim() || t(`templates.names.${templateKey}`)}
      </Text>
      <CoverDetail
        icon="calendar"
        text={
          startsAt === null
            ? t('wizard.details.noDate')
            : formatEventTime({ startsAt, endsAt: null, timeZone }, dateOptions)
        }
      />
    </EventCover>
  );
}

const styles = StyleSheet.create({
  cover: { paddingTop: spacing.md, paddingBottom: spacing.lg },
});

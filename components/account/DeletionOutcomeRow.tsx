import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CoverThumbnail } from '@/components/brand/CoverThumbnail';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { EventOutcome } from '@/hooks/useDeletionOutcomes';
import { useRootNavigation } from '@/hooks/useRootNavigation';

const BADGE_PROPS = {
  delete: { icon: 'trash-2', tone: 'danger' },
  handOver: { icon: 'repeat', tone: 'warning' },
  leave: { icon: 'log-out', tone: 'neutral' },
} as const;

export function DeletionOutcomeRow({ event, outcome }: EventOutcome) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const detail =
    outcome.kind === 'handOver'
      ? t('profile.deleteAccount.outcomes.handOver.detail', {
          name: outcome.successorName,
        })
      : t(`profile.deleteAccount.outcomes.${outcome.kind}.detail`);

  return (
    <Row
      gap="md"
      align="flex-start"
      style={styles.row}
      testID="deletion-outcome"
    >
      <CoverThumbnail
        templateKey={event.templateKey}
        emoji={event.emoji}
        size={44}
      />
      <Stack gap="sm" flex={1} align="flex-start">
        <Text weight="semibold">{event.title}</Text>
        <Badge
          label={t(`profile.deleteAccount.outcomes.${outcome.kind}.badge`)}
          {...BADGE_PROPS[outcome.kind]}
        />
        <Text variant="caption" tone="secondary">
          {detail}
        </Text>
        {outcome.kind === 'delete' && (
          <Button
            label={t('profile.deleteAccount.chooseAdministrator')}
            variant="tinted"
            isSmall
            onPress={() =>
              navigation.navigate('Administrators', { eventId: event.id })
            }
          />
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.lg },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { joinDetails } from '@/domain/text/joinDetails';
import { useTheme } from '@/hooks/useTheme';
import type { ScheduleItem } from '@/schemas/event';

type ScheduleSectionProps = { schedule: ScheduleItem[] };

export function ScheduleSection({ schedule }: ScheduleSectionProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (schedule.length === 0) return null;

  return (
    <Section title={t('event.schedule')}>
      <Card gap="none" role="list">
        {schedule.map(({ id, time, label, location }, index) => {
          const hasNext = index < schedule.length - 1;
          return (
            <Row key={id} role="listitem" gap="md" align="stretch">
              <Stack gap="xs" align="center" style={styles.rail}>
                <View style={[styles.dot, { borderColor: colors.primary }]} />
                {hasNext && (
                  <View
                    style={[styles.line, { backgroundColor: colors.track }]}
                  />
                )}
              </Stack>
              <Stack flex={1} gap="none" style={hasNext && styles.spacedItem}>
                <Text weight="semibold">{joinDetails([time, label])}</Text>
                <Caption text={location} />
              </Stack>
            </Row>
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  rail: { paddingTop: spacing.xs },
  dot: { width: 14, height: 14, borderRadius: radii.pill, borderWidth: 4 },
  line: { flex: 1, width: 2, borderRadius: radii.pill },
  spacedItem: { paddingBottom: spacing.lg },
});

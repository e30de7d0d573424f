import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconChip } from '@/components/ui/IconChip';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

const FEATURES = [
  { key: 'invite', icon: 'send', tone: 'teal' },
  { key: 'answers', icon: 'check-square', tone: 'coral' },
  { key: 'payments', icon: 'credit-card', tone: 'yellow' },
] as const;

const MIN_CARD_WIDTH = 86;

export function FeatureCards() {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();

  return (
    <Row align="stretch" isWrapping>
      {FEATURES.map(({ key, icon, tone }) => (
        <Card
          key={key}
          gap="sm"
          padding="xs"
          style={[
            styles.card,
            {
              flexBasis: MIN_CARD_WIDTH * fontScale,
              paddingVertical: spacing.md,
            },
          ]}
        >
          <IconChip icon={icon} tone={tone} size={36} />
          <Stack gap="xxs">
            <Text variant="label" weight="semibold" align="center">
              {t(`home.welcome.features.${key}.title`)}
            </Text>
            <Text
              variant="small"
              weight="regular"
              tone="secondary"
              align="center"
            >
              {t(`home.welcome.features.${key}.detail`)}
            </Text>
          </Stack>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minWidth: 'auto',
    alignItems: 'center',
  },
});

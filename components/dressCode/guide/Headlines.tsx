import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OutfitIllustration } from '@/components/dressCode/OutfitIllustration';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { listHeadlines } from '@/domain/dressCode/headlines';
import { getOutfitColors } from '@/domain/dressCode/outfitPalette';
import type { DressCodeDetails } from '@/schemas/dressCode';

type HeadlinesProps = { details: DressCodeDetails };

/** The large drawing of the level or theme; with both, the second follows in a row. */
export function Headlines({ details }: HeadlinesProps) {
  const { t } = useTranslation();
  const [primary, secondary] = listHeadlines(details, t);
  const colors = getOutfitColors(details);
  if (!primary) return null;

  return (
    <Stack gap="lg">
      <OutfitIllustration
        illustration={primary.illustration}
        colors={colors}
        label={t('dressCode.guide.illustration', { name: primary.name })}
      />
      <Stack gap="xs">
        <Text variant="display" align="center" headingLevel={2}>
          {primary.name}
        </Text>
        {primary.garment !== null && (
          <Text weight="semibold" tone="primary" align="center">
            {primary.garment}
          </Text>
        )}
        <Text tone="secondary" align="center">
          {primary.meaning}
        </Text>
      </Stack>
      {secondary && (
        <Card padding="md">
          <Row gap="md">
            <View style={styles.thumbnail}>
              <OutfitIllustration
                illustration={secondary.illustration}
                colors={colors}
                isThumbnail
              />
            </View>
            <Stack gap="xxs" flex={1}>
              <Text variant="heading">{secondary.name}</Text>
              {secondary.garment !== null && (
                <Text variant="small" tone="primary">
                  {secondary.garment}
                </Text>
              )}
              <Text variant="caption" tone="secondary">
                {secondary.meaning}
              </Text>
            </Stack>
          </Row>
        </Card>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 96 },
});

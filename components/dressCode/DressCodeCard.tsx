import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OutfitIllustration } from '@/components/dressCode/OutfitIllustration';
import { SwatchStrip } from '@/components/dressCode/SwatchStrip';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import {
  listColorRuleKinds,
  normalizeDressCode,
} from '@/domain/dressCode/details';
import { listHeadlines } from '@/domain/dressCode/headlines';
import { getOutfitColors } from '@/domain/dressCode/outfitPalette';
import { formatColorRule, hasDressCode } from '@/domain/dressCode/summary';
import type { DressCodeFields } from '@/schemas/dressCode';

type DressCodeCardProps = {
  fields: DressCodeFields;
  isUpdated?: boolean;
  onPress: () => void;
};

/** Renders nothing when no dress code is set. */
export function DressCodeCard({
  fields,
  isUpdated = false,
  onPress,
}: DressCodeCardProps) {
  const { t } = useTranslation();
  if (!hasDressCode(fields)) return null;

  const code = normalizeDressCode(fields);
  const [primary, secondary] = listHeadlines(code, t);

  return (
    <Card
      onPress={onPress}

      testID="dress-code-card"
    >
      <Row gap="lg">
        {primary && (
          <View style={styles.thumbnail}>
            <OutfitIllustration
              illustration={primary.illustration}
              colors={getOutfitColors(code)}
              isThumbnail
            />
          </View>
        )}
        <Stack gap="sm" flex={1}>
          <Stack gap="xxs">
            <Row gap="xs" justify="space-between" isWrapping>
              <Text variant="small" tone="primary">
                {t('dressCode.title')}
              </Text>
              {isUpdated && (
                <Badge
                  icon="refresh-cw"
                  tone="coral"
                  label={t('dressCode.card.updated')}
                />
              )}
            </Row>
            {primary && (
              <>
                <Text variant="heading" headingLevel={null}>
                  {primary.name}
                </Text>
                <Text variant="caption" tone="secondary">
                  {primary.garment ?? primary.meaning}
                </Text>
              </>
            )}
          </Stack>
          {secondary && <Text weight="semibold">{secondary.name}</Text>}
          {code.text !== null && (
            <Text numberOfLines={primary ? 3 : undefined}>{code.text}</Text>
          )}
        </Stack>
      </Row>
      {listColorRuleKinds(code).map((kind) => (
        <Row key={kind} isWrapping>
          <SwatchStrip
            swatches={code[kind].swatches}
            isAvoided={kind === 'avoid'}
          />
          <Text variant="caption" style={styles.colorRule}>
            {formatColorRule(kind, code[kind], t)}
          </Text>
        </Row>
      ))}
      {code.hints.length > 0 && (
        <Row gap="xs" isWrapping>
          {code.hints.map((hint) => (
            <Badge
              key={hint}
              tone="teal"
              label={t(`dressCode.hints.${hint}.name`)}
            />
          ))}
        </Row>
      )}
      <Divider />
      <Row>
        <Text
          variant="label"
          weight="semibold"
          tone="primary"
          style={styles.action}
        >
          {t('dressCode.card.open')}
        </Text>
        <Icon name="chevron-right" size={18} tone="primary" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: '32%', maxWidth: 112 },
  colorRule: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  action: { flex: 1 },
});

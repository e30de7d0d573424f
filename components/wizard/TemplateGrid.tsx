import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { EventCover } from '@/components/brand/EventCover';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TEMPLATE_KEYS, type TemplateKey } from '@/constants/templateKeys';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type TemplateGridProps = {
  value: TemplateKey | null;
  onSelect: (templateKey: TemplateKey) => void;
};

const TILE_HEIGHT = 116;
const MIN_TILE_WIDTH = 130;

export function TemplateGrid({ value, onSelect }: TemplateGridProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();

  return (
    <Stack gap="lg">
      <Text tone="secondary">{t('wizard.templateIntro')}</Text>
      <Row gap="md" align="stretch" isWrapping>
        {TEMPLATE_KEYS.map((templateKey) => {
          const name = t(`templates.names.${templateKey}`);
          const isSelected = templateKey === value;
          return (
            <PressableScale
              key={templateKey}
              aria-label={
                isSelected ? t('wizard.selectedTemplate', { name }) : name
              }
              onPress={() => onSelect(templateKey)}
              style={[
                styles.tile,
                { minWidth: MIN_TILE_WIDTH * Math.min(fontScale, 2) },
              ]}
            >
              <EventCover
                templateKey={templateKey}
                height={TILE_HEIGHT}
                style={styles.cover}
              >
                <Row gap="xs">
                  <Text tone="onCover" weight="bold" style={styles.name}>
                    {name}
                  </Text>
                  {isSelected && (
                    <Icon name="check-circle" size={18} tone="onCover" />
                  )}
                </Row>
              </EventCover>
              {isSelected && (
                <View
                  style={[
                    styles.selectionRing,
                    { borderColor: colors.primary },
                  ]}
                />
              )}
            </PressableScale>
          );
        })}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', borderRadius: radii.hero },
  cover: { flexGrow: 1, padding: spacing.md },
  name: { flex: 1 },
  selectionRing: {
    position: 'absolute',
    inset: -spacing.xs,
    borderWidth: 2,
    borderRadius: radii.hero + spacing.xs,
  },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Swatch } from '@/components/dressCode/Swatch';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ColorRuleKind } from '@/constants/dressCodeColors';
import type { ColorRule } from '@/schemas/dressCode';

type ColorRuleDetailsProps = { kind: ColorRuleKind; rule: ColorRule };

export function ColorRuleDetails({ kind, rule }: ColorRuleDetailsProps) {
  const { t } = useTranslation();

  return (
    <Stack>
      <Stack gap="xxs">
        <Row justify="space-between" isWrapping>
          <Text variant="cardTitle" headingLevel={2}>
            {t(`dressCode.colors.${kind}`)}
          </Text>
          {rule.isRequired ? (
            <Badge
              icon="alert-circle"
              tone="warning"
              label={t('dressCode.colors.required')}
            />
          ) : (
            <Badge label={t('dressCode.colors.suggested')} />
          )}
        </Row>
        {rule.reason !== null && <Text tone="secondary">{rule.reason}</Text>}
      </Stack>
      <Row align="flex-start" isWrapping>
        {rule.swatches.map((swatch) => (
          <Stack key={swatch} gap="xs" align="center" style={styles.swatch}>
            <Swatch
              swatch={swatch}
              size={48}
              mark={kind === 'avoid' ? 'slash' : undefined}
            />
            <Text variant="caption" weight="medium">
              {t(`dressCode.swatches.${swatch}`)}
            </Text>
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  swatch: { minWidth: 62 },
});

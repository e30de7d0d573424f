import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IllustratedTile } from '@/components/dressCode/editor/IllustratedTile';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { Headline } from '@/domain/dressCode/headlines';
import type { OutfitColors } from '@/domain/dressCode/outfitPalette';

type IllustratedChoicesProps<Value> = {
  label: string;
  choices: (Headline & { value: Value; colors: OutfitColors })[];
  value: Value | null;
  onChange: (value: Value | null) => void;
  /** Shown with the selected choice's meaning, directly below its row. */
  children?: ReactNode;
};

const LARGE_FONT_SCALE = 1.3;

function splitIntoRows<Item>(items: Item[], columnCount: number): Item[][] {
  const rowCount = Math.ceil(items.length / columnCount);
  return Array.from({ length: rowCount }, (_row, index) =>
    items.slice(index * columnCount, (index + 1) * columnCount),
  );
}

export function IllustratedChoices<Value extends string>({
  label,
  choices,
  value,
  onChange,
  children,
}: IllustratedChoicesProps<Value>) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const columnCount = fontScale >= LARGE_FONT_SCALE ? 2 : 3;
  const selected = choices.find((choice) => choice.value === value);

  return (
    <Stack role="radiogroup" aria-label={label} gap="sm">
      {splitIntoRows(choices, columnCount).map((row, rowIndex) => (
        <Fragment key={rowIndex}>
          <Row gap="none" align="stretch" style={styles.row}>
            {row.map((choice) => (
              <View
                key={choice.value}
                style={{ width: `${100 / columnCount}%` }}
              >
                <IllustratedTile
                  headline={choice}
                  colors={choice.colors}
                  isSelected={choice === selected}
                  onPress={() => onChange(choice.value)}
                />
              </View>
            ))}
          </Row>
          {selected && row.includes(selected) && (
            <>
              <Card tone="primary" padding="xs">
                <Row>
                  <Text variant="label" style={styles.meaning}>
                    {selected.meaning}
                  </Text>
                  <IconButton
                    icon="x"
                    label={t('dressCode.editor.removeChoice', {
                      name: selected.name,
                    })}
                    onPress={() => onChange(null)}
                  />
                </Row>
              </Card>
              {children}
            </>
          )}
        </Fragment>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.xs },
  meaning: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.xs },
});

import { StyleSheet } from 'react-native';
import { Swatch } from '@/components/dressCode/Swatch';
import { Row } from '@/components/ui/Row';
import type { SwatchKey } from '@/schemas/dressCode';

type PaletteIconProps = { swatches: SwatchKey[] };

const DOT_SIZE = 13;

export function PaletteIcon({ swatches }: PaletteIconProps) {
  return (
    <Row gap="none" justify="center" isWrapping style={styles.icon}>
      {swatches.map((swatch) => (
        <Swatch key={swatch} swatch={swatch} size={DOT_SIZE} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The extra point keeps two dots on a line after pixel rounding.
  icon: { width: DOT_SIZE * 2 + 1 },
});

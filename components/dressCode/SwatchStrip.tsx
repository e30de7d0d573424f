import { StyleSheet } from 'react-native';
import { Swatch } from '@/components/dressCode/Swatch';
import { Row } from '@/components/ui/Row';
import type { SwatchKey } from '@/schemas/dressCode';

type SwatchStripProps = { swatches: SwatchKey[]; isAvoided?: boolean };

export function SwatchStrip({ swatches, isAvoided = false }: SwatchStripProps) {
  return (
    <Row gap="xxs" isWrapping style={styles.strip}>
      {swatches.map((swatch) => (
        <Swatch
          key={swatch}
          swatch={swatch}
          size={18}
          mark={isAvoided ? 'slash' : undefined}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { maxWidth: '100%' },
});

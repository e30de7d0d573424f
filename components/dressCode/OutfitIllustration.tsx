import { dequal } from 'dequal';
import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';
import { DressForm } from '@/components/dressCode/garments/DressForm';
import { ShadingContext } from '@/components/dressCode/garments/primitives';
import { OUTFITS } from '@/components/dressCode/outfits/catalog';
import { ARCH_COLORS, DRAWING_COLORS } from '@/constants/dressCodeColors';
import type { IllustrationKey } from '@/domain/dressCode/headlines';
import {
  createOutfitPalette,
  type OutfitColors,
} from '@/domain/dressCode/outfitPalette';
import { useTheme } from '@/hooks/useTheme';

type OutfitIllustrationProps = {
  illustration: IllustrationKey;
  colors: OutfitColors;
  /** Shows two outfits in one arch. */
  isThumbnail?: boolean;
  /** Omit when adjacent text names the dress code. */
  label?: string;
};

const MAX_SCALE = 1.15;
const VIEW_TOP = -20;
const VIEW_HEIGHT = 246;
const FIGURE_WIDTH = 104;
const FIGURE_ARCH =
  'M-50,30 A50,50 0 0 1 50,30 V218 Q50,226 42,226 H-42 Q-50,226 -50,218 Z';
const THUMBNAIL_WIDTH = 180;
const THUMBNAIL_CENTERS = [48, 127];
const THUMBNAIL_ARCH =
  'M0,40 A60,60 0 0 1 60,-20 H120 A60,60 0 0 1 180,40 V212 Q180,226 166,226 H14 Q0,226 0,212 Z';

function OutfitDrawing({
  illustration,
  colors,
  isThumbnail = false,
  label,
}: OutfitIllustrationProps) {
  const gradientId = useId();
  const archColor = useTheme().isDark ? ARCH_COLORS.dark : ARCH_COLORS.light;
  const palette = createOutfitPalette(colors);
  const outfits = isThumbnail
    ? OUTFITS[illustration].slice(0, THUMBNAIL_CENTERS.length)
    : OUTFITS[illustration];
  const width = isThumbnail ? THUMBNAIL_WIDTH : outfits.length * FIGURE_WIDTH;
  const centers = isThumbnail
    ? THUMBNAIL_CENTERS
    : outfits.map((_outfit, index) => (index + 0.5) * FIGURE_WIDTH);

  return (
    <View
      accessible={label !== undefined}
      role="img"
      aria-label={label}
      aria-hidden={label === undefined}
      style={[styles.frame, { maxWidth: width * MAX_SCALE }]}
    >
      {/* Yoga applies aspectRatio before maxWidth, so each has its own view. */}
      <View style={{ aspectRatio: width / VIEW_HEIGHT }}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 ${VIEW_TOP} ${width} ${VIEW_HEIGHT}`}
        >
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
              <Stop
                offset={0}
                stopColor={DRAWING_COLORS.highlight}
                stopOpacity={0.16}
              />
              <Stop
                offset={0.45}
                stopColor={DRAWING_COLORS.highlight}
                stopOpacity={0}
              />
              <Stop
                offset={0.55}
                stopColor={DRAWING_COLORS.ink}
                stopOpacity={0}
              />
              <Stop
                offset={1}
                stopColor={DRAWING_COLORS.ink}
                stopOpacity={0.16}
              />
            </LinearGradient>
          </Defs>
          {isThumbnail && <Path d={THUMBNAIL_ARCH} fill={archColor} />}
          <ShadingContext value={`url(#${gradientId})`}>
            {outfits.map((Outfit, index) => (
              <G key={index} transform={`translate(${centers[index]} 0)`}>
                {!isThumbnail && <Path d={FIGURE_ARCH} fill={archColor} />}
                <Ellipse
                  cy={216}
                  rx={36}
                  ry={4}
                  fill={DRAWING_COLORS.ink}
                  fillOpacity={0.1}
                />
                <DressForm />
                <Outfit palette={palette} />
              </G>
            ))}
          </ShadingContext>
        </Svg>
      </View>
    </View>
  );
}

/** Compared by value, so typing in the editor does not redraw every outfit. */
export const OutfitIllustration = memo(OutfitDrawing, dequal);

const styles = StyleSheet.create({
  frame: { width: '100%', alignSelf: 'center' },
});

import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { DRAWING_COLORS, SWATCH_COLORS } from '@/constants/dressCodeColors';
import { isLightColor } from '@/domain/dressCode/outfitPalette';
import { useTheme } from '@/hooks/useTheme';
import type { SwatchKey } from '@/schemas/dressCode';

const MARK_PATHS = {
  check: 'M7.5 12.5 L10.5 15.5 L16.5 9',
  slash: 'M5 19 L19 5',
};

type SwatchProps = {
  swatch: SwatchKey;
  size?: number;
  mark?: keyof typeof MARK_PATHS;
};

/** Decorative: always show the color's name beside it. */
export function Swatch({ swatch, size = 24, mark }: SwatchProps) {
  const { colors } = useTheme();
  const color = SWATCH_COLORS[swatch];
  const markColor = isLightColor(color)
    ? DRAWING_COLORS.ink
    : DRAWING_COLORS.highlight;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Circle
          cx={12}
          cy={12}
          r={11.2}
          fill={color}
          stroke={colors.controlBorder}
          strokeWidth={24 / size}
        />
        {mark && (
          <Path
            d={MARK_PATHS[mark]}
            fill="none"
            stroke={markColor}
            strokeWidth={1.6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}

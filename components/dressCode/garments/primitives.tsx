// Every garment is drawn around x = 0 on one figure: neck at y = 28, shoulders
// at 35, waist at 78, hips at 102, knees at 152 and floor at 216.
import { createContext, useContext } from 'react';
import { Path } from 'react-native-svg';
import {
  closeSymmetricPath,
  mirrorPath,
} from '@/components/dressCode/garments/mirrorPath';
import { DRAWING_COLORS } from '@/constants/dressCodeColors';
import { isDarkColor } from '@/domain/dressCode/outfitPalette';

/** `path` is drawn as given, `half` is one side of a symmetric shape, `pair` is drawn on both sides. */
type Outline = { path: string } | { half: string } | { pair: string };

export type ColorProps = { color: string };

/** The paint that gives cloth its volume; its gradient id is unique per illustration. */
export const ShadingContext = createContext('none');

function resolveOutline(outline: Outline): string {
  if ('half' in outline) return closeSymmetricPath(outline.half);
  if ('pair' in outline) return `${outline.pair} ${mirrorPath(outline.pair)}`;
  return outline.path;
}

/** A flat, outlined piece, such as a collar or a belt. */
export function Trim({ color, ...outline }: Outline & ColorProps) {
  return (
    <Path
      d={resolveOutline(outline)}
      fill={color}
      stroke={DRAWING_COLORS.ink}
      strokeOpacity={0.5}
      strokeWidth={0.55}
      strokeLinejoin="round"
    />
  );
}

/** A large piece of cloth, lit from the left. */
export function Fabric(props: Outline & ColorProps) {
  const shading = useContext(ShadingContext);
  return (
    <>
      <Trim {...props} />
      <Path d={resolveOutline(props)} fill={shading} />
    </>
  );
}

export function Shadow(outline: Outline) {
  return (
    <Path
      d={resolveOutline(outline)}
      fill={DRAWING_COLORS.ink}
      fillOpacity={0.15}
    />
  );
}

export function Sheen(outline: Outline) {
  return (
    <Path
      d={resolveOutline(outline)}
      fill={DRAWING_COLORS.highlight}
      fillOpacity={0.24}
    />
  );
}

type StrokeProps = Outline &
  ColorProps & { width?: number; opacity?: number; isSquare?: boolean };

export function Stroke({
  color,
  width = 1,
  opacity = 1,
  isSquare = false,
  ...outline
}: StrokeProps) {
  return (
    <Path
      d={resolveOutline(outline)}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeOpacity={opacity}
      strokeLinecap={isSquare ? 'butt' : 'round'}
      strokeLinejoin="round"
    />
  );
}

/** A crease or stitch line that shows on cloth of the given `color`. */
export function Seam({ color, ...outline }: Outline & ColorProps) {
  const lineColor = isDarkColor(color)
    ? DRAWING_COLORS.highlight
    : DRAWING_COLORS.ink;
  return <Stroke {...outline} color={lineColor} width={0.55} opacity={0.3} />;
}

type DotsProps = ColorProps & { points: string; size?: number };

/** Buttons, beads or sequins at space-separated "x,y" `points`, as one node. */
export function Dots({ points, color, size = 2 }: DotsProps) {
  const path = points
    .split(' ')
    .map((point) => `M${point} h0.01`)
    .join(' ');
  return <Stroke path={path} color={color} width={size} />;
}

/** Four-pointed stars centered on space-separated "x,y" `points`. */
export function Sparkles({ points, color, size = 3 }: DotsProps) {
  const star = `m0,${-size} q0,${size} ${size},${size} q${-size},0 ${-size},${size} q0,${-size} ${-size},${-size} q${size},0 ${size},${-size} z`;
  const path = points
    .split(' ')
    .map((point) => `M${point} ${star}`)
    .join(' ');
  return <Path d={path} fill={color} />;
}

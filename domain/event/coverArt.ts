import { COVER_MOTIFS, type CoverMotif } from '@/constants/coverMotifs';
import {
  COVER_PATTERN,
  COVERS,
  GARLAND_TILE,
  type GarlandLayer,
} from '@/constants/covers';
import type { TemplateKey } from '@/constants/templateKeys';

export type CoverSize = { width: number; height: number };

/** The attributes of one SVG path. */
type CoverPath = {
  d: string;
  fill: string;
  stroke: string;
  strokeWidth: number;
  strokeDasharray: string;
  opacity: number;
};

type Point = { x: number; y: number };

function createPath(
  {
    motif,
    color,
    strokeWidth = 0,
    dashArray = 'none',
    opacity = 1,
  }: Omit<GarlandLayer, 'points'>,
  points: Point[],
): CoverPath {
  return {
    d: points.map(({ x, y }) => `M${x} ${y}${COVER_MOTIFS[motif]}`).join(''),
    fill: strokeWidth ? 'none' : color,
    stroke: strokeWidth ? color : 'none',
    strokeWidth,
    strokeDasharray: dashArray,
    opacity,
  };
}

/** Returns the multiples of `step` from 0 through the first one at or past `length`. */
function getOffsets(length: number, step: number): number[] {
  return Array.from(
    { length: Math.ceil(length / step) + 1 },
    (_, index) => index * step,
  );
}

/** Returns the left edges of tiles that span `width`. One tile is centered, so a wider drawing clips to the same picture. */
function getCenteredOffsets(width: number, tileWidth: number): number[] {
  const left = (((width - tileWidth) / 2) % tileWidth) - tileWidth;
  return getOffsets(width - left, tileWidth).map((offset) => left + offset);
}

function createPatternPath(motif: CoverMotif, { width, height }: CoverSize) {
  const { spacing } = COVER_PATTERN;
  const top = GARLAND_TILE.height + spacing / 4;
  const points = getOffsets(height, spacing * 0.75).flatMap((y, rowIndex) =>
    getCenteredOffsets(width, spacing).map((x) => ({
      x: x + (rowIndex % 2) * (spacing / 2),
      y: top + y,
    })),
  );
  return createPath({ ...COVER_PATTERN, motif }, points);
}

function createGarlandPath(layer: GarlandLayer, width: number) {
  const points = layer.points.split(' ').flatMap((point) => {
    const [x = 0, y = 0] = point.split(',').map(Number);
    return getCenteredOffsets(width, GARLAND_TILE.width).map((offset) => ({
      x: offset + x,
      y,
    }));
  });
  return createPath(layer, points);
}

/** Returns the paths to draw over the cover's gradient, in painting order. */
export function getCoverPaths(
  templateKey: TemplateKey,
  size: CoverSize,
): CoverPath[] {
  const { pattern, garland } = COVERS[templateKey];
  return [
    createPatternPath(pattern, size),
    ...garland.map((layer) => createGarlandPath(layer, size.width)),
  ];
}

/** Returns the cover's gradient and paths as SVG markup, without the emoji. */
export function createCoverSvg(
  templateKey: TemplateKey,
  size: CoverSize,
): string {
  const stops = COVERS[templateKey].gradient.map(
    (color, index) => `<stop offset="${index / 2}" stop-color="${color}"/>`,
  );
  const paths = getCoverPaths(templateKey, size).map(
    (path) =>
      `<path d="${path.d}" fill="${path.fill}" stroke="${path.stroke}" stroke-width="${path.strokeWidth}" stroke-dasharray="${path.strokeDasharray}" opacity="${path.opacity}"/>`,
  );
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" aria-hidden="true" viewBox="0 0 ${size.width} ${size.height}" preserveAspectRatio="xMidYMin slice" stroke-linecap="round" stroke-linejoin="round">`,
    `<linearGradient id="cover" x2="1" y2="1">${stops.join('')}</linearGradient>`,
    '<rect width="100%" height="100%" fill="url(#cover)"/>',
    ...paths,
    '</svg>',
  ].join('');
}

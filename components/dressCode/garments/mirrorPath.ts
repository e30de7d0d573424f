// Paths use absolute M, L, Q and C commands, each with its own letter, and
// write points as "x,y". The mirror axis is x = 0.
const POINT_PATTERN = /(-?[\d.]+),(-?[\d.]+)/g;
const SEGMENT_PATTERN = /[LQC][^LQC]*/g;

function listPoints(path: string): string[] {
  return path.match(POINT_PATTERN) ?? [];
}

export function mirrorPath(path: string): string {
  return path.replace(
    POINT_PATTERN,
    (_point, x: string, y: string) => `${-Number(x)},${y}`,
  );
}

/** Continues `halfPath` back along its mirror image, so the outline has no center seam. */
export function closeSymmetricPath(halfPath: string): string {
  const [startPoint, ...points] = listPoints(mirrorPath(halfPath)).reverse();
  const segments = halfPath.match(SEGMENT_PATTERN) ?? [];
  const returnSegments = segments.reverse().map((segment) => {
    const segmentPoints = points.splice(0, listPoints(segment).length);
    return `${segment.charAt(0)}${segmentPoints.join(' ')}`;
  });
  return `${halfPath} L${startPoint} ${returnSegments.join(' ')} Z`;
}

/** Scenes are drawn on 240 × 180 units, with the floor at y = 160. Angles are in degrees. */
export type Point = readonly [x: number, y: number];
export type Joint = readonly [x: number, y: number, radius: number];

const DEGREES_PER_RADIAN = 180 / Math.PI;

export function getAngle(from: Point, to: Point): number {
  return Math.atan2(to[1] - from[1], to[0] - from[0]) * DEGREES_PER_RADIAN;
}

export function interpolatePoint(from: Point, to: Point, ratio: number): Point {
  return [
    from[0] + (to[0] - from[0]) * ratio,
    from[1] + (to[1] - from[1]) * ratio,
  ];
}

export function createTransform([x, y]: Point, angle = 0, scale = 1): string {
  return `translate(${x} ${y}) rotate(${angle}) scale(${scale})`;
}

function formatRimPoint([x, y, radius]: Joint, radians: number): string {
  const rimX = x + radius * Math.cos(radians);
  const rimY = y + radius * Math.sin(radians);
  return `${rimX.toFixed(2)} ${rimY.toFixed(2)}`;
}

/** Returns the outline of two circles joined by their outer tangents. */
function createSegmentPath(start: Joint, end: Joint): string {
  const [startX, startY, startRadius] = start;
  const [endX, endY, endRadius] = end;
  const direction = Math.atan2(endY - startY, endX - startX);
  const length = Math.hypot(endX - startX, endY - startY);
  const spread = Math.acos((startRadius - endRadius) / length);
  const isNarrowing = startRadius > endRadius;
  return [
    `M${formatRimPoint(start, direction + spread)}`,
    `A${startRadius} ${startRadius} 0 ${Number(isNarrowing)} 1`,
    formatRimPoint(start, direction - spread),
    `L${formatRimPoint(end, direction - spread)}`,
    `A${endRadius} ${endRadius} 0 ${Number(!isNarrowing)} 1`,
    `${formatRimPoint(end, direction + spread)}Z`,
  ].join(' ');
}

export function createLimbPath([start, ...rest]: readonly Joint[]): string {
  const [end] = rest;
  return start && end
    ? createSegmentPath(start, end) + createLimbPath(rest)
    : '';
}

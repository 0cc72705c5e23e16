/**
 * d3-shape computes the spline on the JavaScript thread. The worklets only
 * serialise its coordinates, so the UI thread calls no library code.
 */
import {curveBasisOpen, line} from 'd3-shape';
import range from 'lodash/range';

import {getExpectedLevel, type PainPoint} from '../../../guidance';
import {type ChartScale, getX, getY} from './chartScale';

const SEGMENT_COUNT = 72;

/**
 * Returns SVG path data of one move and `SEGMENT_COUNT` cubic segments. The
 * constant count lets any two paths be interpolated.
 */
export function createCurvePath(
  curve: readonly PainPoint[],
  scale: ChartScale,
): string {
  const step = (scale.endMinute - scale.startMinute) / SEGMENT_COUNT;
  // An open spline needs one sample beyond each end of the plot.
  const sampleMinutes = range(-1, SEGMENT_COUNT + 2).map(
    index => scale.startMinute + index * step,
  );
  const path = line<number>()
    .x(minuteOfDay => getX(scale, minuteOfDay))
    .y(minuteOfDay => getY(getExpectedLevel(curve, minuteOfDay)))
    .curve(curveBasisOpen)(sampleMinutes);
  return path ?? '';
}

/** Returns the x, y pairs of a path from `createCurvePath`. */
export function parseCoordinates(path: string): number[] {
  return path.slice(1).split(/[C,]/).map(Number);
}

export function serializeLinePath(coordinates: readonly number[]): string {
  'worklet';
  return `M${coordinates.slice(0, 2).join()}C${coordinates.slice(2).join()}`;
}

/** Closes the line down to `bottomY`. */
export function serializeAreaPath(
  coordinates: readonly number[],
  bottomY: number,
): string {
  'worklet';
  return `${serializeLinePath(coordinates)}V${bottomY}H${coordinates[0]}Z`;
}

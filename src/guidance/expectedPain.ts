import clamp from 'lodash/clamp';
import inRange from 'lodash/inRange';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import {MAX_PAIN_LEVEL, MIN_PAIN_LEVEL} from '../constants/limits';
import type {Diary, PainEntry, PlanBlock} from '../types/records';
import {
  DAYS_PER_WEEK,
  getLocalMinuteOfDay,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  parseTime,
} from '../utils/dates';
import {listLoggedDays} from './days';
import {type Effect, isConclusive} from './effects/effect';
import {omitSkipped} from './plan/block';
import {getMean, reachesThreshold} from './statistics';

const MORNING_START_MINUTE = 4 * MINUTES_PER_HOUR;
const MORNING_END_MINUTE = 12 * MINUTES_PER_HOUR;
const FLARE_PAIN_DIFFERENCE = 3;

export interface PainPoint {
  minuteOfDay: number;
  level: number;
}

type CurveBlock = Omit<PlanBlock, 'id' | 'reason'>;

interface Slope {
  startMinute: number;
  endMinute: number;
  effectPerHour: number;
}

/** Returns null when the diary has no pain entry up to `planDate`. */
export function getMorningPainMean(
  diary: Diary,
  planDate: string,
): number | null {
  const entries = listLoggedDays(diary)
    .filter(day => day.date <= planDate && day.painEntries.length > 0)
    .slice(-DAYS_PER_WEEK)
    .flatMap(day => day.painEntries);
  const morningEntries = entries.filter(entry =>
    inRange(
      getLocalMinuteOfDay(entry.at, entry.utcOffsetMin),
      MORNING_START_MINUTE,
      MORNING_END_MINUTE,
    ),
  );
  const samples = morningEntries.length > 0 ? morningEntries : entries;
  return getMean(samples.map(entry => entry.level));
}

/** Returns null when the effect is missing, has too few samples or is inconclusive. */
function findKnownEffect(
  effects: readonly Effect[],
  categoryId: string,
): number | null {
  const effect = effects.find(candidate => candidate.categoryId === categoryId);
  const isKnown =
    effect && (isConclusive(effect) || effect.classification === 'neutral');
  return isKnown ? effect.effectPerHour : null;
}

function listSlopes(
  blocks: readonly CurveBlock[],
  effects: readonly Effect[],
): Slope[] {
  return omitSkipped(blocks).map(({categoryId, start, durationMin}) => ({
    startMinute: parseTime(start),
    endMinute: parseTime(start) + durationMin,
    effectPerHour: findKnownEffect(effects, categoryId) ?? 0,
  }));
}

function clampLevel(level: number): number {
  return clamp(level, MIN_PAIN_LEVEL, MAX_PAIN_LEVEL);
}

/**
 * Returns the vertices of a piecewise linear curve from minute 0 to minute
 * 1440, or to the end of the last block if that is later.
 */
export function predictPain(
  startLevel: number,
  blocks: readonly CurveBlock[],
  effects: readonly Effect[],
): PainPoint[] {
  const slopes = listSlopes(blocks, effects);
  const breakpoints = uniq([
    ...slopes.flatMap(slope => [slope.startMinute, slope.endMinute]),
    MINUTES_PER_DAY,
  ]).filter(minuteOfDay => minuteOfDay > 0);

  let previous: PainPoint = {minuteOfDay: 0, level: clampLevel(startLevel)};
  const curve = [previous];
  for (const minuteOfDay of sortBy(breakpoints)) {
    const fromMinute = previous.minuteOfDay;
    const effectPerHour = sumBy(slopes, slope =>
      inRange(fromMinute, slope.startMinute, slope.endMinute)
        ? slope.effectPerHour
        : 0,
    );
    const hours = (minuteOfDay - fromMinute) / MINUTES_PER_HOUR;
    const unclampedLevel = previous.level + effectPerHour * hours;
    const level = clampLevel(unclampedLevel);
    if (level !== unclampedLevel && level !== previous.level) {
      const hoursToLimit = (level - previous.level) / effectPerHour;
      curve.push({
        minuteOfDay: fromMinute + hoursToLimit * MINUTES_PER_HOUR,
        level,
      });
    }
    previous = {minuteOfDay, level};
    curve.push(previous);
  }
  return curve;
}

/** Interpolates `curve` at `minuteOfDay`; the level is constant beyond its ends. */
export function getExpectedLevel(
  curve: readonly PainPoint[],
  minuteOfDay: number,
): number {
  const nextIndex = curve.findIndex(point => point.minuteOfDay > minuteOfDay);
  if (nextIndex <= 0) {
    return curve[nextIndex === 0 ? 0 : curve.length - 1].level;
  }
  const previous = curve[nextIndex - 1];
  const next = curve[nextIndex];
  const fraction =
    (minuteOfDay - previous.minuteOfDay) /
    (next.minuteOfDay - previous.minuteOfDay);
  return previous.level + fraction * (next.level - previous.level);
}

/** Returns the first point at the highest level. */
export function getCurvePeak(curve: readonly PainPoint[]): PainPoint {
  return curve.reduce((peak, point) =>
    point.level > peak.level ? point : peak,
  );
}

/** Whether the latest of a day's `painEntries` is 3 or more above `curve` at its time. */
export function isPainAboveCurve(
  curve: readonly PainPoint[],
  painEntries: readonly PainEntry[],
): boolean {
  const latest = maxBy(painEntries, entry => Date.parse(entry.at));
  if (!latest) {
    return false;
  }
  const minuteOfDay = getLocalMinuteOfDay(latest.at, latest.utcOffsetMin);
  return reachesThreshold(
    latest.level - getExpectedLevel(curve, minuteOfDay),
    FLARE_PAIN_DIFFERENCE,
  );
}

/** Explains a curve that `blocks` do not move. */
export function getFlatCurveReason(
  blocks: readonly CurveBlock[],
  effects: readonly Effect[],
): 'emptyPlan' | 'insufficientData' | 'smallChange' {
  const knownEffects = omitSkipped(blocks).map(block =>
    findKnownEffect(effects, block.categoryId),
  );
  if (knownEffects.length === 0) {
    return 'emptyPlan';
  }
  return knownEffects.every(effect => effect === null)
    ? 'insufficientData'
    : 'smallChange';
}

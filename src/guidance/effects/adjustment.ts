/**
 * Ridge regression of pain level on one exposure column per category, a
 * time-of-day slope, an intercept and an offset per day.
 */
import groupBy from 'lodash/groupBy';
import meanBy from 'lodash/meanBy';
import range from 'lodash/range';
import sortedIndex from 'lodash/sortedIndex';
import sumBy from 'lodash/sumBy';
import {inverse, Matrix} from 'ml-matrix';

import {MS_PER_HOUR} from '../../utils/dates';
import type {
  ActivityObservation,
  Observations,
  PainObservation,
} from './observations';

const COEFFICIENT_PENALTY = 0.5;
const DAY_OFFSET_PENALTY = 1.25;
/** Levels are whole numbers, so no fit is more precise than their rounding. */
const ROUNDING_VARIANCE = 1 / 12;
const DECAY_TIME_CONSTANT_MS = 4 * MS_PER_HOUR;
/** After 6 time constants, 0.25% of an exposure remains. */
const DECAY_CUTOFF_MS = 6 * DECAY_TIME_CONSTANT_MS;

/** A coefficient divided by each of its two standard errors. */
export interface TStatistics {
  /** The sampling error reflects rating noise only. */
  sampling: number;
  /** The posterior error also grows when exposure columns are collinear. */
  posterior: number;
}

/** Rises from 0 to 1 over the activity, then decays exponentially. */
function getExposure(
  {startMs, endMs}: ActivityObservation,
  timeMs: number,
): number {
  return timeMs < endMs
    ? (timeMs - startMs) / (endMs - startMs)
    : Math.exp((endMs - timeMs) / DECAY_TIME_CONSTANT_MS);
}

/** An activity of mean duration peaks at 1. `painTimes` must be ascending. */
function buildExposureColumn(
  activities: readonly ActivityObservation[],
  painTimes: readonly number[],
): number[] {
  const meanDurationMin = meanBy(activities, 'durationMin');
  const column = painTimes.map(() => 0);
  for (const activity of activities) {
    const weight = activity.durationMin / meanDurationMin;
    const firstRow = sortedIndex(painTimes, activity.startMs);
    const endRow = sortedIndex(painTimes, activity.endMs + DECAY_CUTOFF_MS);
    for (let row = firstRow; row < endRow; row++) {
      column[row] += weight * getExposure(activity, painTimes[row]);
    }
  }
  return column;
}

/** In units of 12 hours, 0 at noon. */
function getTimeOfDay(pain: PainObservation): number {
  return 2 * (pain.localDay % 1) - 1;
}

/**
 * Quasi-demeaning: subtracting this fraction of each day's mean gives the same
 * coefficients as one penalised column per day, with 28 fewer columns.
 */
function removeDayOffsets(
  column: readonly number[],
  rowsByDay: readonly number[][],
): number[] {
  return rowsByDay.flatMap(rows => {
    const fraction =
      1 - Math.sqrt(DAY_OFFSET_PENALTY / (rows.length + DAY_OFFSET_PENALTY));
    const offset = (fraction * sumBy(rows, row => column[row])) / rows.length;
    return rows.map(row => column[row] - offset);
  });
}

/** Returns the t-statistics of each column. */
function fitRidgeRegression(
  columns: number[][],
  penalties: number[],
  response: number[],
): TStatistics[] {
  const design = new Matrix(columns).transpose();
  const responseVector = Matrix.columnVector(response);
  const gram = design.gram();
  const penalisedInverse = inverse(Matrix.diag(penalties).add(gram));
  const shrinkage = penalisedInverse.mmul(gram);
  const coefficients = penalisedInverse.mmul(
    design.transposeMultiply(responseVector),
  );
  const residuals = design.mmul(coefficients).sub(responseVector);
  const degreesOfFreedom = Math.max(1, response.length - shrinkage.trace());
  const residualVariance = Math.max(
    ROUNDING_VARIANCE,
    residuals.dot(residuals) / degreesOfFreedom,
  );
  const posteriorCovariance = Matrix.mul(penalisedInverse, residualVariance);
  const posteriorVariances = posteriorCovariance.diag();
  const samplingVariances = shrinkage.mmul(posteriorCovariance).diag();
  return coefficients.getColumn(0).map((coefficient, index) => ({
    sampling: coefficient / Math.sqrt(samplingVariances[index]),
    posterior: coefficient / Math.sqrt(posteriorVariances[index]),
  }));
}

/** Returns the t-statistics of each category's exposure. Needs at least one pain entry. */
export function computeTStatistics({
  activities,
  pains,
}: Observations): Record<string, TStatistics> {
  const activitiesByCategoryId = groupBy(activities, 'categoryId');
  const categoryIds = Object.keys(activitiesByCategoryId).sort();
  const painTimes = pains.map(pain => pain.timeMs);
  const rowsByDay = Object.values(
    groupBy(range(pains.length), row => Math.floor(pains[row].localDay)),
  );

  const penalisedColumns = [
    ...categoryIds.map(categoryId =>
      buildExposureColumn(activitiesByCategoryId[categoryId], painTimes),
    ),
    pains.map(getTimeOfDay),
  ];
  const interceptColumn = pains.map(() => 1);
  const levels = pains.map(pain => pain.level);
  const tStatistics = fitRidgeRegression(
    [...penalisedColumns, interceptColumn].map(column =>
      removeDayOffsets(column, rowsByDay),
    ),
    [...penalisedColumns.map(() => COEFFICIENT_PENALTY), 0],
    removeDayOffsets(levels, rowsByDay),
  );
  return Object.fromEntries(
    categoryIds.map((categoryId, index) => [categoryId, tStatistics[index]]),
  );
}

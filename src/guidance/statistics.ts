import mean from 'lodash/mean';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';

const FLOAT_TOLERANCE = 1e-9;

/** `value >= threshold`, tolerating the rounding error of a difference of means. */
export function reachesThreshold(value: number, threshold: number): boolean {
  return value >= threshold - FLOAT_TOLERANCE;
}

/** Ignores null values; returns null when there is no other value. */
export function getMean(values: readonly (number | null)[]): number | null {
  const numbers = values.filter(value => value !== null);
  return numbers.length === 0 ? null : mean(numbers);
}

export function getMedian(values: readonly number[]): number | null {
  const middleIndex = (values.length - 1) / 2;
  return getMean(
    sortBy(values).slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1),
  );
}

/** Splits the integer `total` into integers proportional to `weights`. */
export function apportionTotal(
  total: number,
  weights: readonly number[],
): number[] {
  const getCumulativeShare = (count: number): number =>
    Math.round((total * sum(weights.slice(0, count))) / sum(weights));
  return weights.map(
    (_, index) => getCumulativeShare(index + 1) - getCumulativeShare(index),
  );
}

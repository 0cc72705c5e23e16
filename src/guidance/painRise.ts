import type {Diary} from '../types/records';
import {DAYS_PER_WEEK} from '../utils/dates';
import {summarizeDays} from './days';
import {getMean, reachesThreshold} from './statistics';

const PAIN_RISE_THRESHOLD = 3;

/** Compares the mean of daily means over the 7 days ending at `endDate` with the 7 before. */
export function detectPainRise(diary: Diary, endDate: string): boolean {
  const dailyMeans = summarizeDays(diary, endDate, 2 * DAYS_PER_WEEK).map(
    day => day.meanPain,
  );
  const previousMean = getMean(dailyMeans.slice(0, DAYS_PER_WEEK));
  const currentMean = getMean(dailyMeans.slice(DAYS_PER_WEEK));
  return (
    previousMean !== null &&
    currentMean !== null &&
    reachesThreshold(currentMean - previousMean, PAIN_RISE_THRESHOLD)
  );
}

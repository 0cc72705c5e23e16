/** Decides how many minutes each category gets in a plan. */
import sumBy from 'lodash/sumBy';

import type {BlockReason, Category, Diary} from '../../types/records';
import {getActivityFloor, getBaselineMean, listBaselineDays} from '../baseline';
import type {DiaryDay} from '../days';
import {type Effect, hasClassification} from '../effects/effect';
import {listCategories, omitTombstones, sumCategoryMinutes} from '../records';
import {apportionTotal, getMean} from '../statistics';
import {createReason, isModerateOrDemanding, MIN_BLOCK_MINUTES} from './block';

const TRIM_RATIO = 0.9;
const MIN_TRIMMED_MINUTES = 15;

export interface Allocation {
  category: Category;
  isTrigger: boolean;
  isReliever: boolean;
  baselineMinutes: number;
  usualMinutes: number;
  goalMinutes: number;
  minutes: number;
}

function getMeanMinutes(days: readonly DiaryDay[], categoryId: string): number {
  return (
    getMean(
      days.map(day => sumCategoryMinutes(day.activityEntries, categoryId)),
    ) ?? 0
  );
}

function getGoalTarget(diary: Diary, categoryId: string): number {
  const targets = omitTombstones(diary.goals)
    .filter(goal => goal.categoryId === categoryId)
    .map(goal => goal.targetMinutesPerDay ?? 0);
  return Math.max(0, ...targets);
}

function trimMinutes(minutes: number): number {
  return Math.min(
    minutes,
    Math.max(MIN_TRIMMED_MINUTES, Math.round(minutes * TRIM_RATIO)),
  );
}

/**
 * Baseline minutes, non-triggers first. The later weightings apply only when
 * the baseline's active categories have been archived or changed to rest.
 */
const SHORTFALL_WEIGHTINGS: readonly ((allocation: Allocation) => number)[] = [
  ({isTrigger, baselineMinutes}) => (isTrigger ? 0 : baselineMinutes),
  ({baselineMinutes}) => baselineMinutes,
  ({isTrigger, minutes}) => (isTrigger ? 0 : minutes),
  ({minutes}) => minutes,
  ({isTrigger, category}) => (isTrigger || category.type !== 'light' ? 0 : 1),
  () => 1,
];

/** Excludes categories, smallest weight first, until every share makes a whole block. */
function apportionShortfall(
  shortfall: number,
  recipients: readonly Allocation[],
  getWeight: (allocation: Allocation) => number,
): Map<Allocation, number> {
  const shares = apportionTotal(shortfall, recipients.map(getWeight));
  const [undersized] = recipients
    .filter(({minutes}, index) => minutes + shares[index] < MIN_BLOCK_MINUTES)
    .sort((a, b) => getWeight(a) - getWeight(b));
  if (undersized && recipients.length > 1) {
    const others = recipients.filter(recipient => recipient !== undersized);
    return apportionShortfall(shortfall, others, getWeight);
  }
  return new Map(
    recipients.map((recipient, index) => [
      recipient,
      Math.max(shares[index], MIN_BLOCK_MINUTES - recipient.minutes),
    ]),
  );
}

function raiseToFloor(
  allocations: Allocation[],
  floorMinutes: number,
): Allocation[] {
  const active = allocations.filter(({category}) => category.type !== 'rest');
  const shortfall = floorMinutes - sumBy(active, 'minutes');
  const getWeight = SHORTFALL_WEIGHTINGS.find(
    weighting => sumBy(active, weighting) > 0,
  );
  if (shortfall <= 0 || !getWeight) {
    return allocations;
  }
  const recipients = active.filter(allocation => getWeight(allocation) > 0);
  const shares = apportionShortfall(shortfall, recipients, getWeight);
  return allocations.map(allocation => ({
    ...allocation,
    minutes: allocation.minutes + (shares.get(allocation) ?? 0),
  }));
}

/** Returns one allocation per unarchived category; `minutes` may be 0. */
export function allocateMinutes(
  diary: Diary,
  effects: readonly Effect[],
  recentDays: readonly DiaryDay[],
): Allocation[] {
  const baselineDays = listBaselineDays(diary);
  const allocations = listCategories(diary)
    .filter(category => !category.archived)
    .map(category => {
      const meanMinutes = getMeanMinutes(recentDays, category.id);
      const usualMinutes =
        meanMinutes < MIN_BLOCK_MINUTES ? 0 : Math.round(meanMinutes);
      const isTrigger = hasClassification(effects, category.id, 'trigger');
      const trimmedMinutes =
        isTrigger && isModerateOrDemanding(category)
          ? trimMinutes(usualMinutes)
          : usualMinutes;
      const goalMinutes = getGoalTarget(diary, category.id);
      return {
        category,
        isTrigger,
        isReliever: hasClassification(effects, category.id, 'reliever'),
        baselineMinutes: getMeanMinutes(baselineDays, category.id),
        usualMinutes,
        goalMinutes,
        minutes: Math.max(trimmedMinutes, goalMinutes),
      };
    });
  return raiseToFloor(allocations, getActivityFloor(getBaselineMean(diary)));
}

/** Returns why `minutes` differs from the user's usual day, or null. */
export function getAllocationReason({
  usualMinutes,
  goalMinutes,
  minutes,
}: Allocation): BlockReason | null {
  if (goalMinutes > usualMinutes || goalMinutes === minutes) {
    return createReason('goal');
  }
  if (minutes < usualMinutes) {
    return createReason('trimmed', {minutes: usualMinutes - minutes});
  }
  if (minutes > usualMinutes) {
    return createReason('floor', {minutes: minutes - usualMinutes});
  }
  return null;
}

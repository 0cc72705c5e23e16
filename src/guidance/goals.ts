import type {Diary, Goal} from '../types/records';
import {findLoggedDay} from './days';
import {sumCategoryMinutes} from './records';

/** Returns the minutes logged on `date` in the goal's category; 0 without a category. */
export function getGoalMinutes(diary: Diary, goal: Goal, date: string): number {
  const day = findLoggedDay(diary, date);
  return day && goal.categoryId
    ? sumCategoryMinutes(day.activityEntries, goal.categoryId)
    : 0;
}

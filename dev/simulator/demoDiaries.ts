import {randomLcg} from 'd3-random';

import {BASELINE_DAY_COUNT} from '../../src/constants/limits';
import type {ActivityEntry, Goal} from '../../src/types/records';
import {addDays, getLocalDate, listDates} from '../../src/utils/dates';
import {
  createDiary,
  type DiaryOptions,
  getDateInTimeZone,
  getSimulatedId,
  type SimulatedDiary,
} from './createDiary';
import {addDemoNotes} from './demoNotes';
import type {Person} from './person';
import {simulateDays} from './simulateDays';

const DEMO_PERSON: Person = {
  basePain: 4.8,
  effectPerHour: {gardening: 3.2, walking: -3.6, relaxation: -4.5},
  decayHours: 4,
  driftPer12Hours: 0.5,
  dayOffsetDeviation: 0.45,
  ratingNoiseDeviation: 0.4,
};

/** Effects large enough to show after one week. */
const SENSITIVE_PERSON: Person = {
  ...DEMO_PERSON,
  effectPerHour: {gardening: 5, walking: -4.5, relaxation: -7},
};

const FLARE_START_INDEX = 59;
const FLARE_PAIN_SHIFTS = [2.5, 3.8, 3.2, 1.5];
const TREND_PER_DAY = -0.016;

interface Scenario {
  person: Person;
  seed: number;
  dayCount: number;
  unloggedDayIndexes: number[];
  getPainShift?: (dayIndex: number) => number;
}

export type DemoDiaryName = 'day3' | 'day6' | 'twelveWeeks';

const SCENARIOS: Record<DemoDiaryName, Scenario> = {
  day3: {person: DEMO_PERSON, seed: 3, dayCount: 4, unloggedDayIndexes: [2]},
  // With this seed, any seventh day gives a trigger and a reliever; a test checks it.
  day6: {
    person: SENSITIVE_PERSON,
    seed: 8974,
    dayCount: 6,
    unloggedDayIndexes: [],
  },
  twelveWeeks: {
    person: DEMO_PERSON,
    seed: 267,
    dayCount: 83,
    unloggedDayIndexes: [12, 25, 26, 27, 28, 44, 66, 67, 78],
    getPainShift: dayIndex =>
      dayIndex * TREND_PER_DAY +
      (FLARE_PAIN_SHIFTS[dayIndex - FLARE_START_INDEX] ?? 0),
  },
};

export interface DemoDiaryOptions extends DiaryOptions {
  now: Date;
}

function createGoals({getCategoryId}: DiaryOptions, updatedAt: string): Goal[] {
  return [
    {
      text: 'Walk to the park and back',
      categoryId: getCategoryId('walking'),
      targetMinutesPerDay: 30,
    },
    {
      text: 'Have energy left for the evening',
      categoryId: null,
      targetMinutesPerDay: null,
    },
  ].map((goal, order) => ({
    ...goal,
    id: getSimulatedId(`goal/${order}`),
    order,
    updatedAt,
    deleted: false,
  }));
}

function chooseSource(
  entry: ActivityEntry,
  firstPlanDate: string,
  {getCategoryId}: DiaryOptions,
): ActivityEntry['source'] {
  if (getLocalDate(entry.start, entry.utcOffsetMin) < firstPlanDate) {
    return 'manual';
  }
  if (entry.categoryId === getCategoryId('relaxation')) {
    return 'exercise';
  }
  return entry.categoryId === getCategoryId('shopping') ? 'manual' : 'plan';
}

/** The diary ends on the day before `now`, so it is the same at any time of day. */
export function createDemoDiary(
  name: DemoDiaryName,
  options: DemoDiaryOptions,
): SimulatedDiary {
  const {person, seed, dayCount, unloggedDayIndexes, getPainShift} =
    SCENARIOS[name];
  const today = getDateInTimeZone(options.now, options.timeZone);
  const dates = listDates(addDays(today, -1), dayCount);
  const days = simulateDays(person, dayCount, randomLcg(seed), getPainShift)
    .map((day, index) => ({...day, date: dates[index]}))
    .filter((_, index) => !unloggedDayIndexes.includes(index));
  const {categories, activityEntries, painEntries} = createDiary(days, options);
  const firstPlanDate = addDays(dates[0], BASELINE_DAY_COUNT);

  return {
    categories,
    goals: createGoals(options, painEntries[0].at),
    activityEntries: activityEntries.map(entry => ({
      ...entry,
      source: chooseSource(entry, firstPlanDate, options),
    })),
    painEntries: addDemoNotes(painEntries),
  };
}

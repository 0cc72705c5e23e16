import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import lowerCase from 'lodash/lowerCase';
import upperFirst from 'lodash/upperFirst';
import {v5 as uuidv5} from 'uuid';

import {
  DEFAULT_EFFORT_BY_TYPE,
  STARTER_CATEGORIES,
  STARTER_CATEGORY_KEYS,
  type StarterCategoryKey,
} from '../../src/constants/categories';
import {GENERATED_UPDATED_AT} from '../../src/constants/sync';
import type {
  ActivityEntry,
  Category,
  Goal,
  PainEntry,
} from '../../src/types/records';
import {MS_PER_MINUTE} from '../../src/utils/dates';
import type {SimulatedDay} from './simulateDays';

dayjs.extend(timezone);

export interface DiaryOptions {
  /** An IANA name, such as `Europe/London`. */
  timeZone: string;
  getCategoryId: (key: StarterCategoryKey) => string;
}

export interface SimulatedDiary {
  categories: Category[];
  goals: Goal[];
  activityEntries: ActivityEntry[];
  painEntries: PainEntry[];
}

export interface DatedDay extends SimulatedDay {
  date: string;
}

/** Deterministic, so that seeding an account twice duplicates no record. */
export function getSimulatedId(key: string): string {
  return uuidv5(`evenday:simulator/${key}`, uuidv5.URL);
}

export function getDateInTimeZone(instant: Date, timeZone: string): string {
  return dayjs(instant).tz(timeZone).format('YYYY-MM-DD');
}

function createCategories({getCategoryId}: DiaryOptions): Category[] {
  return STARTER_CATEGORY_KEYS.map(key => ({
    ...STARTER_CATEGORIES[key],
    id: getCategoryId(key),
    name: upperFirst(lowerCase(key)),
    archived: false,
    updatedAt: GENERATED_UPDATED_AT,
    deleted: false,
  }));
}

function createEntries(
  {date, activities, ratings}: DatedDay,
  {timeZone, getCategoryId}: DiaryOptions,
): Pick<SimulatedDiary, 'activityEntries' | 'painEntries'> {
  // Clocks change at night, so the offset at noon holds for the waking day.
  const utcOffsetMin = dayjs.tz(`${date}T12:00`, timeZone).utcOffset();
  const getTimestamp = (minuteOfDay: number): string =>
    new Date(
      Date.parse(date) + (minuteOfDay - utcOffsetMin) * MS_PER_MINUTE,
    ).toISOString();
  const sharedFields = {utcOffsetMin, note: null, deleted: false};

  return {
    activityEntries: activities.map(
      ({key, startMinute, durationMin}, index) => ({
        ...sharedFields,
        id: getSimulatedId(`${date}/activity/${index}`),
        updatedAt: getTimestamp(startMinute + durationMin),
        categoryId: getCategoryId(key),
        start: getTimestamp(startMinute),
        durationMin,
        effort: DEFAULT_EFFORT_BY_TYPE[STARTER_CATEGORIES[key].type],
        source: 'manual',
        exerciseId: null,
      }),
    ),
    painEntries: ratings.map(({minuteOfDay, level}, index) => ({
      ...sharedFields,
      id: getSimulatedId(`${date}/pain/${index}`),
      updatedAt: getTimestamp(minuteOfDay),
      at: getTimestamp(minuteOfDay),
      level,
    })),
  };
}

/** Converts simulated days to API records on the starter categories. */
export function createDiary(
  days: readonly DatedDay[],
  options: DiaryOptions,
): SimulatedDiary {
  const entriesByDay = days.map(day => createEntries(day, options));
  return {
    categories: createCategories(options),
    goals: [],
    activityEntries: entriesByDay.flatMap(day => day.activityEntries),
    painEntries: entriesByDay.flatMap(day => day.painEntries),
  };
}

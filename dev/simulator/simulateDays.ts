import {randomInt, randomLogNormal, randomNormal} from 'd3-random';
import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';

import {STARTER_CATEGORIES} from '../../src/constants/categories';
import {MAX_PAIN_LEVEL, MIN_PAIN_LEVEL} from '../../src/constants/limits';
import {
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  parseTime,
} from '../../src/utils/dates';
import {HABIT_KEYS, type HabitKey, HABITS, type Person} from './person';

const WAKING_START_MINUTE = parseTime('07:00');
const WAKING_END_MINUTE = parseTime('22:00');
const NOON_MINUTE = parseTime('12:00');
const START_DEVIATION_MINUTES = 45;
const LOG_DURATION_DEVIATION = 0.25;
const REST_AFTER_DEMANDING_PROBABILITY = 0.7;
const DAY_OFFSET_AUTOCORRELATION = 0.5;
const MIN_RATING_COUNT = 3;
const MAX_RATING_COUNT = 5;

interface SimulatedActivity {
  key: HabitKey;
  startMinute: number;
  durationMin: number;
}

interface SimulatedRating {
  minuteOfDay: number;
  level: number;
}

export interface SimulatedDay {
  activities: SimulatedActivity[];
  ratings: SimulatedRating[];
}

function roundToFive(minutes: number): number {
  return Math.round(minutes / 5) * 5;
}

function simulateActivities(random: () => number): SimulatedActivity[] {
  const sampleDelay = randomNormal.source(random)(0, START_DEVIATION_MINUTES);
  const sampleScale = randomLogNormal.source(random)(0, LOG_DURATION_DEVIATION);
  const activities: SimulatedActivity[] = [];
  let freeMinute = WAKING_START_MINUTE;

  function addActivity(key: HabitKey, earliestMinute: number): void {
    const startMinute = Math.max(freeMinute, roundToFive(earliestMinute));
    const durationMin = roundToFive(HABITS[key].usualMinutes * sampleScale());
    activities.push({key, startMinute, durationMin});
    freeMinute = startMinute + durationMin + 5;
  }

  for (const key of HABIT_KEYS) {
    if (random() < HABITS[key].probabilityPerDay) {
      addActivity(key, parseTime(HABITS[key].usualStart) + sampleDelay());
      const isDemanding = STARTER_CATEGORIES[key].type === 'demanding';
      if (isDemanding && random() < REST_AFTER_DEMANDING_PROBABILITY) {
        addActivity('rest', freeMinute);
      }
    }
  }
  return activities;
}

/** One time in each of 3 to 5 equal parts of the waking day. */
function sampleRatingMinutes(random: () => number): number[] {
  const ratingCount = randomInt.source(random)(
    MIN_RATING_COUNT,
    MAX_RATING_COUNT + 1,
  )();
  const partMinutes = (WAKING_END_MINUTE - WAKING_START_MINUTE) / ratingCount;
  return times(ratingCount, index =>
    Math.floor(WAKING_START_MINUTE + (index + random()) * partMinutes),
  );
}

/** Accumulates during the activity and decays exponentially after it. */
function getPainChange(
  person: Person,
  {key, startMinute, durationMin}: SimulatedActivity,
  minute: number,
): number {
  const hoursDone =
    clamp(minute - startMinute, 0, durationMin) / MINUTES_PER_HOUR;
  const hoursSinceEnd =
    Math.max(0, minute - startMinute - durationMin) / MINUTES_PER_HOUR;
  return (
    (person.effectPerHour[key] ?? 0) *
    hoursDone *
    Math.exp(-hoursSinceEnd / person.decayHours)
  );
}

/** `getPainShift` adds a flare or a trend to the day at `dayIndex`. */
export function simulateDays(
  person: Person,
  dayCount: number,
  random: () => number,
  getPainShift: (dayIndex: number) => number = () => 0,
): SimulatedDay[] {
  const sampleOffset = randomNormal.source(random)(
    0,
    person.dayOffsetDeviation,
  );
  const sampleNoise = randomNormal.source(random)(
    0,
    person.ratingNoiseDeviation,
  );
  let dayOffset = sampleOffset();
  let previousActivities: SimulatedActivity[] = [];

  return times(dayCount, dayIndex => {
    dayOffset =
      DAY_OFFSET_AUTOCORRELATION * dayOffset +
      Math.sqrt(1 - DAY_OFFSET_AUTOCORRELATION ** 2) * sampleOffset();
    const activities = simulateActivities(random);
    const ratings = sampleRatingMinutes(random).map(minuteOfDay => {
      const pain =
        person.basePain +
        dayOffset +
        getPainShift(dayIndex) +
        (person.driftPer12Hours * (minuteOfDay - NOON_MINUTE)) / NOON_MINUTE +
        sumBy(activities, activity =>
          getPainChange(person, activity, minuteOfDay),
        ) +
        sumBy(previousActivities, activity =>
          getPainChange(person, activity, minuteOfDay + MINUTES_PER_DAY),
        );
      const level = Math.round(pain + sampleNoise());
      return {minuteOfDay, level: clamp(level, MIN_PAIN_LEVEL, MAX_PAIN_LEVEL)};
    });
    previousActivities = activities;
    return {activities, ratings};
  });
}

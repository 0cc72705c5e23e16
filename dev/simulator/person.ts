import {randomUniform} from 'd3-random';

import type {StarterCategoryKey} from '../../src/constants/categories';
import {MINUTES_PER_HOUR} from '../../src/utils/dates';

export interface Habit {
  probabilityPerDay: number;
  usualStart: string;
  usualMinutes: number;
}

/** In the order of the day. Rest also follows demanding work. */
export const HABITS = {
  walking: {probabilityPerDay: 0.7, usualStart: '08:45', usualMinutes: 30},
  gardening: {probabilityPerDay: 0.5, usualStart: '10:30', usualMinutes: 50},
  shopping: {probabilityPerDay: 0.3, usualStart: '12:30', usualMinutes: 45},
  deskWork: {probabilityPerDay: 0.7, usualStart: '14:00', usualMinutes: 75},
  rest: {probabilityPerDay: 0.3, usualStart: '15:30', usualMinutes: 25},
  housework: {probabilityPerDay: 0.5, usualStart: '16:30', usualMinutes: 40},
  cooking: {probabilityPerDay: 0.85, usualStart: '18:00', usualMinutes: 40},
  relaxation: {probabilityPerDay: 0.5, usualStart: '19:45', usualMinutes: 20},
} as const satisfies Partial<Record<StarterCategoryKey, Habit>>;

export type HabitKey = keyof typeof HABITS;

export const HABIT_KEYS = Object.keys(HABITS) as HabitKey[];

/** The ground truth behind a simulated diary. Pain is in points of the 0-10 scale. */
export interface Person {
  basePain: number;
  /** A category without a value has no effect. */
  effectPerHour: Partial<Record<HabitKey, number>>;
  decayHours: number;
  driftPer12Hours: number;
  dayOffsetDeviation: number;
  ratingNoiseDeviation: number;
}

/**
 * Every person has one trigger and one reliever, and half have a second
 * trigger. A session of usual length moves pain by 1 to 3 points.
 */
export function samplePerson(random: () => number): Person {
  const sampleBetween = (min: number, max: number): number =>
    randomUniform.source(random)(min, max)();
  const sampleEffect = (key: HabitKey, min: number, max: number): number =>
    sampleBetween(min, max) / (HABITS[key].usualMinutes / MINUTES_PER_HOUR);

  return {
    basePain: sampleBetween(3, 6),
    effectPerHour: {
      gardening: sampleEffect('gardening', 1.5, 3),
      walking: -sampleEffect('walking', 1, 2),
      housework: random() < 0.5 ? sampleEffect('housework', 1, 2) : undefined,
    },
    decayHours: sampleBetween(3, 6),
    driftPer12Hours: sampleBetween(0, 1.5),
    dayOffsetDeviation: 0.7,
    ratingNoiseDeviation: 0.7,
  };
}

import sortedIndex from 'lodash/sortedIndex';
import sortedLastIndex from 'lodash/sortedLastIndex';

import type {Diary} from '../../types/records';
import {
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  MS_PER_MINUTE,
} from '../../utils/dates';
import {omitTombstones} from '../records';
import {EFFECT_HISTORY_DAY_COUNT, EFFECT_WINDOW_HOURS} from './effect';

const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;
const WINDOW_MS = EFFECT_WINDOW_HOURS * MINUTES_PER_HOUR * MS_PER_MINUTE;

export interface ActivityObservation {
  categoryId: string;
  startMs: number;
  endMs: number;
  durationMin: number;
}

export interface PainObservation {
  timeMs: number;
  /** Local days since the epoch: the integer part is the day, the fraction the time of day. */
  localDay: number;
  level: number;
}

/** Entries with parsed timestamps, oldest first. */
export interface Observations {
  activities: ActivityObservation[];
  pains: PainObservation[];
}

export interface WindowSamples {
  /** The activities that have a pain entry in their window. */
  activities: ActivityObservation[];
  /** The distinct pain entries in any of those windows. */
  pains: Set<PainObservation>;
}

/** Returns the entries of the 28 days before `now`. */
export function collectObservations(diary: Diary, now: Date): Observations {
  const latestMs = now.getTime();
  const earliestMs = latestMs - EFFECT_HISTORY_DAY_COUNT * MS_PER_DAY;
  const isRecent = (timestamp: string): boolean => {
    const timeMs = Date.parse(timestamp);
    return timeMs >= earliestMs && timeMs <= latestMs;
  };

  const activities = omitTombstones(diary.activityEntries)
    .filter(entry => isRecent(entry.start))
    .map(({categoryId, start, durationMin}) => {
      const startMs = Date.parse(start);
      const endMs = startMs + durationMin * MS_PER_MINUTE;
      return {categoryId, startMs, endMs, durationMin};
    })
    .sort((a, b) => a.startMs - b.startMs || a.endMs - b.endMs);
  const pains = omitTombstones(diary.painEntries)
    .filter(entry => isRecent(entry.at))
    .map(({at, utcOffsetMin, level}) => {
      const timeMs = Date.parse(at);
      const localDay = (timeMs + utcOffsetMin * MS_PER_MINUTE) / MS_PER_DAY;
      return {timeMs, localDay, level};
    })
    .sort((a, b) => a.timeMs - b.timeMs || a.level - b.level);
  return {activities, pains};
}

/** A window runs from an activity's end to 4 hours after it, both inclusive. */
export function collectWindowSamples(
  {activities, pains}: Observations,
  categoryId: string,
): WindowSamples {
  const painTimes = pains.map(pain => pain.timeMs);
  const windows = activities
    .filter(activity => activity.categoryId === categoryId)
    .map(activity => ({
      activity,
      pains: pains.slice(
        sortedIndex(painTimes, activity.endMs),
        sortedLastIndex(painTimes, activity.endMs + WINDOW_MS),
      ),
    }))
    .filter(window => window.pains.length > 0);
  return {
    activities: windows.map(window => window.activity),
    pains: new Set(windows.flatMap(window => window.pains)),
  };
}

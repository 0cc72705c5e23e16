import uniq from 'lodash/uniq';

import type {Reminder} from '../types/records';
import {
  addDays,
  createDeviceInstant,
  getDeviceDate,
  getDeviceMinuteOfDay,
  parseTime,
} from './dates';

const CANDIDATE_DAY_OFFSETS = [0, 1, 2];

/**
 * Returns the first instant after `now` at which the device's wall clock reads
 * `time`. A date on which a daylight saving transition skips `time` has none.
 */
export function getNextOccurrence(time: string, now: Date): Date {
  const minuteOfDay = parseTime(time);
  const occurrence = CANDIDATE_DAY_OFFSETS.map(dayOffset =>
    createDeviceInstant(addDays(getDeviceDate(now), dayOffset), minuteOfDay),
  ).find(
    instant => instant > now && getDeviceMinuteOfDay(instant) === minuteOfDay,
  );
  if (occurrence === undefined) {
    throw new RangeError(`time must be HH:mm, received "${time}"`);
  }
  return occurrence;
}

/** Two devices can each add the same time, which is scheduled only once. */
export function listEnabledTimes(reminders: readonly Reminder[]): string[] {
  return uniq(
    reminders
      .filter(reminder => reminder.enabled)
      .map(reminder => reminder.time),
  );
}

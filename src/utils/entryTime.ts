import type {ActivityEntry, PainEntry} from '../types/records';
import {
  createDeviceInstant,
  getDeviceUtcOffsetMin,
  getLocalDate,
  MS_PER_MINUTE,
} from './dates';

export interface EntryTime {
  timestamp: string;
  utcOffsetMin: number;
}

type TimedEntry =
  | Pick<ActivityEntry, 'start' | 'utcOffsetMin'>
  | Pick<PainEntry, 'at' | 'utcOffsetMin'>;

export function getEntryTimestamp(entry: TimedEntry): string {
  return 'at' in entry ? entry.at : entry.start;
}

export function getEntryDate(entry: TimedEntry): string {
  return getLocalDate(getEntryTimestamp(entry), entry.utcOffsetMin);
}

export function createEntryTime(instant: Date): EntryTime {
  return {
    timestamp: instant.toISOString(),
    utcOffsetMin: getDeviceUtcOffsetMin(instant),
  };
}

function isInDeviceTimeZone({timestamp, utcOffsetMin}: EntryTime): boolean {
  return utcOffsetMin === getDeviceUtcOffsetMin(new Date(timestamp));
}

/** Sets the wall clock. A `time` recorded in another time zone keeps its `utcOffsetMin`. */
export function moveEntryTime(
  time: EntryTime,
  date: string,
  minuteOfDay: number,
): EntryTime {
  if (isInDeviceTimeZone(time)) {
    return createEntryTime(createDeviceInstant(date, minuteOfDay));
  }
  const instantMs =
    Date.parse(date) + (minuteOfDay - time.utcOffsetMin) * MS_PER_MINUTE;
  return {...time, timestamp: new Date(instantMs).toISOString()};
}

/** Adds `minutes`. A `time` recorded in another time zone keeps its `utcOffsetMin`. */
export function shiftEntryTime(time: EntryTime, minutes: number): EntryTime {
  const instant = new Date(
    Date.parse(time.timestamp) + minutes * MS_PER_MINUTE,
  );
  return isInDeviceTimeZone(time)
    ? createEntryTime(instant)
    : {...time, timestamp: instant.toISOString()};
}

type Interval = Pick<ActivityEntry, 'start' | 'durationMin'>;

/** Compares whole minutes, because users see no seconds. */
export function areIntervalsOverlapping(
  first: Interval,
  second: Interval,
): boolean {
  const firstStart = Math.floor(Date.parse(first.start) / MS_PER_MINUTE);
  const secondStart = Math.floor(Date.parse(second.start) / MS_PER_MINUTE);
  return (
    firstStart < secondStart + second.durationMin &&
    secondStart < firstStart + first.durationMin
  );
}

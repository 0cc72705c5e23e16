/** Calendar arithmetic. A "date" is a `YYYY-MM-DD` string; a "time" is `HH:mm`. */
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import range from 'lodash/range';

dayjs.extend(utc);

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MS_PER_HOUR = MINUTES_PER_HOUR * MS_PER_MINUTE;
export const DAYS_PER_WEEK = 7;

const DATE_FORMAT = 'YYYY-MM-DD';

/** Returns a Date whose UTC fields are the wall clock of `timestamp` at `utcOffsetMin`. */
function shiftToWallClock(timestamp: string, utcOffsetMin: number): Date {
  return new Date(Date.parse(timestamp) + utcOffsetMin * MS_PER_MINUTE);
}

/** Runs once per entry, so it avoids dayjs formatting, which is slow on Hermes. */
export function getLocalDate(timestamp: string, utcOffsetMin: number): string {
  return shiftToWallClock(timestamp, utcOffsetMin)
    .toISOString()
    .slice(0, DATE_FORMAT.length);
}

export function getLocalMinuteOfDay(
  timestamp: string,
  utcOffsetMin: number,
): number {
  const wallClock = shiftToWallClock(timestamp, utcOffsetMin);
  return wallClock.getUTCHours() * MINUTES_PER_HOUR + wallClock.getUTCMinutes();
}

export function getDeviceDate(instant: Date): string {
  return dayjs(instant).format(DATE_FORMAT);
}

export function getDeviceMinuteOfDay(instant: Date): number {
  return instant.getHours() * MINUTES_PER_HOUR + instant.getMinutes();
}

/** Minutes east of UTC in the device's time zone at `instant`. */
export function getDeviceUtcOffsetMin(instant: Date): number {
  // Subtraction instead of negation, which would return -0 for UTC.
  return 0 - instant.getTimezoneOffset();
}

/** Returns the instant of `date` and `minuteOfDay` in the device's time zone. */
export function createDeviceInstant(date: string, minuteOfDay: number): Date {
  return dayjs(`${date}T${serializeTime(minuteOfDay)}`).toDate();
}

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

/** Returns `dayCount` consecutive dates, oldest first, ending at `endDate`. */
export function listDates(endDate: string, dayCount: number): string[] {
  return range(1 - dayCount, 1).map(offset => addDays(endDate, offset));
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: string): string[] {
  const daysUntilSunday =
    (DAYS_PER_WEEK - dayjs.utc(date).day()) % DAYS_PER_WEEK;
  return listDates(addDays(date, daysUntilSunday), DAYS_PER_WEEK);
}

/** Converts `HH:mm` to a minute of the day. */
export function parseTime(time: string): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3, 5));
}

/** Converts a minute of the day to `HH:mm`. */
export function serializeTime(minuteOfDay: number): string {
  return [
    Math.floor(minuteOfDay / MINUTES_PER_HOUR),
    minuteOfDay % MINUTES_PER_HOUR,
  ]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

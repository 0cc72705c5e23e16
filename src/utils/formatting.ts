import dayjs from 'dayjs';
import compact from 'lodash/compact';

import {MINUTES_PER_DAY, MINUTES_PER_HOUR} from './dates';

const DATE_FORMATS = {
  long: 'dddd D MMMM',
  longWithYear: 'dddd D MMMM YYYY',
  medium: 'ddd D MMM',
  short: 'D MMM',
  weekday: 'ddd',
  dayOfMonth: 'D',
} as const;

const HOURS_PER_HALF_DAY = 12;

export function formatDate(
  date: string,
  format: keyof typeof DATE_FORMATS,
): string {
  return dayjs(date).format(DATE_FORMATS[format]);
}

/** A `minuteOfDay` of 1440 or more wraps into the next day. */
export function formatMinuteOfDay(
  minuteOfDay: number,
  uses24HourClock: boolean,
): string {
  const hour = Math.floor((minuteOfDay % MINUTES_PER_DAY) / MINUTES_PER_HOUR);
  const minutes = String(minuteOfDay % MINUTES_PER_HOUR).padStart(2, '0');
  if (uses24HourClock) {
    return `${hour}:${minutes}`;
  }
  const period = hour < HOURS_PER_HALF_DAY ? 'am' : 'pm';
  return `${hour % HOURS_PER_HALF_DAY || HOURS_PER_HALF_DAY}:${minutes}${period}`;
}

/** Joins the non-empty `parts` of a row's subtitle. */
export function joinDetails(
  parts: (string | null | undefined | false)[],
): string {
  return compact(parts).join(' • ');
}

import type {TFunction} from 'i18next';

import type {DaySummary} from '../../guidance';
import {formatDate, joinDetails} from '../../utils/formatting';
import {formatPainLevel} from '../shared/formatPain';

const YEAR_LENGTH = 'YYYY'.length;

/** Includes the year when it is not that of `today`. */
export function formatDayTitle(date: string, today: string): string {
  const isThisYear = date.startsWith(today.slice(0, YEAR_LENGTH));
  return formatDate(date, isThisYear ? 'long' : 'longWithYear');
}

export function describeDay(
  {meanPain, activeMinutes}: DaySummary,
  t: TFunction<'diary'>,
): string {
  const details = joinDetails([
    meanPain !== null && t('day.meanPain', {level: formatPainLevel(meanPain)}),
    activeMinutes !== null && t('day.activeMinutes', {minutes: activeMinutes}),
  ]);
  return details || t('day.nothingLogged');
}

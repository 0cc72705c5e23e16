import type {TFunction} from 'i18next';
import compact from 'lodash/compact';

import {type DaySummary, getMean} from '../../../guidance';
import {formatPainLevel} from '../../shared/formatPain';

/** Returns the chart's text alternative. */
export function describeChart(
  days: readonly DaySummary[],
  t: TFunction<'diary'>,
): string {
  function describeSeries(
    key: 'meanPain' | 'activeMinutes',
    formatValue: (value: number) => string,
  ): string | null {
    const values = days.map(day => day[key]).filter(value => value !== null);
    const mean = getMean(values);
    return mean === null
      ? null
      : t(`chart.description.${key}`, {
          mean: formatValue(mean),
          lowest: formatValue(Math.min(...values)),
          highest: formatValue(Math.max(...values)),
          days: t('dayCount', {count: values.length}),
        });
  }

  return compact([
    t('chart.description.period', {dayCount: days.length}),
    describeSeries('meanPain', formatPainLevel),
    describeSeries('activeMinutes', minutes => minutes.toFixed(0)),
  ]).join(' ');
}

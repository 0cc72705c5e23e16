import type {TFunction} from 'i18next';

import type {PeriodStatistics, Statistic} from '../../guidance';
import {formatPainLevel} from '../shared/formatPain';

export interface Figure {
  label: string;
  /** Null when nothing of this kind was logged. */
  value: string | null;
  comparison?: string | null;
}

function formatRange(
  statistic: Statistic | null,
  t: TFunction<'diary'>,
): string | null {
  if (!statistic) {
    return null;
  }
  const {lowest, highest} = statistic;
  return lowest === highest
    ? String(lowest)
    : t('figures.range', {lowest, highest});
}

const FIGURE_FORMATTERS = {
  meanPain: ({pain}) => pain && formatPainLevel(pain.mean),
  activeMinutes: ({activeMinutes}) =>
    activeMinutes && activeMinutes.mean.toFixed(0),
  hardDays: ({pain, hardDayCount}) => pain && String(hardDayCount),
  painRange: ({pain}, t) => formatRange(pain, t),
  activeRange: ({activeMinutes}, t) => formatRange(activeMinutes, t),
  loggedDays: ({loggedDayCount}) => String(loggedDayCount),
} satisfies Record<
  string,
  (period: PeriodStatistics, t: TFunction<'diary'>) => string | null
>;

type FigureName = keyof typeof FIGURE_FORMATTERS;

export function describeFigures(
  names: readonly FigureName[],
  {current, previous}: Record<'current' | 'previous', PeriodStatistics>,
  t: TFunction<'diary'>,
): Figure[] {
  return names.map(name => {
    const previousValue = FIGURE_FORMATTERS[name](previous, t);
    return {
      label: t(`figures.${name}`),
      value: FIGURE_FORMATTERS[name](current, t),
      comparison:
        previousValue && t('figures.previous', {value: previousValue}),
    };
  });
}

import type {TFunction} from 'i18next';

import {getCurvePeak, type PainPoint} from '../../../guidance';
import {MINUTES_PER_HOUR} from '../../../utils/dates';

/** The smallest difference in level that the chart can show. */
const VISIBLE_LEVEL_DIFFERENCE = 0.1;

const DAY_PERIODS = [
  {endHour: 0, name: 'start'},
  {endHour: 9, name: 'earlyMorning'},
  {endHour: 11, name: 'midMorning'},
  {endHour: 12, name: 'lateMorning'},
  {endHour: 15, name: 'earlyAfternoon'},
  {endHour: 18, name: 'lateAfternoon'},
  {endHour: 21, name: 'evening'},
] as const;

export function isCurveFlat(curve: readonly PainPoint[]): boolean {
  return curve.every(
    ({level}) => Math.abs(level - curve[0].level) < VISIBLE_LEVEL_DIFFERENCE,
  );
}

export function describeCurve(
  t: TFunction<'today'>,
  curve: readonly PainPoint[],
): string {
  const peak = getCurvePeak(curve);
  const level = Math.round(peak.level);
  if (isCurveFlat(curve)) {
    return t('curve.flat', {level});
  }
  const period =
    DAY_PERIODS.find(
      ({endHour}) => peak.minuteOfDay <= endHour * MINUTES_PER_HOUR,
    )?.name ?? 'lateEvening';
  return t('curve.peak', {level, period: t(`curve.periods.${period}`)});
}

import type {TFunction} from 'i18next';

import {type Effect, MIN_SAMPLE_COUNT} from '../../../guidance';
import type {Category} from '../../../types/records';
import {joinDetails} from '../../../utils/formatting';
import {formatEffect} from '../../shared/formatPain';

/** Returns the figure and the sample count, or how many samples are missing. */
export function describeEffect(
  {effectPerHour, sampleCount}: Effect,
  t: TFunction<'diary'>,
): string {
  if (effectPerHour === null) {
    return t('effect.missingSamples', {count: MIN_SAMPLE_COUNT - sampleCount});
  }
  return joinDetails([
    t('effect.perHour', {effect: formatEffect(effectPerHour)}),
    t('effect.sampleCount', {count: sampleCount}),
  ]);
}

export function getInconclusiveReason(
  effect: Effect,
  category: Category,
): 'confounded' | 'rest' | 'variation' {
  if (effect.confounderCategoryId) {
    return 'confounded';
  }
  const isPositive = (effect.effectPerHour ?? 0) > 0;
  return category.type === 'rest' && isPositive ? 'rest' : 'variation';
}

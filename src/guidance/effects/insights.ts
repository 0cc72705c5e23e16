import sortBy from 'lodash/sortBy';

import type {Effect, EffectClassification} from './effect';

const MAX_INSIGHT_COUNT = 3;

export interface Insights {
  triggers: Effect[];
  relievers: Effect[];
  inconclusive: Effect[];
}

/** Returns every effect with `classification`, largest magnitude first. */
export function rankEffects(
  effects: readonly Effect[],
  classification: EffectClassification,
): Effect[] {
  return sortBy(
    effects.filter(effect => effect.classification === classification),
    effect => -Math.abs(effect.effectPerHour ?? 0),
    effect => -effect.sampleCount,
    'categoryId',
  );
}

export function getInsights(effects: readonly Effect[]): Insights {
  const listLargest = (classification: EffectClassification): Effect[] =>
    rankEffects(effects, classification).slice(0, MAX_INSIGHT_COUNT);
  return {
    triggers: listLargest('trigger'),
    relievers: listLargest('reliever'),
    inconclusive: listLargest('inconclusive'),
  };
}

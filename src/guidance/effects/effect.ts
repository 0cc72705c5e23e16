export const EFFECT_HISTORY_DAY_COUNT = 28;
export const EFFECT_WINDOW_HOURS = 4;
export const MIN_SAMPLE_COUNT = 3;
export const EFFECT_THRESHOLD = 0.5;

export type EffectClassification =
  'insufficientData' | 'neutral' | 'trigger' | 'reliever' | 'inconclusive';

export interface EffectEvidence {
  meanPainAfter: number;
  overallMeanPain: number;
  meanDurationMin: number;
}

export interface Effect {
  categoryId: string;
  /** Null when `sampleCount` is below 3. */
  effectPerHour: number | null;
  sampleCount: number;
  classification: EffectClassification;
  /** The terms of `effectPerHour`; absent when that is null. */
  evidence?: EffectEvidence;
  /** For an inconclusive effect: the trigger or reliever that shares its pain entries. */
  confounderCategoryId?: string;
}

export function isConclusive({classification}: Effect): boolean {
  return classification === 'trigger' || classification === 'reliever';
}

export function hasClassification(
  effects: readonly Effect[],
  categoryId: string,
  classification: EffectClassification,
): boolean {
  return effects.some(
    effect =>
      effect.categoryId === categoryId &&
      effect.classification === classification,
  );
}

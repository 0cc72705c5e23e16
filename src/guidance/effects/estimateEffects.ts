import maxBy from 'lodash/maxBy';
import meanBy from 'lodash/meanBy';
import once from 'lodash/once';

import type {Category, Diary} from '../../types/records';
import {MINUTES_PER_HOUR} from '../../utils/dates';
import {listCategories} from '../records';
import {reachesThreshold} from '../statistics';
import {computeTStatistics, type TStatistics} from './adjustment';
import {
  type Effect,
  EFFECT_THRESHOLD,
  type EffectClassification,
  type EffectEvidence,
  MIN_SAMPLE_COUNT,
} from './effect';
import {
  collectObservations,
  collectWindowSamples,
  type WindowSamples,
} from './observations';

const LARGE_PAIN_DIFFERENCE = 1.5;
const MIN_T_STATISTIC = 2;
const MIN_REST_TRIGGER_T_STATISTIC = 3;
const MIN_CONFOUNDER_OVERLAP = 1 / 3;

interface Estimate {
  effect: Effect;
  samples: WindowSamples;
}

function getPainDifference(evidence: EffectEvidence): number {
  return evidence.meanPainAfter - evidence.overallMeanPain;
}

function getEffectPerHour(evidence: EffectEvidence): number {
  return (
    getPainDifference(evidence) / (evidence.meanDurationMin / MINUTES_PER_HOUR)
  );
}

function getDirection(evidence: EffectEvidence): 'trigger' | 'reliever' {
  return getPainDifference(evidence) > 0 ? 'trigger' : 'reliever';
}

function classifyEvidence(
  category: Category,
  evidence: EffectEvidence,
  tStatistics: TStatistics,
): EffectClassification {
  if (
    !reachesThreshold(Math.abs(getEffectPerHour(evidence)), EFFECT_THRESHOLD)
  ) {
    return 'neutral';
  }
  const difference = getPainDifference(evidence);
  const direction = getDirection(evidence);
  // People rest because they hurt, so high pain after rest is weak evidence.
  const isRestTrigger = category.type === 'rest' && direction === 'trigger';
  const isLarge =
    !isRestTrigger &&
    reachesThreshold(Math.abs(difference), LARGE_PAIN_DIFFERENCE);
  // A plan puts rest after each demanding block, which makes them collinear.
  const survivesAdjustment = isRestTrigger
    ? tStatistics.posterior >= MIN_REST_TRIGGER_T_STATISTIC
    : Math.sign(difference) * tStatistics.sampling >= MIN_T_STATISTIC;
  return isLarge || survivesAdjustment ? direction : 'inconclusive';
}

/** Names the conclusive effect in the same direction that shares most pain entries. */
function attachConfounder(
  {effect, samples}: Estimate,
  estimates: readonly Estimate[],
): Effect {
  if (effect.classification !== 'inconclusive' || !effect.evidence) {
    return effect;
  }
  const direction = getDirection(effect.evidence);
  const pains = [...samples.pains];
  const getOverlap = (other: Estimate): number =>
    pains.filter(pain => other.samples.pains.has(pain)).length / pains.length;
  const confounder = maxBy(
    estimates.filter(other => other.effect.classification === direction),
    getOverlap,
  );
  return confounder && getOverlap(confounder) >= MIN_CONFOUNDER_OVERLAP
    ? {...effect, confounderCategoryId: confounder.effect.categoryId}
    : effect;
}

/** Returns one effect per category, archived ones included, ordered by category id. */
export function estimateEffects(diary: Diary, now: Date): Effect[] {
  const observations = collectObservations(diary, now);
  const overallMeanPain = meanBy(observations.pains, 'level');
  const getTStatistics = once(() => computeTStatistics(observations));

  function estimateEffect(category: Category, samples: WindowSamples): Effect {
    const categoryId = category.id;
    const sampleCount = Math.min(samples.activities.length, samples.pains.size);
    if (sampleCount < MIN_SAMPLE_COUNT) {
      return {
        categoryId,
        effectPerHour: null,
        sampleCount,
        classification: 'insufficientData',
      };
    }
    const evidence = {
      meanPainAfter: meanBy([...samples.pains], 'level'),
      overallMeanPain,
      meanDurationMin: meanBy(samples.activities, 'durationMin'),
    };
    const tStatistics = getTStatistics()[categoryId];
    return {
      categoryId,
      effectPerHour: getEffectPerHour(evidence),
      sampleCount,
      classification: classifyEvidence(category, evidence, tStatistics),
      evidence,
    };
  }

  const estimates = listCategories(diary).map(category => {
    const samples = collectWindowSamples(observations, category.id);
    return {effect: estimateEffect(category, samples), samples};
  });
  return estimates.map(estimate => attachConfounder(estimate, estimates));
}

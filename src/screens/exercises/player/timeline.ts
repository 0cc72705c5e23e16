import sumBy from 'lodash/sumBy';

import type {BreathingPace, StepTiming} from '../../../types/exercises';

export interface TimelinePosition {
  stepIndex: number;
  stepElapsedSec: number;
  stepRemainingSec: number;
  remainingSec: number;
}

interface BreathPhase {
  direction: 'inhale' | 'exhale';
  /** The current second of this inhalation or exhalation, from 1. */
  count: number;
  /** From 0 after exhaling to 1 after inhaling. */
  expansion: number;
}

/** A `stepIndex` after the last step gives the total duration. */
export function getStepStartSec(
  timings: StepTiming[],
  stepIndex: number,
): number {
  return sumBy(timings.slice(0, stepIndex), step => step.durationSec);
}

export function getTotalSec(timings: StepTiming[]): number {
  return getStepStartSec(timings, timings.length);
}

/** The end of the exercise belongs to the last step. */
export function getTimelinePosition(
  timings: StepTiming[],
  elapsedSec: number,
): TimelinePosition {
  const startedSteps = timings.filter(
    (_step, index) => getStepStartSec(timings, index) <= elapsedSec,
  );
  const stepIndex = startedSteps.length - 1;
  return {
    stepIndex,
    stepElapsedSec: elapsedSec - getStepStartSec(timings, stepIndex),
    stepRemainingSec: getTotalSec(startedSteps) - elapsedSec,
    remainingSec: getTotalSec(timings) - elapsedSec,
  };
}

export function getBreathPhase(
  {inhaleSec, exhaleSec}: BreathingPace,
  stepElapsedSec: number,
): BreathPhase {
  const cycleSec = stepElapsedSec % (inhaleSec + exhaleSec);
  const isInhaling = cycleSec < inhaleSec;
  const phaseSec = isInhaling ? cycleSec : cycleSec - inhaleSec;
  const linearExpansion = isInhaling
    ? phaseSec / inhaleSec
    : 1 - phaseSec / exhaleSec;
  return {
    direction: isInhaling ? 'inhale' : 'exhale',
    count: Math.floor(phaseSec) + 1,
    expansion: (1 - Math.cos(Math.PI * linearExpansion)) / 2,
  };
}

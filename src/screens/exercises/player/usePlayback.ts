import clamp from 'lodash/clamp';
import {useCallback, useEffect, useState} from 'react';

import type {StepTiming} from '../../../types/exercises';
import {MS_PER_MINUTE, MS_PER_SECOND} from '../../../utils/dates';
import {
  getStepStartSec,
  getTimelinePosition,
  getTotalSec,
  type TimelinePosition,
} from './timeline';

export const TICK_INTERVAL_MS = 250;
const DOUBLE_TAP_INTERVAL_MS = 500;

interface Timer {
  positionMs: number;
  /** Time spent playing: it excludes pauses and skipped steps, and includes repeated ones. */
  playedMs: number;
  isPaused: boolean;
  updatedAtMs: number;
}

export interface Playback extends TimelinePosition {
  status: 'playing' | 'paused' | 'finished';
  /** True while a tap could be the second half of a double tap on Start, which Done replaces. */
  isStarting: boolean;
  /** The time played, rounded to at least 1. */
  playedMinutes: number;
  setPaused: (isPaused: boolean) => void;
  seekToStep: (stepIndex: number) => void;
  restartPlayback: () => void;
}

/** Uses the wall clock instead of counting ticks, which stop while the app is in the background. */
function advanceTimer(timer: Timer, nowMs: number, totalMs: number): Timer {
  const elapsedMs = timer.isPaused
    ? 0
    : clamp(nowMs - timer.updatedAtMs, 0, totalMs - timer.positionMs);
  return {
    ...timer,
    positionMs: timer.positionMs + elapsedMs,
    playedMs: timer.playedMs + elapsedMs,
    updatedAtMs: nowMs,
  };
}

function getStatus(timer: Timer, totalMs: number): Playback['status'] {
  if (timer.positionMs >= totalMs) {
    return 'finished';
  }
  return timer.isPaused ? 'paused' : 'playing';
}

/** Starts playing on mount. */
export function usePlayback(timings: StepTiming[]): Playback {
  const [timer, setTimer] = useState<Timer>(() => ({
    positionMs: 0,
    playedMs: 0,
    isPaused: false,
    updatedAtMs: Date.now(),
  }));
  const totalMs = getTotalSec(timings) * MS_PER_SECOND;
  const status = getStatus(timer, totalMs);

  const updateTimer = useCallback(
    (changes?: Partial<Timer>) => {
      const nowMs = Date.now();
      setTimer(previous => ({
        ...advanceTimer(previous, nowMs, totalMs),
        ...changes,
      }));
    },
    [totalMs],
  );

  useEffect(() => {
    if (status === 'playing') {
      const interval = setInterval(() => updateTimer(), TICK_INTERVAL_MS);
      return () => clearInterval(interval);
    }
  }, [status, updateTimer]);

  return {
    ...getTimelinePosition(timings, timer.positionMs / MS_PER_SECOND),
    status,
    isStarting: status === 'playing' && timer.playedMs < DOUBLE_TAP_INTERVAL_MS,
    playedMinutes: Math.max(1, Math.round(timer.playedMs / MS_PER_MINUTE)),
    setPaused: isPaused => updateTimer({isPaused}),
    seekToStep: stepIndex =>
      updateTimer({
        positionMs: getStepStartSec(timings, stepIndex) * MS_PER_SECOND,
      }),
    restartPlayback: () => updateTimer({positionMs: 0, isPaused: false}),
  };
}

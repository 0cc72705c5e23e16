import random from 'lodash/random';

import {MS_PER_MINUTE} from '../utils/dates';

const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 5 * MS_PER_MINUTE;

/** Exponential backoff, with jitter so that devices do not retry together after an outage. */
export function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(
    INITIAL_DELAY_MS * 2 ** (failureCount - 1),
    MAX_DELAY_MS,
  );
  return random(delayMs / 2, delayMs);
}

import {getRetryDelayMs} from './backoff';

it.each([
  [1, 2000],
  [4, 16_000],
  [2000, 300_000],
])(
  'after %i failures the retry delay is between half and all of %i ms',
  (failureCount, maximumMs) => {
    const delayMs = getRetryDelayMs(failureCount);

    expect(delayMs).toBeGreaterThanOrEqual(maximumMs / 2);
    expect(delayMs).toBeLessThanOrEqual(maximumMs);
  },
);

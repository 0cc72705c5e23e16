const SECONDS_PER_MINUTE = 60;

/** Rounds up, so that a countdown shows zero only when it has ended. */
export function splitDuration(durationSec: number): {
  minutes: number;
  seconds: number;
} {
  const wholeSeconds = Math.ceil(durationSec);
  return {
    minutes: Math.floor(wholeSeconds / SECONDS_PER_MINUTE),
    seconds: wholeSeconds % SECONDS_PER_MINUTE,
  };
}

/** Formats `durationSec` as `m:ss`. */
export function formatCountdown(durationSec: number): string {
  const {minutes, seconds} = splitDuration(durationSec);
  return `${minutes}:${String(seconds).padStart(2, '0')}`;
}

import dayjs from 'dayjs';
import {useEffect, useState} from 'react';

const TICK_INTERVAL_MS = 1_000;

interface Countdown {
  remainingSeconds: number;
  restartCountdown: () => void;
}

/** Starts on mount. Each tick reads the clock, because timers are suspended in the background. */
export function useCountdown(durationSeconds: number): Countdown {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const startTime = dayjs();
    const intervalId = setInterval(() => {
      const elapsedSeconds = dayjs().diff(startTime, 'second', true);
      setRemainingSeconds(
        Math.max(0, Math.round(durationSeconds - elapsedSeconds)),
      );
    }, TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isRunning, durationSeconds]);

  return {
    remainingSeconds,
    restartCountdown: () => setRemainingSeconds(durationSeconds),
  };
}

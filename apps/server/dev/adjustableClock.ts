import type { Clock } from '../src/services/Clock';

export interface AdjustableClock extends Clock {
  setCurrentTime(currentTime: Date): void;
}

/** The clock keeps ticking from the time to which it is set. */
export function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  return {
    getCurrentTime: () => new Date(Date.now() + offsetMs),
    setCurrentTime(currentTime) {
      offsetMs = currentTime.getTime() - Date.now();
    },
  };
}

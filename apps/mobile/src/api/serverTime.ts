import { SECOND_MS } from '@escape-room/contract';
import { useEffect, useState } from 'react';

/** A smaller difference is network jitter, which would make countdowns step backwards. */
const MIN_ADJUSTMENT_MS = 2 * SECOND_MS;

let offsetMs = 0;
const adjustmentListeners = new Set<() => void>();

export function synchronizeServerTime(serverTime: string | null): void {
  const measuredOffsetMs = Date.parse(serverTime ?? '') - Date.now();
  if (Math.abs(measuredOffsetMs - offsetMs) >= MIN_ADJUSTMENT_MS) {
    offsetMs = measuredOffsetMs;
    adjustmentListeners.forEach((listener) => listener());
  }
}

/** Returns the server's current time, whatever the device's clock is set to. */
export function getServerTime(): Date {
  return new Date(Date.now() + offsetMs);
}

/** Renders the calling component again every intervalMs, so call it in a small component. */
export function useServerTime(intervalMs = SECOND_MS): Date {
  const [serverTime, setServerTime] = useState(getServerTime);

  useEffect(() => {
    function updateServerTime(): void {
      setServerTime(getServerTime());
    }
    const interval = setInterval(updateServerTime, intervalMs);
    adjustmentListeners.add(updateServerTime);
    return () => {
      clearInterval(interval);
      adjustmentListeners.delete(updateServerTime);
    };
  }, [intervalMs]);

  return serverTime;
}

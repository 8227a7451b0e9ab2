import { SECOND_MS } from '@escape-room/contract';
import { useEffect, useState } from 'react';
import { createStore } from '../createStore';

/** A smaller difference is network jitter, which would make countdowns step backwards. */
const MIN_ADJUSTMENT_MS = 2 * SECOND_MS;

/** The server's time minus the device's, in milliseconds; null until it is measured or restored. */
const offsetStore = createStore<number | null>(null);

export function getServerTimeOffsetMs(): number {
  return offsetStore.getState() ?? 0;
}

/** Adopts the offset of a previous launch, unless a reply has already supplied one. */
export function restoreServerTimeOffset(offsetMs: number): void {
  if (offsetStore.getState() === null) offsetStore.setState(offsetMs);
}

export function synchronizeServerTime(serverTime: string | null): void {
  const measuredOffsetMs = Date.parse(serverTime ?? '') - Date.now();
  const offsetMs = getServerTimeOffsetMs();
  const needsAdjustment = Math.abs(measuredOffsetMs - offsetMs) >= MIN_ADJUSTMENT_MS;
  offsetStore.setState(needsAdjustment ? measuredOffsetMs : offsetMs);
}

/** Returns the server's current time, whatever the device's clock is set to. */
export function getServerTime(): Date {
  return new Date(Date.now() + getServerTimeOffsetMs());
}

/** Renders the calling component again every intervalMs, so call it in a small component. */
export function useServerTime(intervalMs = SECOND_MS): Date {
  const [serverTime, setServerTime] = useState(getServerTime);

  useEffect(() => {
    function updateServerTime(): void {
      setServerTime(getServerTime());
    }
    const interval = setInterval(updateServerTime, intervalMs);
    const unsubscribe = offsetStore.subscribe(updateServerTime);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [intervalMs]);

  return serverTime;
}

import {
  CHECK_IN_GRACE_PERIOD_MS,
  CHECK_IN_LEAD_TIME_MS,
  GROUP_DEADLINE_LEAD_TIME_MS,
  HOUR_MS,
  MAX_GROUP_DURATION_MS,
  MIN_GROUP_DURATION_MS,
} from './limits';

export function addMilliseconds(instant: Date, durationMs: number): Date {
  return new Date(instant.getTime() + durationMs);
}

export function calculateGroupDeadline(startsAt: Date, currentTime: Date): Date {
  return new Date(
    Math.min(
      currentTime.getTime() + MAX_GROUP_DURATION_MS,
      startsAt.getTime() - GROUP_DEADLINE_LEAD_TIME_MS,
    ),
  );
}

export function canSplitPayment(startsAt: Date, currentTime: Date): boolean {
  return (
    calculateGroupDeadline(startsAt, currentTime) >=
    addMilliseconds(currentTime, MIN_GROUP_DURATION_MS)
  );
}

/** Returns the last instant, inclusive, at which a confirmed booking can be cancelled. */
export function calculateCancellationDeadline(startsAt: Date, cutoffHours: number): Date {
  return addMilliseconds(startsAt, -cutoffHours * HOUR_MS);
}

export function calculateCheckInOpeningTime(startsAt: Date): Date {
  return addMilliseconds(startsAt, -CHECK_IN_LEAD_TIME_MS);
}

export function isInScanWindow(startsAt: Date, currentTime: Date): boolean {
  return (
    currentTime >= calculateCheckInOpeningTime(startsAt) &&
    currentTime <= addMilliseconds(startsAt, CHECK_IN_GRACE_PERIOD_MS)
  );
}

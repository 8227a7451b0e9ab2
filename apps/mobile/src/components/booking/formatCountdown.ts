import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@escape-room/contract';

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns `9:05` below one hour, and otherwise `23 h 05 min`, which cannot be read as a time of day. */
export function formatCountdown(endsAt: string, currentTime: Date): string {
  const remainingMs = Math.max(0, Date.parse(endsAt) - currentTime.getTime());
  const hourCount = Math.floor(remainingMs / HOUR_MS);
  const minuteCount = Math.floor((remainingMs % HOUR_MS) / MINUTE_MS);
  const secondCount = Math.floor((remainingMs % MINUTE_MS) / SECOND_MS);
  return hourCount > 0
    ? `${hourCount} h ${padNumber(minuteCount)} min`
    : `${minuteCount}:${padNumber(secondCount)}`;
}

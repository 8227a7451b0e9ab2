import { MINUTE_SECONDS, type GameResult } from '@escape-room/contract';
import DoorOpen from 'lucide-react-native/icons/door-open';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';

export const ICON_BY_OUTCOME = { escaped: DoorOpen, notEscaped: LockKeyhole };

export function getOutcome({
  hasEscaped,
}: Pick<GameResult, 'hasEscaped'>): keyof typeof ICON_BY_OUTCOME {
  return hasEscaped ? 'escaped' : 'notEscaped';
}

export function splitGameDuration(durationSeconds: number): { minutes: string; seconds: string } {
  return {
    minutes: String(Math.floor(durationSeconds / MINUTE_SECONDS)),
    seconds: String(durationSeconds % MINUTE_SECONDS).padStart(2, '0'),
  };
}

/** Returns minutes and seconds, as a room's timer shows them: `47:05`, `75:00`. */
export function formatGameDuration(durationSeconds: number): string {
  const { minutes, seconds } = splitGameDuration(durationSeconds);
  return `${minutes}:${seconds}`;
}

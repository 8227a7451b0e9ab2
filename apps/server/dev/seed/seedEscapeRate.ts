import { MIN_ESCAPE_RATE_RESULT_COUNT, MINUTE_SECONDS } from '@escape-room/contract';
import { getRelativeTime, playDemoGame, type DemoUserIds } from './demoActions';
import type { SeedContext } from './seedTransaction';

const NEWEST_GAME_AGE_DAYS = 4;

/** Gives one room enough game results to have an escapeRate. */
export async function seedEscapeRate(
  context: SeedContext,
  { gameMasterId, getNextFictionalPlayerId }: DemoUserIds,
): Promise<void> {
  for (let index = 0; index < MIN_ESCAPE_RATE_RESULT_COUNT; index++) {
    await playDemoGame(context, gameMasterId, {
      userId: getNextFictionalPlayerId(),
      roomKey: 'tango-de-medianoche',
      players: 4,
      earliestStart: getRelativeTime(context, -NEWEST_GAME_AGE_DAYS - index),
      remainingSeconds: (index % 2) * index * MINUTE_SECONDS,
    });
  }
}

import { readFile } from 'node:fs/promises';
import { MINUTE_SECONDS } from '@escape-room/contract';
import Papa from 'papaparse';
import { saveReview } from '../../src/features/reviews/saveReview';
import { resolvePackagePath } from '../../src/packagePath';
import { getRelativeTime, playDemoGame, type DemoUserIds } from './demoActions';
import type { SeedContext } from './seedTransaction';

const NEWEST_REVIEW_AGE_DAYS = 3;
const REVIEW_PERIOD_DAYS = 23;
const REVIEW_INTERVAL_DAYS = 5;

export async function seedReviews(
  context: SeedContext,
  { gameMasterId, getNextFictionalPlayerId }: DemoUserIds,
): Promise<void> {
  const { data: reviews } = Papa.parse<{ roomKey: string; stars: number; text: string }>(
    await readFile(resolvePackagePath('dev/seed/reviews.csv'), 'utf8'),
    { delimiter: ';', header: true, skipEmptyLines: true, dynamicTyping: { stars: true } },
  );
  for (const [index, { roomKey, ...review }] of reviews.entries()) {
    const userId = getNextFictionalPlayerId();
    const ageDays = NEWEST_REVIEW_AGE_DAYS + ((index * REVIEW_INTERVAL_DAYS) % REVIEW_PERIOD_DAYS);
    const booking = await playDemoGame(context, gameMasterId, {
      userId,
      roomKey,
      players: 4,
      earliestStart: getRelativeTime(context, -ageDays),
      remainingSeconds: review.stars * MINUTE_SECONDS,
    });
    await saveReview(context, userId, booking.id, review);
  }
}

import type { ReactElement } from 'react';
import { ErrorState } from '../../ui/ErrorState';
import { Skeleton, SkeletonGroup } from '../../ui/Skeleton';
import { MIN_TOUCH_TARGET, POSTER_ASPECT_RATIO } from '../../ui/theme';
import { GameSkeleton } from './GameSkeleton';

interface GamePlaceholderProps {
  query: { error: Error | null; refetch: () => Promise<unknown> };
}

/** Replaces content that starts with a GameSummary, while query has no data. */
export function GamePlaceholder({ query }: GamePlaceholderProps): ReactElement {
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return (
    <SkeletonGroup>
      <GameSkeleton />
      <Skeleton aspectRatio={POSTER_ASPECT_RATIO} />
      <Skeleton height={MIN_TOUCH_TARGET} />
    </SkeletonGroup>
  );
}

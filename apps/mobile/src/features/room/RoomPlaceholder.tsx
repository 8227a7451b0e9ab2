import type { Room } from '@escape-room/contract';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiQueryResult } from '../../api/useApiQuery';
import { RoomSkeleton } from '../../components/RoomSkeleton';
import type { ButtonAction } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { Screen } from '../../ui/Screen';
import { SkeletonGroup } from '../../ui/Skeleton';

interface RoomPlaceholderProps {
  query: ApiQueryResult<Room>;
  exploreAction: ButtonAction;
}

/** The screen of a room that is loading, unknown, or could not be loaded. */
export function RoomPlaceholder({ query, exploreAction }: RoomPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const { error, refetch } = query;

  function renderContent(): ReactElement {
    // A malformed roomId in a link gives invalid_input.
    if (error?.code === 'not_found' || error?.code === 'invalid_input') {
      return (
        <EmptyState
          icon={DoorClosed}
          title={t('room.unknownTitle')}
          message={t('room.unknownMessage')}
          action={exploreAction}
        />
      );
    }
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return (
      <SkeletonGroup>
        <RoomSkeleton />
      </SkeletonGroup>
    );
  }

  return <Screen title={t('room.title')}>{renderContent()}</Screen>;
}

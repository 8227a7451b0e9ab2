import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isNotFoundError, type ApiError } from '../../api/ApiError';
import { RoomSkeleton } from '../../components/RoomSkeleton';
import type { ButtonAction } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { Screen } from '../../ui/Screen';
import { SkeletonGroup } from '../../ui/Skeleton';

interface RoomPlaceholderProps {
  error: ApiError | null;
  onRetry: () => unknown;
  exploreAction: ButtonAction;
}

/** The screen of a room that is loading, unknown, or could not be loaded. */
export function RoomPlaceholder({
  error,
  onRetry,
  exploreAction,
}: RoomPlaceholderProps): ReactElement {
  const { t } = useTranslation();

  function renderContent(): ReactElement {
    if (isNotFoundError(error)) {
      return (
        <EmptyState
          icon={DoorClosed}
          title={t('room.unknownTitle')}
          message={t('room.unknownMessage')}
          action={exploreAction}
        />
      );
    }
    if (error) return <ErrorState error={error} onRetry={onRetry} />;
    return (
      <SkeletonGroup>
        <RoomSkeleton />
      </SkeletonGroup>
    );
  }

  return <Screen title={t('room.title')}>{renderContent()}</Screen>;
}

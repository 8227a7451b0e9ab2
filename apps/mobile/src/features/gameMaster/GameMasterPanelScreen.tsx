import { SECOND_MS, type GameMasterBooking } from '@escape-room/contract';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTodayBookingsQuery } from '../../api/gameMaster';
import { listPageItems } from '../../api/pageItems';
import { useProfile } from '../../api/profile';
import { useServerTime } from '../../api/serverTime';
import { OfflineBanner } from '../../components/OfflineBanner';
import type { MainScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Divider } from '../../ui/Divider';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';
import { BookingRow } from './BookingRow';
import { GameResultSheet } from './GameResultSheet';
import { ManualCheckInDialog } from './ManualCheckInDialog';
import { PanelHeader } from './PanelHeader';
import { useUploadQueue } from './UploadQueueProvider';

const CLOCK_INTERVAL_MS = 5 * SECOND_MS;
const SKELETON_HEIGHT = 144;

export function GameMasterPanelScreen({
  navigation,
}: MainScreenProps<'GameMasterPanel'>): ReactElement {
  const { t } = useTranslation();
  const query = useTodayBookingsQuery();
  const { gmVenueIds } = useProfile();
  const currentTime = useServerTime(CLOCK_INTERVAL_MS);
  const { subscribe, getUploads } = useUploadQueue();
  const uploads = useSyncExternalStore(subscribe, getUploads);
  const [selectedBooking, setSelectedBooking] = useState<GameMasterBooking | null>(null);
  const [resultBooking, setResultBooking] = useState<GameMasterBooking | null>(null);
  const bookings = listPageItems(query.data);

  return (
    <Screen
      title={t('gameMaster.panelTitle')}
      banner={<OfflineBanner query={query} />}
      isScrollable={false}
      footer={
        <Button
          icon={ScanLine}
          label={t('gameMaster.scanner.action')}
          onPress={() => navigation.navigate('Scanner')}
        />
      }
    >
      <PagedList
        query={query}
        header={<PanelHeader bookings={bookings} uploads={uploads} />}
        Separator={Divider}
        skeleton={<Skeleton height={SKELETON_HEIGHT} />}
        renderItem={(booking) => (
          <BookingRow
            booking={booking}
            upload={uploads.find(({ bookingId }) => bookingId === booking.id)}
            currentTime={currentTime}
            isVenueShown={gmVenueIds.length > 1}
            onCheckIn={() => setSelectedBooking(booking)}
            onEditGameResult={() => setResultBooking(booking)}
          />
        )}
        emptyState={
          <EmptyState
            icon={CalendarCheck}
            title={t('gameMaster.emptyTitle')}
            message={t('gameMaster.emptyMessage')}
            action={{ label: t('gameMaster.refresh'), onPress: query.refetch }}
          />
        }
      />
      {selectedBooking && (
        <ManualCheckInDialog booking={selectedBooking} onClose={() => setSelectedBooking(null)} />
      )}
      {resultBooking && (
        <GameResultSheet booking={resultBooking} onClose={() => setResultBooking(null)} />
      )}
    </Screen>
  );
}

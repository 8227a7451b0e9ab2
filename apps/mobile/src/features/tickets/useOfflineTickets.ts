import { isBookingPaid } from '@escape-room/contract';
import { useIsMutating, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { listCachedBookings, useBookingListQuery } from '../../api/bookings';
import { listPageItems } from '../../api/pageItems';
import { useDeviceServices } from '../../device/useDeviceServices';
import { useLanguage } from '../../i18n/useLanguage';
import { deleteObsoleteFiles, describePdf } from './bookingFiles';
import { useBookingFileLoader } from './useBookingFile';

const BACKGROUND_QUERY_OPTIONS = { subscribed: true };

/** Keeps every upcoming ticket and its PDF on the device, whichever screen is open. */
export function useOfflineTickets(): void {
  const queryClient = useQueryClient();
  const { fileCache, preloadPdfViewer } = useDeviceServices();
  const language = useLanguage();
  const loadFile = useBookingFileLoader();
  const { data, dataUpdatedAt, hasNextPage, isFetching, isError, fetchNextPage } =
    useBookingListQuery('upcoming', BACKGROUND_QUERY_OPTIONS);
  // A booking that someone else cancels reports its new status in this list.
  const { data: pastData } = useBookingListQuery('past', BACKGROUND_QUERY_OPTIONS);
  // The interface changes language before the server, which renders the PDF, has stored it.
  const isMutating = useIsMutating() > 0;

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage, dataUpdatedAt]);

  useEffect(() => {
    if (!data || isMutating) return undefined;
    const bookings = listPageItems(data);
    let isCancelled = false;

    // A failed step is repeated after the next refetch, which changes dataUpdatedAt.
    async function synchronizeFiles(): Promise<void> {
      await Promise.allSettled([deleteObsoleteFiles(fileCache, listCachedBookings(queryClient))]);
      for (const booking of bookings.filter(({ status }) => isBookingPaid(status))) {
        if (isCancelled) return;
        await Promise.allSettled([loadFile(describePdf(booking, language))]);
      }
      await Promise.allSettled([preloadPdfViewer?.()]);
    }

    void synchronizeFiles();
    return () => {
      isCancelled = true;
    };
  }, [
    queryClient,
    fileCache,
    preloadPdfViewer,
    loadFile,
    language,
    isMutating,
    data,
    dataUpdatedAt,
    pastData,
  ]);
}

import {
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { useApiClient } from '../../api/apiContext';
import { useShareFeedback } from '../../components/booking/useShareFeedback';
import type { CachedFile } from '../../device/DeviceServices';
import { useDeviceServices } from '../../device/useDeviceServices';
import { useSession } from '../../session/sessionContext';
import { loadBookingFile, type BookingFile } from './bookingFiles';

interface FileQueryOptions {
  queryKey: QueryKey;
  queryFn: () => Promise<CachedFile>;
}

/** Files are loaded through the query cache so that concurrent callers share one download. */
function useFileQueryFactory(): (file: BookingFile) => FileQueryOptions {
  const apiClient = useApiClient();
  const { fileCache } = useDeviceServices();
  const { session, getState } = useSession();
  const token = session?.token;
  return useCallback(
    (file) => ({
      queryKey: ['bookingFile', file.fileName],
      queryFn: () =>
        loadBookingFile(
          { apiClient, fileCache, isSessionActive: () => getState()?.session?.token === token },
          file,
        ),
    }),
    [apiClient, fileCache, getState, token],
  );
}

export function useBookingFile(file: BookingFile): UseQueryResult<CachedFile> {
  const createFileQuery = useFileQueryFactory();
  return useQuery(createFileQuery(file));
}

export function useBookingFileLoader(): (file: BookingFile) => Promise<CachedFile> {
  const queryClient = useQueryClient();
  const createFileQuery = useFileQueryFactory();
  return useCallback(
    (file) => queryClient.fetchQuery(createFileQuery(file)),
    [queryClient, createFileQuery],
  );
}

export function useBookingFileSharing(): (file: BookingFile, message?: string) => Promise<void> {
  const { shareSheet } = useDeviceServices();
  const loadFile = useBookingFileLoader();
  const reportShareResult = useShareFeedback();
  return (file, message) =>
    reportShareResult(
      loadFile(file).then((cachedFile) => shareSheet.shareFile(cachedFile, file.mimeType, message)),
    );
}

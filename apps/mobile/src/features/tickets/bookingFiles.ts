import {
  bookingEndpoints,
  isBookingPaid,
  type Booking,
  type Language,
} from '@escape-room/contract';
import { formatDateTime, getLocalDate } from '@escape-room/i18n';
import type { ApiClient } from '../../api/createApiClient';
import type { CachedFile, FileCache } from '../../device/DeviceServices';

const BOOKING_CODE_PATTERN = /^(?:ticket|photo)-(\w+)-/;

export interface BookingFile {
  bookingId: string;
  urlEndpoint: (typeof bookingEndpoints)['getPdfUrl' | 'getFinishPhotoUrl'];
  mimeType: string;
  /** Includes everything that the content depends on, so a change is a cache miss. */
  fileName: string;
  /** Shared by every version of the file. */
  namePrefix: string;
  /** Shared by the versions that are still correct if the download fails. */
  fallbackPrefix: string;
}

export interface BookingFileDependencies {
  apiClient: ApiClient;
  fileCache: FileCache;
  isSessionActive: () => boolean;
}

export function describePdf(
  { id, code, startsAt, venue: { timeZone } }: Booking,
  language: Language,
): BookingFile {
  const time = formatDateTime(startsAt, timeZone, 'en', 'time').replace(':', '');
  const namePrefix = `ticket-${code}-`;
  const fallbackPrefix = `${namePrefix}${getLocalDate(startsAt, timeZone)}-${time}-`;
  return {
    bookingId: id,
    urlEndpoint: bookingEndpoints.getPdfUrl,
    mimeType: 'application/pdf',
    fileName: `${fallbackPrefix}${language}.pdf`,
    namePrefix,
    fallbackPrefix,
  };
}

export function describeFinishPhoto({ id, code }: Booking, updatedAt: string): BookingFile {
  const namePrefix = `photo-${code}-`;
  return {
    bookingId: id,
    urlEndpoint: bookingEndpoints.getFinishPhotoUrl,
    mimeType: 'image/jpeg',
    fileName: `${namePrefix}${Date.parse(updatedAt)}.jpg`,
    namePrefix,
    fallbackPrefix: namePrefix,
  };
}

async function deleteFiles(
  fileCache: FileCache,
  isObsolete: (fileName: string) => boolean,
): Promise<void> {
  const fileNames = (await fileCache.listFileNames()).filter(isObsolete);
  await Promise.all(fileNames.map((fileName) => fileCache.deleteFile(fileName)));
}

async function downloadBookingFile(
  { apiClient, fileCache, isSessionActive }: BookingFileDependencies,
  { bookingId, urlEndpoint, fileName, namePrefix }: BookingFile,
): Promise<CachedFile> {
  function assertSessionIsActive(): void {
    if (!isSessionActive()) throw new Error(`Session ended during the download of "${fileName}"`);
  }

  const { url } = await apiClient.sendRequest(urlEndpoint, { params: { id: bookingId } });
  assertSessionIsActive();
  const cachedFile = await fileCache.downloadFile(url, fileName);
  // A download cannot be aborted, and sign-out has already emptied the cache.
  if (!isSessionActive()) await fileCache.deleteFile(fileName);
  assertSessionIsActive();
  await deleteFiles(fileCache, (name) => name.startsWith(namePrefix) && name !== fileName);
  return cachedFile;
}

export async function loadBookingFile(
  dependencies: BookingFileDependencies,
  file: BookingFile,
): Promise<CachedFile> {
  const { fileCache } = dependencies;
  try {
    return (
      (await fileCache.findFile(file.fileName)) ?? (await downloadBookingFile(dependencies, file))
    );
  } catch (error) {
    const fileNames = await fileCache.listFileNames();
    const fallbackName = fileNames.find((name) => name.startsWith(file.fallbackPrefix));
    const fallbackFile = fallbackName && (await fileCache.findFile(fallbackName));
    if (!fallbackFile) throw error;
    return fallbackFile;
  }
}

/** Keeps the files of the paid bookings only. */
export function deleteObsoleteFiles(
  fileCache: FileCache,
  bookings: readonly Booking[],
): Promise<void> {
  const paidCodes = new Set(
    bookings.filter(({ status }) => isBookingPaid(status)).map(({ code }) => code),
  );
  return deleteFiles(fileCache, (fileName) => {
    const code = BOOKING_CODE_PATTERN.exec(fileName)?.[1];
    return code !== undefined && !paidCodes.has(code);
  });
}

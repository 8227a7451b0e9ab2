import { MINUTE_MS, SECOND_MS } from '@escape-room/contract';

export const DOWNLOAD_TIMEOUT_MS = 30 * SECOND_MS;
export const UPLOAD_TIMEOUT_MS = MINUTE_MS;
export const SCAN_INTERVAL_MS = 200;
export const JPEG_QUALITY = 0.8;

/** The position only selects a city and sorts rooms, so a coarse, recent fix is sufficient. */
export const POSITION_OPTIONS = {
  enableHighAccuracy: false,
  timeout: 15 * SECOND_MS,
  maximumAge: 10 * MINUTE_MS,
};

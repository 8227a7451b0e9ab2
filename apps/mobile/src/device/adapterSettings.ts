import { MINUTE_MS, SECOND_MS } from '@escape-room/contract';

export const DOWNLOAD_TIMEOUT_MS = 30 * SECOND_MS;
export const UPLOAD_TIMEOUT_MS = MINUTE_MS;
export const SCAN_INTERVAL_MS = 200;
export const JPEG_QUALITY = 0.8;

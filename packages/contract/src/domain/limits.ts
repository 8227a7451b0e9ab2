export const SECOND_MS = 1000;
export const MINUTE_SECONDS = 60;
export const MINUTE_MS = MINUTE_SECONDS * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
const MEBIBYTE = 1024 * 1024;

export const MIN_PLAYER_COUNT = 1;
export const MAX_PLAYER_COUNT = 12;
export const BOOKING_HORIZON_DAYS = 90;
export const MAX_DIFFICULTY = 5;
export const MAX_ROOM_DURATION_MIN = 360;
export const HOLD_DURATION_MS = 10 * MINUTE_MS;
export const PAYMENT_POLLING_TIMEOUT_MS = 2 * MINUTE_MS;
export const MAX_PENDING_BOOKING_COUNT = 3;
export const MAX_UNPAID_GROUP_COUNT = 1;
export const MAX_SLOT_ALERT_COUNT = 20;
export const MAX_SEARCH_TEXT_LENGTH = 100;

export const MIN_SHARE_COUNT = 2;
export const MAX_GROUP_DURATION_MS = 24 * HOUR_MS;
export const MIN_GROUP_DURATION_MS = 30 * MINUTE_MS;
export const GROUP_DEADLINE_LEAD_TIME_MS = 6 * HOUR_MS;
export const GROUP_WARNING_LEAD_TIME_MS = 60 * MINUTE_MS;
export const GROUP_REMINDER_INTERVAL_MS = 60 * MINUTE_MS;
export const SHARE_CLAIM_DURATION_MS = 10 * MINUTE_MS;

export const CHECK_IN_LEAD_TIME_MS = 30 * MINUTE_MS;
export const CHECK_IN_GRACE_PERIOD_MS = 60 * MINUTE_MS;
/** A Game Master's day starts and ends at this hour, in the venue's time zone. */
export const VENUE_DAY_START_HOUR = 6;
export const FINISH_PHOTO_MAX_SIDE_PX = 1600;
export const MAX_GAME_DURATION_SECONDS = MAX_ROOM_DURATION_MIN * MINUTE_SECONDS;
export const MIN_ESCAPE_RATE_RESULT_COUNT = 10;

export const MAX_STAR_COUNT = 5;
export const MAX_REVIEW_LENGTH = 1000;
export const REVIEW_EDIT_PERIOD_MS = 30 * DAY_MS;

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_USER_NAME_LENGTH = 100;
export const MAX_EMAIL_LENGTH = 254;

export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;
export const MAX_JSON_BODY_BYTES = 64 * 1024;
export const MAX_IMAGE_BYTES = 15 * MEBIBYTE;
export const MAX_IMAGE_PIXELS = 64_000_000;
export const MAX_CATALOG_FILE_BYTES = 20 * MEBIBYTE;
export const MAX_CATALOG_ROW_COUNT = 200_000;

import { COUNTRY_CONFIG, LAUNCH_COUNTRY, type Language } from '@escape-room/contract';
import { formatDateTime } from '@escape-room/i18n';

/** Formats the date of an account event, which has no venue to supply a time zone. */
export function formatAccountDate(instant: string, language: Language): string {
  return formatDateTime(instant, COUNTRY_CONFIG[LAUNCH_COUNTRY].timeZone, language, 'numericDate');
}

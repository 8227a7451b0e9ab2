import { calculateCheckInOpeningTime, type CheckInResult } from '@escape-room/contract';
import { formatDateTime, getLocalDate } from '@escape-room/i18n';
import { useTranslation } from 'react-i18next';
import { getServerTime } from '../../api/serverTime';
import { useLanguage } from '../../i18n/useLanguage';

export function useResultTranslator(): (result: CheckInResult) => {
  title: string;
  message: string;
} {
  const { t } = useTranslation();
  const language = useLanguage();

  /** Includes the date unless it is the current one. */
  function formatInstant(instant: Date | string, timeZone: string): string {
    const time = formatDateTime(instant, timeZone, language, 'time');
    if (getLocalDate(instant, timeZone) === getLocalDate(getServerTime(), timeZone)) return time;
    const date = formatDateTime(instant, timeZone, language, 'longDate');
    return t('gameMaster.timeOnDate', { time, date });
  }

  function getMessage({ checkInStatus, booking }: CheckInResult): string {
    const messageKey = `gameMaster.results.${checkInStatus}.message` as const;
    if (!booking) return t(messageKey, { time: '' });
    const startsAt = new Date(booking.startsAt);
    const instant = booking.checkedInAt ?? calculateCheckInOpeningTime(startsAt);
    const isLate = checkInStatus === 'wrong_time' && getServerTime() > startsAt;
    return t(isLate ? 'gameMaster.checkInClosed' : messageKey, {
      time: formatInstant(instant, booking.venue.timeZone),
    });
  }

  return (result) => ({
    title: t(`gameMaster.results.${result.checkInStatus}.title`),
    message: getMessage(result),
  });
}

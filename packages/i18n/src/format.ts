import { COUNTRY_CONFIG, DAY_MS, LAUNCH_COUNTRY, type Language } from '@escape-room/contract';

const { currency, locale } = COUNTRY_CONFIG[LAUNCH_COUNTRY];
const LOCALE_BY_LANGUAGE: Record<Language, string> = { es: locale, en: 'en-GB' };

const DATE_TIME_OPTIONS = {
  time: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  weekday: { weekday: 'short' },
  month: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  shortDate: { weekday: 'short', day: 'numeric', month: 'short' },
  longDate: { weekday: 'long', day: 'numeric', month: 'long' },
  fullDate: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  numericDate: { day: '2-digit', month: '2-digit', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type SingleStyle = keyof typeof DATE_TIME_OPTIONS;
export type DateTimeStyle = SingleStyle | 'shortDateTime' | 'longDateTime';

// Constructing an Intl formatter costs far more than using one, so each is constructed once.
const dateTimeFormatters: Record<string, Intl.DateTimeFormat> = {};
const numberFormatters: Record<string, Intl.NumberFormat> = {};

/** Omits the cents when they are zero. */
export function formatMoney(amountCents: number, language: Language): string {
  const fractionDigits = amountCents % 100 === 0 ? 0 : 2;
  const formatter = (numberFormatters[`money:${language}:${fractionDigits}`] ??=
    new Intl.NumberFormat(LOCALE_BY_LANGUAGE[language], {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    }));
  return formatter.format(amountCents / 100);
}

export function formatDecimal(value: number, fractionDigits: number, language: Language): string {
  const formatter = (numberFormatters[`decimal:${language}:${fractionDigits}`] ??=
    new Intl.NumberFormat(LOCALE_BY_LANGUAGE[language], {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    }));
  return formatter.format(value);
}

export function formatDateTime(
  instant: Date | string,
  timeZone: string,
  language: Language,
  style: DateTimeStyle,
): string {
  if (style === 'shortDateTime' || style === 'longDateTime') {
    const dateStyle = style === 'shortDateTime' ? 'shortDate' : 'longDate';
    return `${formatDateTime(instant, timeZone, language, dateStyle)}, ${formatDateTime(instant, timeZone, language, 'time')}`;
  }
  const formatter = (dateTimeFormatters[`${language}:${style}:${timeZone}`] ??=
    new Intl.DateTimeFormat(LOCALE_BY_LANGUAGE[language], {
      ...DATE_TIME_OPTIONS[style],
      timeZone,
    }));
  return formatter.format(new Date(instant));
}

/** Formats a YYYY-MM-DD date, which has no time zone. */
export function formatDate(
  date: string,
  language: Language,
  style: Exclude<SingleStyle, 'time'>,
): string {
  return formatDateTime(date, 'UTC', language, style);
}

/** Returns the YYYY-MM-DD date of instant in timeZone. */
export function getLocalDate(instant: Date | string, timeZone: string): string {
  return formatDateTime(instant, timeZone, 'en', 'numericDate').split('/').reverse().join('-');
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

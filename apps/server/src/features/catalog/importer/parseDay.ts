import { dateSchema } from '@escape-room/contract';
import { addDays } from '@escape-room/i18n';
import { foldText, normalizeKeyword, type Cell } from './cell';
import { CatalogInputError } from './ImportLog';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** An ISO weekday (1 is Monday), or a YYYY-MM-DD date. */
export type ScheduleDay = number | string;

const WEEKDAY_NAMES = [
  ['mondays', 'lunes'],
  ['tuesdays', 'martes'],
  ['wednesdays', 'miercoles'],
  ['thursdays', 'jueves'],
  ['fridays', 'viernes'],
  ['saturdays', 'sabados'],
  ['sundays', 'domingos'],
];
const MONTH_NAMES = [
  ['january', 'enero'],
  ['february', 'febrero'],
  ['march', 'marzo'],
  ['april', 'abril'],
  ['may', 'mayo'],
  ['june', 'junio'],
  ['july', 'julio'],
  ['august', 'agosto'],
  ['september', 'septiembre', 'setiembre'],
  ['october', 'octubre'],
  ['november', 'noviembre'],
  ['december', 'diciembre'],
];
const SPREADSHEET_EPOCH_DATE = '1899-12-30';
/** The day numbers of 2023 to 2036, which a date cell shows when it loses its format. */
const DATE_SERIAL_PATTERN = /^4[5-9]\d{3}$/;
const MIDNIGHT_SUFFIX_PATTERN = /[t ]0?0:00(?::00(?:\.0+)?)?z?$/;

/** Returns the 1-based index of the only entry that has a name starting with prefix. */
function findOrdinal(namesByIndex: string[][], prefix: string): number | undefined {
  const ordinals = namesByIndex.flatMap((names, index) =>
    names.some((name) => name.startsWith(prefix)) ? [index + 1] : [],
  );
  return ordinals.length === 1 ? ordinals[0] : undefined;
}

function buildDate(year: string, month: string | number, day: string): string | undefined {
  const fullYear = year.length === 2 ? `20${year}` : year;
  return dateSchema.safeParse(
    `${fullYear}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`,
  ).data;
}

function parseDate(text: string, dateOrder: DateOrder | undefined): string | undefined {
  if (DATE_SERIAL_PATTERN.test(text)) return addDays(SPREADSHEET_EPOCH_DATE, Number(text));
  const parts = text.replace(MIDNIGHT_SUFFIX_PATTERN, '').split(/ del? |[\s,./-]+/);
  const [first, second, third] = parts;
  if (!first || !second || !third || parts.length > 3) return undefined;

  const namedFirstMonth = findOrdinal(MONTH_NAMES, first);
  const namedSecondMonth = findOrdinal(MONTH_NAMES, second);
  if (/^\d{4}$/.test(first)) return buildDate(first, namedSecondMonth ?? second, third);
  if (namedSecondMonth) return buildDate(third, namedSecondMonth, first);
  if (namedFirstMonth) return buildDate(third, namedFirstMonth, second);

  const dates = { dmy: buildDate(third, second, first), mdy: buildDate(third, first, second) };
  if (dateOrder) return dates[dateOrder];
  if (dates.dmy && dates.mdy && dates.dmy !== dates.mdy) {
    throw new CatalogInputError(
      `is ambiguous: ${dates.dmy} with --date-order dmy, or ${dates.mdy} with --date-order mdy`,
    );
  }
  return dates.dmy ?? dates.mdy;
}

export function getIsoWeekday(day: ScheduleDay): number {
  return typeof day === 'number' ? day : new Date(day).getUTCDay() || 7;
}

/** Reads a spreadsheet's long format, in which the date follows its weekday. */
function parseLongDate(text: string, dateOrder: DateOrder | undefined): string | undefined {
  const [, weekdayName = '', dateText = ''] = /^([a-z]+)[.,]* (.+)$/.exec(text) ?? [];
  const date = parseDate(dateText, dateOrder);
  return date && getIsoWeekday(date) === findOrdinal(WEEKDAY_NAMES, weekdayName) ? date : undefined;
}

export function parseDay(cell: Cell, dateOrder: DateOrder | undefined): ScheduleDay {
  const day =
    findOrdinal(WEEKDAY_NAMES, normalizeKeyword(cell)) ??
    parseDate(foldText(cell), dateOrder) ??
    parseLongDate(foldText(cell), dateOrder);
  if (!day) {
    throw new CatalogInputError(
      `must be one weekday, such as sat or sábado, or one valid date, such as 2027-12-25${dateOrder ? ` (--date-order is ${dateOrder})` : ''}`,
    );
  }
  return day;
}

export function formatDay(day: ScheduleDay): string {
  return typeof day === 'string' ? day : (WEEKDAY_NAMES[day - 1]?.[0] ?? '').slice(0, 3);
}

import { foldText, getTimeOfDay, type Cell } from './cell';
import { CatalogInputError, formatValue } from './ImportLog';

const TIME_PATTERN = /^(\d{1,2})(?:[:.h](\d{2})(?:[:.]00)?)?(am|pm|h)?$/;
const CLOSED_PATTERN = /^(?:closed|cerrad[oa])$/;

function formatTime(hour: number, minute: number): string {
  return [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
}

/** Restores the text of a cell that a spreadsheet converted: 14.30 becomes the number 14.3. */
function getTimesText(cell: Cell): string {
  if (cell instanceof Date) {
    const time = getTimeOfDay(cell);
    if (!time) throw new CatalogInputError('must be a time from 00:00 to 23:59, without a date');
    return time;
  }
  const text = foldText(cell);
  if (/^\d{1,2}\.5$/.test(text) || (typeof cell === 'number' && cell < 1)) {
    throw new CatalogInputError('is ambiguous: minutes or a decimal fraction; write it as HH:MM');
  }
  return /^[1-9]\d?(?:\.\d)?$/.test(text) ? Number(text).toFixed(2) : text;
}

function parseTime(token: string, isMeridiemExpected: boolean): string {
  const [, hourText, minuteText, suffix] = TIME_PATTERN.exec(token) ?? [];
  const hour = Number(hourText);
  const minute = Number(minuteText ?? 0);
  const hasMeridiem = suffix === 'am' || suffix === 'pm';
  const isTwelveHourValue = hour >= 1 && hour <= 12;
  // A bare number is refused, because "18,15" and "18 15" are one time or two.
  if (!(minuteText ?? suffix) || hour > 23 || minute > 59 || (hasMeridiem && !isTwelveHourValue)) {
    throw new CatalogInputError(
      `${formatValue(token)} is not a start time; list each one, as in "14:30 16:00" or "2:30 PM, 4:00 PM"`,
    );
  }
  if (hasMeridiem) return formatTime((hour % 12) + (suffix === 'pm' ? 12 : 0), minute);
  if (isMeridiemExpected && isTwelveHourValue && !suffix) {
    throw new CatalogInputError(
      `${formatValue(token)} is ambiguous: write AM or PM after every time or after none`,
    );
  }
  return formatTime(hour, minute);
}

/** Returns HH:MM times in the order of the cell. */
export function parseStartTimes(cell: Cell): string[] {
  const tokens = getTimesText(cell)
    .replace(CLOSED_PATTERN, '')
    .replace(/(?<=\d) ?([ap])\.? ?m\b\.?/g, '$1m')
    .replace(/(?<=\d) ?(?:horas|hrs?|hs?)\b\.?/g, 'h')
    .replace(/ ?: ?/g, ':')
    .split(/[ ,;|/]+(?:(?:y|and) )?/)
    .filter(Boolean);
  const isMeridiemExpected = tokens.some((token) => /[ap]m$/.test(token));
  return tokens.map((token) => parseTime(token, isMeridiemExpected));
}

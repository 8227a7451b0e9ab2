import { MINUTE_MS } from '@escape-room/contract';

/** A CSV file has only strings; a workbook has typed cells. */
export type Cell = string | number | boolean | Date | null;

/** A spreadsheet stores a time without a date on day 0 of its epoch, which is 1900 or 1904. */
const EPOCH_DATES = ['1899-12-30', '1904-01-01'];
const INVISIBLE_CHARACTER_PATTERN = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;

export function getCellText(cell: Cell): string {
  const text = cell instanceof Date ? (cell.toJSON() ?? 'invalid date') : String(cell ?? '');
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '').trim();
}

/** Returns HH:MM if cell is a workbook's time without a date. */
export function getTimeOfDay(cell: Cell): string | undefined {
  if (!(cell instanceof Date)) return undefined;
  const roundedTime = new Date(Math.round(cell.getTime() / MINUTE_MS) * MINUTE_MS);
  const [date = '', time] = getCellText(roundedTime).split('T');
  return EPOCH_DATES.includes(date) ? time?.slice(0, 'HH:MM'.length) : undefined;
}

export function isCellEmpty(cell: Cell): boolean {
  return getCellText(cell) === '';
}

/** Removes differences of case, accents, character width and kind of space. */
export function foldText(cell: Cell): string {
  return getCellText(cell)
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/\s+/g, ' ')
    .toLowerCase();
}

/** Like foldText, and also removes spaces and punctuation. */
export function normalizeKeyword(cell: Cell): string {
  return foldText(cell).replace(/[^\p{L}\p{N}]/gu, '');
}

/** A CSV file has only strings; a workbook has typed cells. */
export type Cell = string | number | boolean | Date | null;

const INVISIBLE_CHARACTER_PATTERN = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;

export function getCellText(cell: Cell): string {
  const text = cell instanceof Date ? (cell.toJSON() ?? 'invalid date') : String(cell ?? '');
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '').trim();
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

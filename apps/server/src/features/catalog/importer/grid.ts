import { MAX_CATALOG_ROW_COUNT } from '@escape-room/contract';
import { normalizeKeyword, type Cell } from './cell';
import { CatalogInputError } from './ImportLog';

export const HEADER_SEARCH_ROW_COUNT = 100;
const MAX_CELL_COUNT = 25 * MAX_CATALOG_ROW_COUNT;

export interface GridRow {
  /** As a spreadsheet numbers it: from 1, counting empty rows. */
  rowNumber: number;
  cells: Cell[];
}

/** Returns the 1-based number of a column such as AB. */
export function parseColumnLetters(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/** Finds the row that has the most of columnNames. */
export function findHeaderRow(
  rows: Cell[][],
  columnNames: string[],
): { rowIndex: number; matchCount: number } {
  const columnKeywords = columnNames.map(normalizeKeyword);
  const matchCounts = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((cells) => {
    const keywords = new Set(cells.filter(Boolean).map(normalizeKeyword));
    return columnKeywords.filter((keyword) => keywords.has(keyword)).length;
  });
  const matchCount = Math.max(0, ...matchCounts);
  return { rowIndex: matchCounts.indexOf(matchCount), matchCount };
}

export function assertRowCount(dataRowCount: number): void {
  if (dataRowCount > MAX_CATALOG_ROW_COUNT) {
    throw new CatalogInputError(
      `exceeds the limit of ${MAX_CATALOG_ROW_COUNT.toLocaleString('en')} rows`,
    );
  }
}

/** Both parsers allocate empty cells too, so the byte and row limits do not bound their memory. */
export function assertCellCount(cellCount: number): void {
  if (cellCount > MAX_CELL_COUNT) {
    throw new CatalogInputError(
      `exceeds the limit of ${MAX_CELL_COUNT.toLocaleString('en')} cells; delete unused rows and columns`,
    );
  }
}

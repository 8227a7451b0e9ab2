import readXlsxFile from 'read-excel-file/node';
import { isCellEmpty, type Cell } from './cell';
import { findHeaderRow, type GridRow } from './grid';
import { CatalogInputError, formatValue } from './ImportLog';
import { fillMergedCells, type MergedRange } from './mergedCells';
import { rebuildArchive } from './xlsxArchive';

interface Sheet {
  name: string;
  rows: Cell[][];
  mergedRanges: MergedRange[];
}

async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  try {
    const { archive, mergedRangesBySheet } = rebuildArchive(bytes);
    return (await readXlsxFile(archive)).map(({ sheet, data }, index) => ({
      name: sheet,
      rows: data,
      mergedRanges: mergedRangesBySheet[index] ?? [],
    }));
  } catch (cause) {
    if (cause instanceof CatalogInputError) throw cause;
    throw new CatalogInputError('must be an undamaged .xlsx workbook without a password', {
      cause,
    });
  }
}

/** Returns the rows that are not empty, from the sheet whose header has the most of columnNames. */
export async function readXlsxGrid(bytes: Buffer, columnNames: string[]): Promise<GridRow[]> {
  const sheets = (await readSheets(bytes)).map((sheet) => ({
    ...sheet,
    ...findHeaderRow(sheet.rows, columnNames),
  }));
  const maxMatchCount = Math.max(1, ...sheets.map(({ matchCount }) => matchCount));
  const candidates = sheets.filter(({ matchCount }) => matchCount === maxMatchCount);
  if (candidates.length > 1) {
    const sheetNames = candidates.map(({ name }) => formatValue(name)).join(', ');
    throw new CatalogInputError(`sheets ${sheetNames} all have the table's header; keep only one`);
  }
  if (!candidates[0]) return [];
  const { rows, mergedRanges, rowIndex: headerRowIndex } = candidates[0];
  fillMergedCells(
    rows,
    mergedRanges.filter(({ firstRowIndex }) => firstRowIndex > headerRowIndex),
  );
  return rows
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter(({ cells }) => !cells.every(isCellEmpty));
}

import { readdir } from 'node:fs/promises';
import { MAX_CATALOG_FILE_BYTES } from '@escape-room/contract';
import { assertRowCount, findHeaderRow } from './grid';
import { CatalogInputError, type ImportLog } from './ImportLog';
import { parseRows, validateHeader, type Column, type Columns, type TableRow } from './parseRows';
import { readCsvGrid } from './readCsvGrid';
import { readLimitedFile } from './readLimitedFile';
import { readXlsxGrid } from './readXlsxGrid';

export interface Table<Values> {
  status: 'absent' | 'unreadable' | 'read';
  rows: TableRow<Values>[];
}

/** Reads `<tableName>.csv` or `<tableName>.xlsx` in directory, in any letter case. */
export async function readTable<Values>(
  directory: string,
  tableName: string,
  columns: Columns<Values>,
  log: ImportLog,
): Promise<Table<Values>> {
  const [fileName, otherFileName] = (await readdir(directory)).filter((name) =>
    [`${tableName}.csv`, `${tableName}.xlsx`].includes(name.toLowerCase()),
  );
  if (!fileName) return { status: 'absent', rows: [] };

  const columnList = Object.values<Column<unknown>>(columns);
  const requiredNames = columnList.filter((column) => !column.isOptional).map(({ name }) => name);
  const initialErrorCount = log.errorCount;
  try {
    if (otherFileName) throw new CatalogInputError(`${otherFileName} also exists; keep only one`);
    const bytes = await readLimitedFile(directory, fileName, MAX_CATALOG_FILE_BYTES);
    if (bytes.length === 0) throw new CatalogInputError('is empty');
    const gridRows = /\.xlsx$/i.test(fileName)
      ? await readXlsxGrid(bytes, requiredNames)
      : readCsvGrid(bytes, requiredNames);

    const { rowIndex, matchCount } = findHeaderRow(
      gridRows.map(({ cells }) => cells),
      requiredNames,
    );
    const header = gridRows[rowIndex];
    if (!header || matchCount === 0) {
      throw new CatalogInputError(`has no header row with the columns ${requiredNames.join(', ')}`);
    }
    const dataRows = gridRows.slice(rowIndex + 1);
    assertRowCount(dataRows.length);
    validateHeader(fileName, header, dataRows, columnList, log);
    if (log.errorCount === initialErrorCount) {
      return { status: 'read', rows: parseRows(fileName, header, dataRows, columns, log) };
    }
  } catch (error) {
    log.reportInputError({ fileName }, error);
  }
  return { status: 'unreadable', rows: [] };
}

import { readdir } from 'node:fs/promises';
import { MAX_CATALOG_FILE_BYTES } from '@escape-room/contract';
import { getCellText, isCellEmpty, normalizeKeyword, type Cell } from './cell';
import { assertRowCount, findHeaderRow, type GridRow } from './grid';
import { CatalogInputError, formatValue, type ImportLog, type SourceLocation } from './ImportLog';
import { readCsvGrid } from './readCsvGrid';
import { readLimitedFile } from './readLimitedFile';
import { readXlsxGrid } from './readXlsxGrid';

/** The limit of Excel. */
const MAX_CELL_LENGTH = 32_767;
const FORMULA_ERROR_PATTERN =
  /^#(?:[¡¿]?(?:REF|VALUE|VALOR|DIV\/0|NAME|NOMBRE|NUM|NULL|NULO|ERROR|SPILL)[!?]|N\/[AD]|#{2,})$/;

const UNITS_ROW_PATTERN = /^(?:min|hs?|hours|horas|ars|pesos|deg){0,20}$/;
const TOTALS_ROW_PATTERN = /^total(?:es|s)?\d*$/;

interface Column<Value> {
  name: string;
  parseCell: (cell: Cell) => Value;
  /** The value of an empty cell, which is otherwise an error. */
  emptyValue?: Value;
  /** True if the header may lack the column. */
  isOptional?: true;
}

export type Columns<Values> = { [Field in keyof Values]: Column<Values[Field]> };

export interface TableRow<Values> {
  rowNumber: number;
  /** Lacks the fields of absent columns and of invalid cells. */
  values: Partial<Values>;
  getLocation: (field: keyof Values) => SourceLocation;
}

export interface Table<Values> {
  status: 'absent' | 'unreadable' | 'read';
  rows: TableRow<Values>[];
}

export function defineOptionalColumn<Value>(
  name: string,
  parseCell: (cell: Cell) => Value,
  emptyValue: Value,
): Column<Value> {
  return { name, parseCell, emptyValue, isOptional: true };
}

function parseValue<Value>({ parseCell, emptyValue }: Column<Value>, cell: Cell): Value {
  const text = getCellText(cell);
  if (text.length > MAX_CELL_LENGTH) {
    throw new CatalogInputError(`exceeds the limit of ${MAX_CELL_LENGTH} characters in a cell`);
  }
  if (FORMULA_ERROR_PATTERN.test(text)) throw new CatalogInputError('is a spreadsheet error');
  if (text !== '') return parseCell(cell);
  if (emptyValue === undefined) throw new CatalogInputError('must not be empty');
  return emptyValue;
}

/** True for a row of totals, units or punctuation. */
function isAnnotationRow(cells: Cell[]): boolean {
  const keyword = normalizeKeyword(cells.join(''));
  return UNITS_ROW_PATTERN.test(keyword) || TOTALS_ROW_PATTERN.test(keyword);
}

function validateHeader(
  fileName: string,
  header: GridRow,
  dataRows: GridRow[],
  columns: Column<unknown>[],
  log: ImportLog,
): void {
  const location = { fileName, rowNumber: header.rowNumber };
  const headerKeywords = header.cells.map(normalizeKeyword);
  for (const { name, isOptional } of columns) {
    const columnKeyword = normalizeKeyword(name);
    const { length } = headerKeywords.filter((keyword) => keyword === columnKeyword);
    if (length > 1) log.reportError({ ...location, columnName: name }, `appears ${length} times`);
    if (length === 0 && !isOptional) {
      log.reportError({ ...location, columnName: name }, 'is required but missing from the header');
    }
  }
  const columnKeywords = new Set(columns.map(({ name }) => normalizeKeyword(name)));
  const usedIndexes = new Set<number>();
  for (const { cells } of [header, ...dataRows]) {
    cells.forEach((cell, index) => isCellEmpty(cell) || usedIndexes.add(index));
  }
  header.cells.forEach((cell, index) => {
    if (!usedIndexes.has(index) || columnKeywords.has(normalizeKeyword(cell))) return;
    const description = isCellEmpty(cell) ? `${index + 1}, which has no name,` : formatValue(cell);
    log.reportWarning(location, `column ${description} is ignored`);
  });
}

function parseRows<Values>(
  fileName: string,
  header: GridRow,
  dataRows: GridRow[],
  columns: Columns<Values>,
  log: ImportLog,
): TableRow<Values>[] {
  const headerKeywords = header.cells.map(normalizeKeyword);
  const indexesByField = new Map(
    (Object.keys(columns) as (keyof Values)[])
      .map(
        (field) => [field, headerKeywords.indexOf(normalizeKeyword(columns[field].name))] as const,
      )
      .filter(([, index]) => index >= 0),
  );
  return dataRows.flatMap(({ rowNumber, cells }) => {
    if (isAnnotationRow(cells)) {
      log.reportWarning(
        { fileName, rowNumber },
        'is ignored: it has only totals, units or punctuation',
      );
      return [];
    }
    const getLocation = (field: keyof Values): SourceLocation => ({
      fileName,
      rowNumber,
      columnName: columns[field].name,
      value: cells[indexesByField.get(field) ?? -1] ?? null,
    });
    const surplusCell = cells.slice(header.cells.length).find((cell) => !isCellEmpty(cell));
    if (surplusCell !== undefined) {
      log.reportError(
        { fileName, rowNumber, value: surplusCell },
        'is after the last column; put quotes around a value that contains the delimiter',
      );
    }
    const values: Partial<Values> = {};
    for (const [field, index] of indexesByField) {
      try {
        values[field] = parseValue(columns[field], cells[index] ?? null);
      } catch (error) {
        log.reportInputError(getLocation(field), error);
      }
    }
    return { rowNumber, values, getLocation };
  });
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

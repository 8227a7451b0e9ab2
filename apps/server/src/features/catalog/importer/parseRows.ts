import { getCellText, isCellEmpty, normalizeKeyword, type Cell } from './cell';
import type { GridRow } from './grid';
import { CatalogInputError, formatValue, type ImportLog, type SourceLocation } from './ImportLog';

/** The limit of Excel. */
const MAX_CELL_LENGTH = 32_767;
const FORMULA_ERROR_PATTERN =
  /^#(?:[¡¿]?(?:REF|VALUE|VALOR|DIV\/0|NAME|NOMBRE|NUM|NULL|NULO|ERROR|SPILL)[!?]|N\/[AD]|#{2,})$/;

const UNITS_ROW_PATTERN = /^(?:min|hs?|hours|horas|ars|pesos|deg){0,20}$/;
const TOTALS_ROW_PATTERN = /^total(?:es|s)?\d*$/;

export interface Column<Value> {
  name: string;
  parseCell: (cell: Cell) => Value;
  /** The value of an empty cell, which is otherwise an error. */
  emptyValue?: Value;
  /** True if the header may lack the column. */
  isOptional?: true;
  /** True if a cell has several items, which people also spread over the cells to its right. */
  isList?: true;
}

export type Columns<Values> = { [Field in keyof Values]: Column<Values[Field]> };

export interface TableRow<Values> {
  rowNumber: number;
  /** Lacks the fields of absent columns and of invalid cells. */
  values: Partial<Values>;
  getLocation: (field: keyof Values) => SourceLocation;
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

function isListContinuation(
  column: Column<unknown>,
  nextHeaderCell: Cell | undefined,
  nextCell: Cell = null,
): boolean {
  if (
    !column.isList ||
    nextHeaderCell === undefined ||
    !isCellEmpty(nextHeaderCell) ||
    isCellEmpty(nextCell)
  )
    return false;
  try {
    parseValue(column, nextCell);
    return true;
  } catch {
    return false;
  }
}

/** True for a row of totals, units or punctuation. */
function isAnnotationRow(cells: Cell[]): boolean {
  const keyword = normalizeKeyword(cells.join(''));
  return UNITS_ROW_PATTERN.test(keyword) || TOTALS_ROW_PATTERN.test(keyword);
}

export function validateHeader(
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

export function parseRows<Values>(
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
      if (isListContinuation(columns[field], header.cells[index + 1], cells[index + 1])) {
        log.reportError(
          getLocation(field),
          'continues in the next column; put the whole list in one cell',
        );
      }
      try {
        values[field] = parseValue(columns[field], cells[index] ?? null);
      } catch (error) {
        log.reportInputError(getLocation(field), error);
      }
    }
    return { rowNumber, values, getLocation };
  });
}

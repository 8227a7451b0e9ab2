import { MAX_CATALOG_FILE_BYTES } from '@escape-room/contract';
import { unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { isCellEmpty, type Cell } from './cell';
import {
  assertCellCount,
  assertRowCount,
  findHeaderRow,
  HEADER_SEARCH_ROW_COUNT,
  type GridRow,
} from './grid';
import { CatalogInputError, formatValue } from './ImportLog';
import { formatMebibytes } from './readLimitedFile';

const MAX_UNCOMPRESSED_BYTES = 3 * MAX_CATALOG_FILE_BYTES;
const ROW_OR_CELL_TAG_PATTERN = /<(?:\w+:)?(?:row|c)\s[^<>]*>/g;
const ADDRESS_PATTERN = /\sr\s*=\s*["']([A-Z]*)([^"']*)/;
const ERROR_TYPE_PATTERN = /(<(?:\w+:)?c\s[^<>]*\bt=)"e"/g;

function parseColumnLetters(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/** allocatedCellCount includes every gap in the sheet, which the parser fills. */
function measureSheet(xml: string): { valueRowCount: number; allocatedCellCount: number } {
  let valueRowCount = 0;
  let lastRowNumber = 0;
  let lastValueRowNumber = 0;
  let lastValueColumnNumber = 0;
  for (const [tag] of xml.matchAll(ROW_OR_CELL_TAG_PATTERN)) {
    const [, columnLetters, rowDigits] = ADDRESS_PATTERN.exec(tag) ?? [];
    const rowNumber = Number(rowDigits) || 0;
    lastRowNumber = Math.max(lastRowNumber, rowNumber);
    if (columnLetters && !tag.endsWith('/>')) {
      if (lastValueRowNumber < lastRowNumber) valueRowCount++;
      lastValueRowNumber = lastRowNumber;
      lastValueColumnNumber = Math.max(lastValueColumnNumber, parseColumnLetters(columnLetters));
    }
  }
  return {
    valueRowCount,
    allocatedCellCount: lastRowNumber + lastValueRowNumber * lastValueColumnNumber,
  };
}

/** read-excel-file has no limits, so it receives an archive rebuilt from verified entries. */
function rebuildArchive(bytes: Buffer): Buffer {
  let uncompressedBytes = 0;
  let cellCount = 0;
  // fflate never inflates an entry beyond its declared size.
  const entries = unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      uncompressedBytes += Math.max(size, originalSize);
      if (uncompressedBytes > MAX_UNCOMPRESSED_BYTES) {
        throw new CatalogInputError(
          `exceeds the limit of ${formatMebibytes(MAX_UNCOMPRESSED_BYTES)} when uncompressed`,
        );
      }
      return true;
    },
  });
  for (const [name, content] of Object.entries(entries)) {
    const xml = new TextDecoder().decode(content);
    const { valueRowCount, allocatedCellCount } = measureSheet(xml);
    assertRowCount(valueRowCount - HEADER_SEARCH_ROW_COUNT);
    cellCount += allocatedCellCount;
    assertCellCount(cellCount);
    // read-excel-file reads an error cell such as #REF! as empty, which would select the default.
    entries[name] = Buffer.from(xml.replace(ERROR_TYPE_PATTERN, '$1"str"'));
  }
  return Buffer.from(zipSync(entries, { level: 0 }).buffer);
}

async function readSheets(bytes: Buffer): Promise<{ sheet: string; data: Cell[][] }[]> {
  try {
    return await readXlsxFile(rebuildArchive(bytes));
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
    ...findHeaderRow(sheet.data, columnNames),
  }));
  const maxMatchCount = Math.max(1, ...sheets.map(({ matchCount }) => matchCount));
  const candidates = sheets.filter(({ matchCount }) => matchCount === maxMatchCount);
  if (candidates.length > 1) {
    const sheetNames = candidates.map(({ sheet }) => formatValue(sheet)).join(', ');
    throw new CatalogInputError(`sheets ${sheetNames} all have the table's header; keep only one`);
  }
  return (candidates[0]?.data ?? [])
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter(({ cells }) => !cells.every(isCellEmpty));
}

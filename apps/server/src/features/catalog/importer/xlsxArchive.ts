import { MAX_CATALOG_FILE_BYTES } from '@escape-room/contract';
import { unzipSync, zipSync } from 'fflate';
import {
  assertCellCount,
  assertRowCount,
  HEADER_SEARCH_ROW_COUNT,
  parseColumnLetters,
} from './grid';
import { CatalogInputError } from './ImportLog';
import { listMergedRanges, type MergedRange } from './mergedCells';
import { formatMebibytes } from './readLimitedFile';

const MAX_UNCOMPRESSED_BYTES = 3 * MAX_CATALOG_FILE_BYTES;
const ROW_OR_CELL_TAG_PATTERN = /<(?:\w+:)?(?:row|c)\s[^<>]*>/g;
const ADDRESS_PATTERN = /\sr\s*=\s*["']([A-Z]*)([^"']*)/;
const ERROR_TYPE_PATTERN = /(<(?:\w+:)?c\s[^<>]*\bt=)"e"/g;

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
export function rebuildArchive(bytes: Buffer): {
  archive: Buffer;
  mergedRangesBySheet: MergedRange[][];
} {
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
    const retypedXml = xml.replace(ERROR_TYPE_PATTERN, '$1"str"');
    if (retypedXml !== xml) entries[name] = Buffer.from(retypedXml);
  }
  return {
    archive: Buffer.from(zipSync(entries, { level: 0 }).buffer),
    mergedRangesBySheet: listMergedRanges(entries),
  };
}

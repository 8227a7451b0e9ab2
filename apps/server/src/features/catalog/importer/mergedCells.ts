import path from 'node:path';
import type { Unzipped } from 'fflate';
import type { Cell } from './cell';
import { assertCellCount, parseColumnLetters } from './grid';

const SHEET_ID_PATTERN = /<(?:\w+:)?sheet\s[^<>]*:id="([^"]*)"/g;
const RELATIONSHIP_TAG_PATTERN = /<Relationship\s[^<>]*>/g;
const MERGED_RANGE_PATTERN = /mergeCell ref="([A-Z]+)(\d+):[A-Z]+(\d+)"/g;

/** The first column of a merged range. */
export interface MergedRange {
  columnIndex: number;
  firstRowIndex: number;
  lastRowIndex: number;
}

/** Returns the text of the entry, from the first occurrence of startText. */
function readEntry(entries: Unzipped, name: string, startText = '<'): string {
  const { buffer, byteOffset, length } = entries[name] ?? new Uint8Array();
  const bytes = Buffer.from(buffer, byteOffset, length);
  const startIndex = bytes.indexOf(startText);
  return startIndex < 0 ? '' : bytes.toString('utf8', startIndex);
}

/** Returns the ranges of each sheet, in the order of the workbook. */
export function listMergedRanges(entries: Unzipped): MergedRange[][] {
  const relationshipTags = readEntry(entries, 'xl/_rels/workbook.xml.rels').match(
    RELATIONSHIP_TAG_PATTERN,
  );
  const targetsById = new Map(
    relationshipTags?.map((tag) => [
      /\sId="([^"]*)/.exec(tag)?.[1],
      /\sTarget="([^"]*)/.exec(tag)?.[1],
    ]),
  );
  return [...readEntry(entries, 'xl/workbook.xml').matchAll(SHEET_ID_PATTERN)].map(([, id]) => {
    const entryName = path.posix.resolve('/xl', targetsById.get(id) ?? '').slice(1);
    return [...readEntry(entries, entryName, 'mergeCell ').matchAll(MERGED_RANGE_PATTERN)].map(
      ([, columnLetters = '', firstRowNumber, lastRowNumber]) => ({
        columnIndex: parseColumnLetters(columnLetters) - 1,
        firstRowIndex: Number(firstRowNumber) - 1,
        lastRowIndex: Number(lastRowNumber) - 1,
      }),
    );
  });
}

/** Copies the value of each range, which only its first cell stores, to its other used rows. */
export function fillMergedCells(rows: Cell[][], ranges: MergedRange[]): void {
  const usedRows = new Set(rows.filter((cells) => cells.some((cell) => cell !== null)));
  let cellCount = 0;
  for (const { columnIndex, firstRowIndex, lastRowIndex } of ranges) {
    const [firstCells, ...otherRows] = rows.slice(firstRowIndex, lastRowIndex + 1);
    cellCount += otherRows.length;
    assertCellCount(cellCount);
    const value = firstCells?.[columnIndex];
    if (value === undefined) continue;
    for (const cells of otherRows) if (usedRows.has(cells)) cells[columnIndex] = value;
  }
}

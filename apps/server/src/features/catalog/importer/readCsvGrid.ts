import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { isCellEmpty } from './cell';
import {
  assertCellCount,
  assertRowCount,
  findHeaderRow,
  HEADER_SEARCH_ROW_COUNT,
  type GridRow,
} from './grid';
import { CatalogInputError } from './ImportLog';

const ENCODINGS = ['UTF-8', 'windows-1252', 'UTF-16LE', 'UTF-16BE'];
const DELIMITERS = [',', ';', '\t'];
/** Fast mode would split the whole text into lines before it returns the first row. */
const PARSER_OPTIONS = { fastMode: false, newline: '\n' } as const;

function decodeText(bytes: Buffer): string {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: bytes.length,
  });
  if (!encoding) throw new CatalogInputError(`must be text in one of ${ENCODINGS.join(', ')}`);
  return iconv.decode(bytes, encoding);
}

/** The header decides: titles, decimal commas and lists of times mislead a count over all rows. */
function selectDelimiter(text: string, columnNames: string[]): string {
  return DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, {
      ...PARSER_OPTIONS,
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    return { delimiter, ...findHeaderRow(data, columnNames) };
  }).reduce((best, candidate) => (candidate.matchCount > best.matchCount ? candidate : best))
    .delimiter;
}

/** Papa Parse recognizes a quote only as the first character of a field. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  return text.replace(new RegExp(`(^|${delimiter}) *("[^"]*(?:""[^"]*){0,1000}")`, 'gm'), '$1$2');
}

function countSeparators(text: string): number {
  const separators = new Set([...DELIMITERS, '\n', '\r']);
  let separatorCount = 0;
  for (const character of text) if (separators.has(character)) separatorCount++;
  return separatorCount;
}

/** Returns the rows that are not empty. */
export function readCsvGrid(bytes: Buffer, columnNames: string[]): GridRow[] {
  const decodedText = decodeText(bytes);
  assertCellCount(countSeparators(decodedText));
  const text = decodedText.replace(/\r\n?/g, '\n');
  const delimiter = selectDelimiter(text, columnNames);
  const rows: GridRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(removeSpacesBeforeQuotes(text, delimiter), {
    ...PARSER_OPTIONS,
    delimiter,
    step({ data: cells, errors }) {
      rowNumber++;
      if (errors.length > 0) {
        throw new CatalogInputError(`row ${rowNumber} has an unclosed or misplaced quote (")`);
      }
      if (!cells.every(isCellEmpty)) rows.push({ rowNumber, cells });
      assertRowCount(rows.length - HEADER_SEARCH_ROW_COUNT);
    },
  });
  return rows;
}

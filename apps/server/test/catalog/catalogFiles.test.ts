import { MAX_CATALOG_FILE_BYTES, MAX_CATALOG_ROW_COUNT } from '@escape-room/contract';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  createWorkbook,
  getSampleDirectory,
  importDirectory,
  importFiles,
  NO_CHANGES,
  readCleanFile,
} from '../support/catalogFiles';
import { startTestServer } from '../support/testServer';

const SEED = 20270107;
const TABLE_NAMES = ['venues', 'rooms', 'schedules'];
const SCHEDULES_HEADER = 'room_key,day,start_times\n';
const cleanRows = {};
for (const name of TABLE_NAMES)
  cleanRows[name] = Papa.parse((await readCleanFile(name)).trim()).data;
let server;

beforeAll(async () => {
  server = await startTestServer();
  await importDirectory(server, getSampleDirectory('clean'));
});
afterAll(() => server.close());

const formatCsv = (rows, options = {}) => Papa.unparse(rows, options);
const mapCells = (rows, convertCell) => rows.map((cells) => cells.map(convertCell));

function convertToTypedCell(text) {
  if (/^-?[\d.]+$/.test(text)) return Number(text);
  if (/^(true|false)$/.test(text)) return text === 'true';
  if (/^\d\d:\d\d$/.test(text)) return new Date(`1899-12-30T${text}Z`);
  return /^[\d-]{10}$/.test(text) ? new Date(text) : text;
}

describe('the clean catalog, saved again', () => {
  it.each([
    [
      'semicolons and Windows-1252',
      'csv',
      (rows) => iconv.encode(formatCsv(rows, { delimiter: ';' }), 'windows-1252'),
    ],
    [
      'tabs and UTF-16LE',
      'csv',
      (rows) => iconv.encode(formatCsv(rows, { delimiter: '\t' }), 'utf-16le', { addBOM: true }),
    ],
    ['UTF-16BE', 'csv', (rows) => iconv.encode(formatCsv(rows), 'utf-16be', { addBOM: true })],
    [
      'decomposed accents and CR line ends',
      'CSV',
      (rows) => formatCsv(rows, { newline: '\r' }).normalize('NFD'),
    ],
    ['mixed line ends', 'csv', (rows) => formatCsv(rows).replace('\r\n', '\n')],
    ['quotes after spaces', 'csv', (rows) => formatCsv(rows, { delimiter: ', ', quotes: true })],
    [
      'a sep line and a title',
      'csv',
      (rows) => `sep=;\nSalas, sedes, horarios\n\n${formatCsv(rows, { delimiter: ';' })}\n;;\n`,
    ],
    [
      'reversed and extra columns',
      'csv',
      (rows) => formatCsv(rows.map((cells) => ['', ...cells, 'Notas'].reverse())),
    ],
    [
      'rows of units and totals',
      'csv',
      ([header, ...rows]) =>
        formatCsv([header, ['-', 'min', '$'], ...rows, ['Total', '', '54.500']]),
    ],
    ['text cells', 'xlsx', (rows) => createWorkbook(rows)],
    [
      'typed cells after a cover sheet',
      'xlsx',
      (rows) =>
        createWorkbook([['Instrucciones']], [['2027'], [], ...mapCells(rows, convertToTypedCell)]),
    ],
  ])('with %s (.%s) is the same catalog', async (_description, extension, saveRows) => {
    const files = Object.fromEntries(
      TABLE_NAMES.map((name) => [`${name}.${extension}`, saveRows(cleanRows[name])]),
    );
    expect(await importFiles(server, files)).toMatchObject({ errors: [], summary: NO_CHANGES });
  });
});

describe('a file', () => {
  it('gets a warning for each ignored column', async () => {
    const files = { 'schedules.csv': 'room_key,day,start_times,Notas,,\nsotano,fri,18:00,,19:30,' };
    expect((await importFiles(server, files, { isDryRun: true })).warnings).toEqual([
      'schedules.csv, row 1: column "Notas" is ignored',
      'schedules.csv, row 1: column 5, which has no name, is ignored',
    ]);
  });

  it.each([
    ['after 300 kB', `${SCHEDULES_HEADER}${',,\n'.repeat(100_000)}orbita,sábado,15:00\n`],
    ['in its last byte', 'room_key,start_times,day\norbita,15:00,sá'],
  ])('in Windows-1252 can have its first accent %s', async (_position, text) => {
    const files = { 'schedules.csv': iconv.encode(text, 'windows-1252') };
    expect(await importFiles(server, files, { isDryRun: true })).toMatchObject({
      errors: [],
      summary: expect.stringContaining('sat "15:00 17:00" -> "15:00"'),
    });
  });

  it('gives the value of a merged cell to each of its rows', async () => {
    const rows = [cleanRows.schedules[0], ['orbita', 'wed', '20:00'], [], ['orbita', 'sat', '']];
    const workbook = createWorkbook(
      [['Instrucciones']],
      Object.assign(rows, { mergedRange: 'C2:C4' }),
    );
    const { summary } = await importFiles(
      server,
      { 'schedules.xlsx': workbook },
      { isDryRun: true },
    );
    expect(summary).toContain('sat "15:00 17:00" -> "20:00"');
  });

  it.each([
    [
      /row 2, column start_times, value "18:00": continues in the next column/,
      'xlsx',
      () =>
        createWorkbook([
          cleanRows.schedules[0],
          ['sotano', 'fri', '18:00', '19:30'].map(convertToTypedCell),
          ['sotano', 'sat', '18:00', 'a confirmar'],
        ]),
    ],
    [/is empty/, 'csv', () => ''],
    [/has no header row/, 'csv', () => 'sotano,fri,18:00'],
    [/column start_times: is required/, 'csv', () => 'room_key,day\nsotano,fri'],
    [/column day: appears 2 times/, 'csv', () => 'room_key,day,Day,start_times'],
    [
      /row 2, value "19:30": is after the last column/,
      'csv',
      () => `${SCHEDULES_HEADER}sotano,fri,18:00,19:30`,
    ],
    [
      /row 2 has an unclosed/,
      'csv',
      () => `${SCHEDULES_HEADER}sotano,fri,"18:00\nsotano,sat,19:00`,
    ],
    [/limit of 20 MiB/, 'csv', () => Buffer.alloc(MAX_CATALOG_FILE_BYTES + 1)],
    [
      /limit of 200,000 rows/,
      'csv',
      () => SCHEDULES_HEADER + 'a,fri,\n'.repeat(MAX_CATALOG_ROW_COUNT + 1),
    ],
    [/limit of 5,000,000 cells/, 'csv', () => ','.repeat(5_000_001)],
    [
      /limit of 200,000 rows/,
      'xlsx',
      () => createWorkbook(Array(MAX_CATALOG_ROW_COUNT + 200).fill([1])),
    ],
    [/undamaged .xlsx workbook/, 'xlsx', () => SCHEDULES_HEADER],
    [
      /limit of 60 MiB when uncompressed/,
      'xlsx',
      () => createWorkbook(' '.repeat(3 * MAX_CATALOG_FILE_BYTES)),
    ],
    [
      /limit of 5,000,000 cells/,
      'xlsx',
      () => createWorkbook('<row r="9000"><c r="XFD9000"><v>1</v></c></row>'),
    ],
    [/limit of 5,000,000 cells/, 'xlsx', () => createWorkbook('<row r="9999999999"/>')],
    [
      /"Hoja1", "Hoja2" all have/,
      'xlsx',
      () => createWorkbook(cleanRows.schedules, cleanRows.schedules),
    ],
    [
      /value "#REF!": is a spreadsheet error/,
      'xlsx',
      () => createWorkbook([cleanRows.schedules[0], ['sotano', 'fri', '#REF!']]),
    ],
  ])('is refused with %s (.%s)', async (expectedError, extension, createContent) => {
    expect(
      await importFiles(server, { [`schedules.${extension}`]: createContent() }),
    ).toMatchObject({
      summary: undefined,
      errors: [expect.stringMatching(expectedError)],
    });
  });

  it('is refused if it exists in both formats', async () => {
    const files = {
      'rooms.csv': formatCsv(cleanRows.rooms),
      'rooms.xlsx': createWorkbook(cleanRows.rooms),
    };
    expect((await importFiles(server, files)).errors).toEqual([
      'rooms.csv: rooms.xlsx also exists; keep only one',
    ]);
  });
});

describe('malformed input', () => {
  const tableNameArbitrary = fc.constantFrom(...TABLE_NAMES);

  /** importFiles rejects if the parser crashes or PostgreSQL refuses a value that was accepted. */
  async function expectImportOrErrors(fileName, content) {
    const { summary, errors } = await importFiles(server, { [fileName]: content });
    expect(summary === undefined).toBe(errors.length > 0);
    for (const error of errors) expect(error).toMatch(new RegExp(`^${fileName}[,:]\\P{Cc}+$`, 'u'));
  }

  it('in a cell is imported or reported', async () => {
    const valueArbitrary = fc.oneof(
      fc.constantFrom(
        '',
        '\0',
        '\uD800',
        '1e999',
        '1e-320',
        '9'.repeat(40),
        '2147483648',
        '-0',
        '2027-02-30',
        '2999-12-31',
        '0000-01-01',
        '25:61',
        '__proto__',
        "'; --",
        'x'.repeat(40_000),
      ),
      fc.string({ unit: 'binary' }),
      fc.string({ unit: fc.constantFrom(...'0123456789.,:/-$ e') }),
      fc.double().map(String),
    );
    await fc.assert(
      fc.asyncProperty(
        tableNameArbitrary,
        fc.nat(),
        fc.nat(),
        valueArbitrary,
        (name, rowIndex, columnIndex, value) => {
          const rows = structuredClone(cleanRows[name]);
          rows[rowIndex % rows.length][columnIndex % rows[0].length] = value;
          return expectImportOrErrors(
            `${name}.csv`,
            Buffer.from(`\uFEFF${formatCsv(rows)}`, 'utf16le'),
          );
        },
      ),
      { seed: SEED, numRuns: 150 },
    );
  });

  it.each([
    ['csv', (rows) => Buffer.from(formatCsv(rows))],
    ['xlsx', createWorkbook],
  ])('in the bytes of a .%s file is imported or reported', async (extension, saveRows) => {
    await fc.assert(
      fc.asyncProperty(
        tableNameArbitrary,
        fc.nat(),
        fc.uint8Array({ minLength: 1 }),
        (name, offset, patch) => {
          const bytes = saveRows(cleanRows[name]);
          Buffer.from(patch).copy(bytes, offset % bytes.length);
          return expectImportOrErrors(`${name}.${extension}`, bytes);
        },
      ),
      { seed: SEED, numRuns: 40 },
    );
  });
});

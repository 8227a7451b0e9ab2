import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { zipSync } from 'fflate';
import { onTestFinished } from 'vitest';
import { formatChanges } from '../../src/features/catalog/importer/diffCatalog';
import { importCatalog } from '../../src/features/catalog/importer/importCatalog';
import { resolvePackagePath } from '../../src/packagePath';
import { CommandError } from '../../src/runCommand';

export const NO_CHANGES =
  'venues: 0 created, 0 updated\nrooms: 0 created, 0 updated\nschedules: 0 created, 0 updated';
const EXCEL_EPOCH_MS = Date.UTC(1899, 11, 30);
const RELATIONSHIP_URL = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

export const getSampleDirectory = (name) =>
  resolvePackagePath(`test/fixtures/catalog-samples/${name}`);

export const readCleanFile = (tableName) =>
  readFile(path.join(getSampleDirectory('clean'), `${tableName}.csv`), 'utf8');

/** Writes files, indexed by relative path, to a directory that is deleted after the test. */
export async function createCatalogDirectory(files) {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'escape-room-catalog-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.join(directory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
  return directory;
}

/** Imports in this process, on the server's clock. `summary` is undefined if the import failed. */
export async function importDirectory(server, directory, options = {}) {
  const lines = [];
  const writeLine = (line) => lines.push(line);
  const summary = await server.database
    .transaction()
    .execute((transaction) =>
      importCatalog(transaction, server, { directory, writeLine, ...options }),
    )
    .then(formatChanges, (error) => {
      if (!(error instanceof CommandError)) throw error;
    });
  const listMessages = (prefix) =>
    lines.filter((line) => line.startsWith(prefix)).map((line) => line.slice(prefix.length));
  return { summary, errors: listMessages('Error: '), warnings: listMessages('Warning: ') };
}

export async function importFiles(server, files, options = {}) {
  return importDirectory(server, await createCatalogDirectory(files), options);
}

function createCellXml(value, address) {
  if (value === '') return `<c r="${address}"/>`;
  if (value instanceof Date) {
    return `<c r="${address}" s="1"><v>${(value.getTime() - EXCEL_EPOCH_MS) / 86_400_000}</v></c>`;
  }
  if (typeof value === 'string') {
    const text = value.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
    return `<c r="${address}" t="${text.startsWith('#') ? 'e' : 'str'}"><v>${text}</v></c>`;
  }
  return `<c r="${address}" t="${typeof value === 'boolean' ? 'b' : 'n'}"><v>${Number(value)}</v></c>`;
}

function createRowsXml(rows) {
  const createRowXml = (cells, rowIndex) =>
    `<row r="${rowIndex + 1}">${cells.map((value, index) => createCellXml(value, `${String.fromCharCode(65 + index)}${rowIndex + 1}`)).join('')}</row>`;
  return rows.map(createRowXml).join('');
}

/** Each sheet is an array of rows of typed cells, with an optional `mergedRange`, or their XML. */
export function createWorkbook(...sheets) {
  const joinPerSheet = (createXml) => sheets.map((_, index) => createXml(index + 1)).join('');
  const entries = [
    [
      'xl/workbook.xml',
      `<workbook xmlns:r="${RELATIONSHIP_URL}"><sheets>${joinPerSheet((id) => `<sheet name="Hoja${id}" sheetId="${id}" r:id="rId${id}"/>`)}</sheets></workbook>`,
    ],
    [
      'xl/_rels/workbook.xml.rels',
      `<Relationships><Relationship Id="rId0" Type="${RELATIONSHIP_URL}/styles" Target="styles.xml"/>${joinPerSheet((id) => `<Relationship Id="rId${id}" Type="${RELATIONSHIP_URL}/worksheet" Target="worksheets/sheet${id}.xml"/>`)}</Relationships>`,
    ],
    [
      'xl/styles.xml',
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>',
    ],
    ...sheets.map((rows, index) => [
      `xl/worksheets/sheet${index + 1}.xml`,
      `<worksheet><sheetData>${typeof rows === 'string' ? rows : createRowsXml(rows)}</sheetData>${rows.mergedRange ? `<mergeCells><mergeCell ref="${rows.mergedRange}"/></mergeCells>` : ''}</worksheet>`,
    ]),
  ];
  return Buffer.from(
    zipSync(Object.fromEntries(entries.map(([name, xml]) => [name, Buffer.from(xml)])), {
      level: 1,
    }),
  );
}

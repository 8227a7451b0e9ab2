import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { sql } from 'kysely';
import type { Transaction } from '../../../database/connection';
import type { Dependencies } from '../../../dependencies';
import { CommandError } from '../../../runCommand';
import { diffCatalog, type CatalogChanges } from './diffCatalog';
import { ImportLog } from './ImportLog';
import { loadCatalog } from './loadCatalog';
import { mergeCatalog } from './mergeCatalog';
import type { DateOrder } from './parseDay';
import { readCatalogFiles } from './readCatalogFiles';
import { stagePhotos, storeStagedPhotos } from './stagePhotos';
import { validateCatalog } from './validateCatalog';
import { validateRoomVenues } from './validateRoomVenues';
import { validateSchedules } from './validateSchedules';
import { validateTimeZones } from './validateTimeZones';
import { writeCatalog } from './writeCatalog';

interface ImportOptions {
  directory: string;
  dateOrder?: DateOrder;
  isDryRun?: boolean;
  /** Receives errors, warnings and progress. */
  writeLine: (line: string) => void;
}

/** Waits, without a timeout, until no other transaction is importing. Precedes every row lock. */
export async function lockCatalog(transaction: Transaction): Promise<void> {
  await sql`SET LOCAL lock_timeout = 0`.execute(transaction);
  await sql`SELECT pg_advisory_xact_lock(hashtext('catalog_import'))`.execute(transaction);
  await sql`SET LOCAL lock_timeout TO DEFAULT`.execute(transaction);
}

/** Reports every error and then throws a CommandError, before it writes a row or a file. */
export async function importCatalog(
  transaction: Transaction,
  { clock, fileStorage }: Dependencies<'clock' | 'fileStorage'>,
  { directory, dateOrder, isDryRun, writeLine }: ImportOptions,
): Promise<CatalogChanges> {
  const log = new ImportLog(writeLine);
  const files = await readCatalogFiles(directory, dateOrder, log);
  const stagingDirectory = await mkdtemp(path.join(os.tmpdir(), 'catalog-photos-'));
  try {
    const photoHashesByPath = await stagePhotos(
      fileStorage,
      { catalogDirectory: directory, stagingDirectory },
      files.rooms.rows,
      log,
    );

    await lockCatalog(transaction);
    const currentTime = clock.getCurrentTime();
    const storedCatalog = await loadCatalog(transaction);
    const catalog = mergeCatalog(storedCatalog, files, photoHashesByPath);
    await validateTimeZones(transaction, files, storedCatalog, log);
    await validateRoomVenues(transaction, files, storedCatalog, log);
    validateCatalog(files, catalog, log);
    validateSchedules(files, catalog, currentTime, log);
    if (log.errorCount > 0) {
      throw new CommandError(
        `Import failed with ${log.errorCount} ${log.errorCount === 1 ? 'error' : 'errors'}. Nothing was written.`,
      );
    }

    const changes = diffCatalog(storedCatalog, catalog);
    if (!isDryRun) {
      await storeStagedPhotos(fileStorage, stagingDirectory);
      await writeCatalog(transaction, changes, currentTime, log);
    }
    return changes;
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
}

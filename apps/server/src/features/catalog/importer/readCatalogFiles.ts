import { stat } from 'node:fs/promises';
import { CommandError } from '../../../runCommand';
import {
  createScheduleColumns,
  ROOM_COLUMNS,
  VENUE_COLUMNS,
  type RoomValues,
  type ScheduleValues,
} from './columns';
import type { ImportLog } from './ImportLog';
import type { DateOrder } from './parseDay';
import { readTable, type Table } from './readTable';
import type { VenueRecord } from './records';

export interface CatalogFiles {
  venues: Table<VenueRecord>;
  rooms: Table<RoomValues>;
  schedules: Table<ScheduleValues>;
}

/** Parses every cell, and reports each invalid one to log. */
export async function readCatalogFiles(
  directory: string,
  dateOrder: DateOrder | undefined,
  log: ImportLog,
): Promise<CatalogFiles> {
  if (!(await stat(directory).catch(() => null))?.isDirectory()) {
    throw new CommandError(`directory must be an existing directory; received "${directory}"`);
  }
  const files = {
    venues: await readTable(directory, 'venues', VENUE_COLUMNS, log),
    rooms: await readTable(directory, 'rooms', ROOM_COLUMNS, log),
    schedules: await readTable(directory, 'schedules', createScheduleColumns(dateOrder), log),
  };
  if (Object.values(files).every(({ status }) => status === 'absent')) {
    throw new CommandError(
      `directory "${directory}" has no venues, rooms or schedules file (.csv or .xlsx)`,
    );
  }
  return files;
}

import { isDeepStrictEqual } from 'node:util';
import { normalizeKeyword } from './cell';
import type { ImportLog } from './ImportLog';
import type { TableRow } from './parseRows';
import type { CatalogFiles } from './readCatalogFiles';
import type { Catalog, RoomRecord } from './records';

/** A spreadsheet in English converts the price 12.500 to the number 12.5. */
const LOW_PRICE_WARNING_CENTS = 100 * 100;

function validateUniqueKeys<Values>(
  rows: TableRow<Values>[],
  keyFields: [keyof Values, ...(keyof Values)[]],
  log: ImportLog,
): void {
  const firstRowsByKey = new Map<string, TableRow<Values>>();
  for (const row of rows) {
    const keyValues = keyFields.map((field) => row.values[field]);
    if (keyValues.some((value) => value === undefined)) continue;
    const key = JSON.stringify(keyValues);
    const firstRow = firstRowsByKey.get(key);
    if (!firstRow) {
      firstRowsByKey.set(key, row);
    } else if (isDeepStrictEqual(firstRow.values, row.values)) {
      log.reportWarning(
        row.getLocation(keyFields[0]),
        `is a duplicate of row ${firstRow.rowNumber}`,
      );
    } else {
      log.reportError(
        row.getLocation(keyFields[0]),
        `is a duplicate of row ${firstRow.rowNumber} with different values; keep one row`,
      );
    }
  }
}

function validateRooms(files: CatalogFiles, catalog: Catalog, log: ImportLog): void {
  for (const { values, getLocation } of files.rooms.rows) {
    const { venueKey, minPlayers, maxPlayers, pricePerPlayerCents } = values;
    if (venueKey && !catalog.venues.has(venueKey) && files.venues.status !== 'unreadable') {
      log.reportError(
        getLocation('venueKey'),
        'is unknown: no imported or stored venue has this key',
      );
    }
    if (minPlayers && maxPlayers && minPlayers > maxPlayers) {
      log.reportError(getLocation('minPlayers'), `must not be above max_players (${maxPlayers})`);
    }
    if (pricePerPlayerCents && pricePerPlayerCents < LOW_PRICE_WARNING_CENTS) {
      log.reportWarning(
        getLocation('pricePerPlayerCents'),
        `is only ${pricePerPlayerCents / 100} pesos`,
      );
    }
  }
}

function reportDuplicateRoomNames(files: CatalogFiles, catalog: Catalog, log: ImportLog): void {
  const getNameKey = ({ venueKey, name = '' }: Partial<RoomRecord>): string =>
    `${venueKey}/${normalizeKeyword(name)}`;
  const importedRoomKeys = new Set(files.rooms.rows.map(({ values }) => values.roomKey));
  const roomKeysByName = new Map(
    [...catalog.rooms.values()]
      .filter(({ roomKey }) => !importedRoomKeys.has(roomKey))
      .map((room) => [getNameKey(room), room.roomKey]),
  );
  for (const { values, getLocation } of files.rooms.rows) {
    if (!values.roomKey || !values.venueKey || !values.name) continue;
    const firstRoomKey = roomKeysByName.get(getNameKey(values)) ?? values.roomKey;
    roomKeysByName.set(getNameKey(values), firstRoomKey);
    if (firstRoomKey !== values.roomKey) {
      log.reportWarning(
        getLocation('name'),
        `duplicate room name in venue ${values.venueKey}: room ${firstRoomKey} has it too`,
      );
    }
  }
}

/** Checks the rules that span cells. catalog is the stored catalog with files applied. */
export function validateCatalog(files: CatalogFiles, catalog: Catalog, log: ImportLog): void {
  validateUniqueKeys(files.venues.rows, ['venueKey'], log);
  validateUniqueKeys(files.rooms.rows, ['roomKey'], log);
  validateRooms(files, catalog, log);
  reportDuplicateRoomNames(files, catalog, log);
  validateUniqueKeys(files.schedules.rows, ['day', 'roomKey'], log);
}

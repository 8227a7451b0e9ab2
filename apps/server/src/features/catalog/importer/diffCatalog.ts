import { isDeepStrictEqual } from 'node:util';
import { formatMoney } from '@escape-room/i18n';
import { formatValue } from './ImportLog';
import { formatDay } from './parseDay';
import type { Catalog, RoomRecord, Schedule, VenueRecord } from './records';

interface Change<Value> {
  key: string;
  oldValue: Value | undefined;
  newValue: Value;
}

export interface CatalogChanges {
  venues: Change<VenueRecord>[];
  rooms: Change<RoomRecord>[];
  schedules: Change<Schedule>[];
}

function listChanges<Value>(
  oldValues: Map<string, Value>,
  newValues: Map<string, Value>,
): Change<Value>[] {
  return [...newValues]
    .map(([key, newValue]) => ({ key, oldValue: oldValues.get(key), newValue }))
    .filter(({ oldValue, newValue }) => !isDeepStrictEqual(oldValue, newValue));
}

export function diffCatalog(oldCatalog: Catalog, newCatalog: Catalog): CatalogChanges {
  return {
    venues: listChanges(oldCatalog.venues, newCatalog.venues),
    rooms: listChanges(oldCatalog.rooms, newCatalog.rooms),
    schedules: listChanges(oldCatalog.schedules, newCatalog.schedules),
  };
}

function formatFields(record: object): Map<string, string> {
  return new Map(
    Object.entries(record).map(([field, value]) => [
      field.replace(/[A-Z]/g, '_$&').toLowerCase(),
      String(value ?? ''),
    ]),
  );
}

function formatRoomFields({
  pricePerPlayerCents,
  photoHashes,
  ...room
}: RoomRecord): Map<string, string> {
  return formatFields({
    ...room,
    pricePerPlayer: formatMoney(pricePerPlayerCents, 'es'),
    photos: photoHashes.map((photoHash) => photoHash.slice(0, 8)).join(' '),
  });
}

function formatScheduleFields(schedule: Schedule): Map<string, string> {
  return new Map(
    [...schedule].map(([day, startTimes]) => [formatDay(day), startTimes.join(' ') || 'closed']),
  );
}

function formatTableChanges<Value>(
  tableName: string,
  changes: Change<Value>[],
  formatRecord: (value: Value) => Map<string, string>,
): string[] {
  const createdCount = changes.filter(({ oldValue }) => !oldValue).length;
  return [
    `${tableName}: ${createdCount} created, ${changes.length - createdCount} updated`,
    ...changes.flatMap(({ key, oldValue, newValue }) => {
      if (!oldValue) return [`  + ${key}`];
      const [oldFields, newFields] = [formatRecord(oldValue), formatRecord(newValue)];
      return [...new Set([...oldFields.keys(), ...newFields.keys()])]
        .filter((name) => oldFields.get(name) !== newFields.get(name))
        .map(
          (name) =>
            `  ~ ${key}: ${name} ${formatValue(oldFields.get(name))} -> ${formatValue(newFields.get(name))}`,
        );
    }),
  ];
}

export function formatChanges({ venues, rooms, schedules }: CatalogChanges): string {
  return [
    ...formatTableChanges('venues', venues, formatFields),
    ...formatTableChanges('rooms', rooms, formatRoomFields),
    ...formatTableChanges('schedules', schedules, formatScheduleFields),
  ].join('\n');
}

import { BOOKING_HORIZON_DAYS, idSchema, type RoomSearchQuery } from '@escape-room/contract';
import * as z from 'zod';
import { defineBatchedQuery, type BatchedQuery } from '../../database/batchedQuery';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { createPage, decodeCursor } from '../../http/pagination';
import { buildIsoInstantSql } from './instantSql';
import { buildNameMatchSql, findSelectiveMatchIds } from './nameSearch';
import { buildRoomSummarySql } from './roomSummarySql';
import { roundDegrees } from './roundDegrees';
import { buildLocalDateSql, buildSlotOnDateSql, buildSlotOpenSql } from './slotAvailability';

const NEXT_SLOT_COUNT = 3;
const MAX_SEARCH_BATCH_SIZE = 4;
const EARTH_DIAMETER_KM = 12_742;

const cursorSchema = z.tuple([z.number(), idSchema]);

/** Adds a statement parameter and returns the SQL expression that reads it. */
type BindParameter = (value: unknown, sqlType: string) => string;

interface SearchCriteria extends Omit<RoomSearchQuery, 'excludePlayed'> {
  /** If set, every room that matches searchText. */
  matchIds: string[] | undefined;
  /** The user whose played rooms are omitted. */
  playerId: string | undefined;
}

interface SortOrder {
  /** Yields `rooms` in result order, so that LIMIT ends the scan. */
  roomsSql: string;
  /** A query for the row of roomsSql whose id is `room_id`. */
  singleRoomSql: string;
  sortValueSql: string;
  direction: 'ASC' | 'DESC';
  distanceSql: string;
}

interface SearchRow {
  id: string;
  sortValue: number;
  cardJson: string;
}

const RATING_ORDER: SortOrder = {
  roomsSql: 'rooms',
  singleRoomSql: 'SELECT * FROM rooms WHERE id = room_id',
  sortValueSql: 'rooms.rating_avg',
  direction: 'DESC',
  distanceSql: 'NULL',
};

function createDistanceOrder(
  originSql: string,
  minChordLengthSql: string,
  cityKeySql: string | undefined,
): SortOrder {
  // A null LIMIT removes no row. It makes the planner prefer a plan that returns rows lazily.
  // On a city's venues it would lower the estimate to one row, and all their rooms would be sorted.
  const limitSql = 'LIMIT (SELECT NULL::integer)';
  return {
    roomsSql: `(
      SELECT rooms.*, chord_length
      FROM (
        SELECT id, unit_vector <-> ${originSql} AS chord_length FROM venues
        ${cityKeySql ? `WHERE city_key = ${cityKeySql}` : ''}
        ORDER BY chord_length ${cityKeySql ? '' : limitSql}
      ) AS venues, LATERAL (SELECT * FROM rooms WHERE venue_id = venues.id OFFSET 0) AS rooms
      WHERE chord_length >= ${minChordLengthSql}
      ORDER BY chord_length, rooms.id ${limitSql}
    ) AS rooms`,
    singleRoomSql: `SELECT rooms.*, chord_length
      FROM rooms, LATERAL (
        SELECT unit_vector <-> ${originSql} AS chord_length FROM venues WHERE id = venue_id OFFSET 0
      ) AS venues
      WHERE rooms.id = room_id AND chord_length >= ${minChordLengthSql}`,
    sortValueSql: 'rooms.chord_length',
    direction: 'ASC',
    distanceSql: `round(${EARTH_DIAMETER_KM} * asin(least(1, rooms.chord_length / 2)) * 100) / 100`,
  };
}

/** Replaces roomsSql with a sort of the given rooms, which reads no other room. */
function buildSortedRoomsSql(
  { singleRoomSql, sortValueSql, direction }: SortOrder,
  roomIdsSql: string,
): string {
  return `(
    SELECT rooms.* FROM unnest(${roomIdsSql}) AS room_id,
      LATERAL (${singleRoomSql} OFFSET 0) AS rooms
    ORDER BY ${sortValueSql} ${direction}, rooms.id ${direction} OFFSET 0
  ) AS rooms`;
}

/** Evaluated once, so that a date on which every room is closed does not probe every room. */
function buildDateHasSlotsSql(dateSql: string, currentTimeSql: string): string {
  return `EXISTS (
    WITH RECURSIVE time_zones (time_zone) AS (
      SELECT min(time_zone) FROM venues
      UNION ALL
      SELECT (SELECT min(time_zone) FROM venues WHERE time_zone > time_zones.time_zone)
      FROM time_zones WHERE time_zone IS NOT NULL
    )
    SELECT FROM time_zones AS venues
    WHERE ${dateSql} - ${buildLocalDateSql(currentTimeSql)} BETWEEN 0 AND ${BOOKING_HORIZON_DAYS}
      AND (
        SELECT max(starts_at) FROM slots
        WHERE is_scheduled AND NOT is_closed AND ${buildSlotOnDateSql(dateSql)}
      ) >= ${currentTimeSql})`;
}

/** The text depends on which filters are set and never on their values. */
function buildSearchSql(
  criteria: SearchCriteria,
  publicUrl: string,
  currentTime: Date,
  bindParameter: BindParameter,
): string {
  const { city, type, players, date, lat, lng, cursor, limit } = criteria;
  const { searchText, matchIds, playerId } = criteria;
  const currentTimeSql = bindParameter(currentTime, 'timestamptz');
  const cityKeySql = city && `(SELECT normalize_search_text(${bindParameter(city, 'text')}))`;
  const bindDegrees = (degrees: number): string => bindParameter(roundDegrees(degrees), 'float8');
  const sortKey = decodeCursor(cursor, cursorSchema);
  const sortOrder =
    lat === undefined || lng === undefined
      ? RATING_ORDER
      : createDistanceOrder(
          `(SELECT calculate_unit_vector(${bindDegrees(lat)}, ${bindDegrees(lng)}))`,
          bindParameter(sortKey?.[0] ?? 0, 'float8'),
          cityKeySql,
        );
  const { sortValueSql, direction, distanceSql } = sortOrder;
  const roomsSql = matchIds
    ? buildSortedRoomsSql(
        sortOrder,
        `string_to_array(${bindParameter(matchIds.join(), 'text')}, ',')::uuid[]`,
      )
    : sortOrder.roomsSql;

  const roomConditions = ['rooms.active'];
  const slotConditions = ['slots.room_id = rooms.id', buildSlotOpenSql(currentTimeSql)];
  if (cityKeySql) roomConditions.push(`rooms.city_key = ${cityKeySql}`);
  if (type) roomConditions.push(`rooms.type = ${bindParameter(type, 'room_type')}`);
  if (players) {
    roomConditions.push(
      `${bindParameter(players, 'integer')} BETWEEN rooms.min_players AND rooms.max_players`,
    );
  }
  if (searchText && !matchIds) {
    roomConditions.push(buildNameMatchSql(bindParameter(searchText, 'text')));
  }
  if (playerId) {
    roomConditions.push(`NOT EXISTS (
      SELECT FROM played_rooms
      WHERE user_id = ${bindParameter(playerId, 'uuid')} AND room_id = rooms.id OFFSET 0)`);
  }
  if (lat !== undefined && !matchIds) {
    // Evaluated once, so that filters that match no room do not probe every venue.
    roomConditions.push(
      `(SELECT max(rating_avg) FROM rooms WHERE ${roomConditions.join(' AND ')}) IS NOT NULL`,
    );
  }
  if (date) {
    const dateSql = bindParameter(date, 'date');
    slotConditions.push(buildSlotOnDateSql(dateSql));
    roomConditions.push(
      'next_slots.list IS NOT NULL',
      buildDateHasSlotsSql(dateSql, currentTimeSql),
    );
  }
  if (sortKey) {
    roomConditions.push(
      `(${sortValueSql}, rooms.id) ${direction === 'ASC' ? '>' : '<'}
        (${bindParameter(sortKey[0], 'float8')}, ${bindParameter(sortKey[1], 'uuid')})`,
    );
  }

  return `
    SELECT rooms.id, ${sortValueSql} AS sort_value, row_to_json(card)::text AS card_json
    FROM ${roomsSql},
      LATERAL (SELECT * FROM venues WHERE id = rooms.venue_id OFFSET 0) AS venues,
      LATERAL (
        SELECT json_agg(slot) AS list FROM (
          SELECT slots.id, ${buildIsoInstantSql('slots.starts_at')} AS "startsAt" FROM slots
          WHERE ${slotConditions.join(' AND ')}
          ORDER BY slots.starts_at LIMIT ${NEXT_SLOT_COUNT}
        ) AS slot
      ) AS next_slots,
      LATERAL (
        SELECT ${buildRoomSummarySql(bindParameter(publicUrl, 'text'))},
          ${distanceSql} AS "distanceKm", coalesce(next_slots.list, '[]') AS "nextSlots"
      ) AS card
    WHERE ${roomConditions.join(' AND ')}
    ORDER BY ${sortValueSql} ${direction}, rooms.id ${direction}
    LIMIT ${bindParameter(limit + 1, 'integer')}`;
}

const searchQueriesByText = new Map<string, BatchedQuery<unknown[], SearchRow>>();

function getSearchQuery(
  text: string,
  parameterTypes: string[],
): BatchedQuery<unknown[], SearchRow> {
  let query = searchQueriesByText.get(text);
  if (!query) {
    const name = `search_rooms_${searchQueriesByText.size}`;
    query = defineBatchedQuery(name, parameterTypes, text, MAX_SEARCH_BATCH_SIZE);
    searchQueriesByText.set(text, query);
  }
  return query;
}

/** Returns a page of RoomSearchResult as JSON text. */
export async function searchRooms(
  { database, config, clock }: Dependencies<'database' | 'config' | 'clock'>,
  { excludePlayed, ...query }: RoomSearchQuery,
  callerId: string | undefined,
): Promise<string> {
  if (excludePlayed && !callerId) {
    throw new ApiError('unauthorized', 'excludePlayed=true requires the Bearer token of a session');
  }
  const criteria: SearchCriteria = {
    ...query,
    matchIds: query.searchText
      ? await findSelectiveMatchIds(database, query.searchText)
      : undefined,
    playerId: excludePlayed ? callerId : undefined,
  };
  const parameters: unknown[] = [];
  const parameterTypes: string[] = [];
  // A subquery hides the value from the planner. No custom plan then looks cheaper than the
  // generic one, so PostgreSQL stops planning each execution, which costs more than running it.
  const bindParameter: BindParameter = (value, sqlType) => {
    parameterTypes.push(sqlType);
    return `(SELECT $${parameters.push(value)}::${sqlType})`;
  };
  const text = buildSearchSql(criteria, config.publicUrl, clock.getCurrentTime(), bindParameter);
  const selectRows = getSearchQuery(text, parameterTypes);
  const { items, nextCursor } = createPage(
    await selectRows(database, ...parameters),
    query.limit,
    (row) => [row.sortValue, row.id],
    (row) => row.cardJson,
  );
  return `{"items":[${items.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}

import {
  dateSchema,
  idSchema,
  instantSchema,
  savedRoomEndpoints,
  type FavouriteRoom,
  type Page,
  type PageQuery,
  type PlayedRoom,
} from '@escape-room/contract';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import type { Database } from '../../database/connection';
import { definePreparedQuery } from '../../database/preparedQuery';
import type { Dependencies } from '../../dependencies';
import { createNotFoundError } from '../../http/ApiError';
import { createPage, decodeCursor } from '../../http/pagination';
import { registerEndpoint } from '../../http/registerEndpoint';
import { buildIsoInstantSql } from './instantSql';
import { markRoomPlayed } from './markRoomPlayed';
import { buildRoomSummarySql } from './roomSummarySql';

type SavedRoomTable = 'favouriteRooms' | 'playedRooms';
type ListParameters = [
  userId: string,
  publicUrl: string,
  rowLimit: number,
  cursorValue: string | undefined,
  cursorRoomId: string | undefined,
];

const favouriteCursorSchema = z.tuple([instantSchema, idSchema]);
const playedCursorSchema = z.tuple([dateSchema, idSchema]);

function buildListSql(tableName: string, sortColumn: string, sortFieldSql: string): string {
  // OFFSET 0 keeps each join an index probe, so LIMIT ends the ordered scan of the saved rooms.
  return `SELECT ${buildRoomSummarySql('$2')}, saved.room_id, ${sortFieldSql} AS ${sortColumn}
    FROM ${tableName} AS saved,
      LATERAL (SELECT * FROM rooms WHERE id = saved.room_id OFFSET 0) AS rooms,
      LATERAL (SELECT * FROM venues WHERE id = rooms.venue_id OFFSET 0) AS venues
    WHERE saved.user_id = $1
      AND ($5::uuid IS NULL OR (saved.${sortColumn}, saved.room_id) < ($4, $5))
    ORDER BY saved.${sortColumn} DESC, saved.room_id DESC LIMIT $3`;
}

const selectFavourites = definePreparedQuery<ListParameters, FavouriteRoom>(
  'select_favourite_rooms',
  buildListSql('favourite_rooms', 'created_at', buildIsoInstantSql('saved.created_at')),
);
const selectPlayed = definePreparedQuery<ListParameters, PlayedRoom>(
  'select_played_rooms',
  buildListSql('played_rooms', 'played_on', 'saved.played_on'),
);

export function registerSavedRoomRoutes(
  server: FastifyInstance,
  { database, config, clock }: Dependencies<'database' | 'config' | 'clock'>,
): void {
  async function listSavedRooms<Item extends FavouriteRoom | PlayedRoom>(
    selectItems: (database: Database, ...parameters: ListParameters) => Promise<Item[]>,
    cursorSchema: z.ZodType<[string, string]>,
    getSortValue: (item: Item) => string,
    { caller, query }: { caller: { userId: string }; query: PageQuery },
  ): Promise<Page<Item>> {
    const [cursorValue, cursorRoomId] = decodeCursor(query.cursor, cursorSchema) ?? [];
    return createPage(
      await selectItems(
        database,
        caller.userId,
        config.publicUrl,
        query.limit + 1,
        cursorValue,
        cursorRoomId,
      ),
      query.limit,
      (item) => [getSortValue(item), item.roomId],
      (item) => item,
    );
  }

  async function listRoomIds(table: SavedRoomTable, userId: string): Promise<string[]> {
    const rows = await database
      .selectFrom(table)
      .select('roomId')
      .where('userId', '=', userId)
      .execute();
    return rows.map((row) => row.roomId);
  }

  async function assertRoomExists(roomId: string): Promise<void> {
    await database
      .selectFrom('rooms')
      .select('id')
      .where('id', '=', roomId)
      .executeTakeFirstOrThrow(() => createNotFoundError('room', roomId));
  }

  async function deleteSavedRoom(
    table: SavedRoomTable,
    userId: string,
    roomId: string,
  ): Promise<void> {
    await database
      .deleteFrom(table)
      .where('userId', '=', userId)
      .where('roomId', '=', roomId)
      .execute();
  }

  registerEndpoint(server, savedRoomEndpoints.getSavedRoomIds, async ({ caller }) => ({
    favouriteRoomIds: await listRoomIds('favouriteRooms', caller.userId),
    playedRoomIds: await listRoomIds('playedRooms', caller.userId),
  }));

  registerEndpoint(server, savedRoomEndpoints.listFavourites, (request) =>
    listSavedRooms(selectFavourites, favouriteCursorSchema, (item) => item.createdAt, request),
  );
  registerEndpoint(server, savedRoomEndpoints.addFavourite, async ({ caller, params }) => {
    await assertRoomExists(params.roomId);
    await database
      .insertInto('favouriteRooms')
      .values({ userId: caller.userId, roomId: params.roomId, createdAt: clock.getCurrentTime() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
  registerEndpoint(server, savedRoomEndpoints.removeFavourite, ({ caller, params }) =>
    deleteSavedRoom('favouriteRooms', caller.userId, params.roomId),
  );

  registerEndpoint(server, savedRoomEndpoints.listPlayed, (request) =>
    listSavedRooms(selectPlayed, playedCursorSchema, (item) => item.playedOn, request),
  );
  registerEndpoint(server, savedRoomEndpoints.addPlayed, async ({ caller, params }) => {
    await assertRoomExists(params.roomId);
    await markRoomPlayed(database, params.roomId, [caller.userId], clock.getCurrentTime());
  });
  registerEndpoint(server, savedRoomEndpoints.removePlayed, ({ caller, params }) =>
    deleteSavedRoom('playedRooms', caller.userId, params.roomId),
  );
}

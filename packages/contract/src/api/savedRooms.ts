import * as z from 'zod';
import { roomSummarySchema } from './catalog';
import { defineEndpoint } from './endpoint';
import {
  createPageSchema,
  dateSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from './primitives';

const favouriteRoomSchema = roomSummarySchema.extend({
  roomId: idSchema,
  createdAt: instantSchema,
});
export type FavouriteRoom = z.infer<typeof favouriteRoomSchema>;

const playedRoomSchema = roomSummarySchema.extend({ roomId: idSchema, playedOn: dateSchema });
export type PlayedRoom = z.infer<typeof playedRoomSchema>;

const savedRoomIdsSchema = z.object({
  favouriteRoomIds: z.array(idSchema),
  playedRoomIds: z.array(idSchema),
});
export type SavedRoomIds = z.infer<typeof savedRoomIdsSchema>;

const roomIdParamsSchema = z.object({ roomId: idSchema });

export const savedRoomEndpoints = {
  getSavedRoomIds: defineEndpoint({
    method: 'GET',
    path: '/me/saved-room-ids',
    summary: 'Get the id of every favourite and played room',
    access: 'user',
    response: savedRoomIdsSchema,
  }),
  listFavourites: defineEndpoint({
    method: 'GET',
    path: '/me/favourites',
    summary: 'List favourite rooms, newest first',
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(favouriteRoomSchema),
  }),
  addFavourite: defineEndpoint({
    method: 'PUT',
    path: '/me/favourites/:roomId',
    summary: 'Add a favourite',
    access: 'user',
    params: roomIdParamsSchema,
  }),
  removeFavourite: defineEndpoint({
    method: 'DELETE',
    path: '/me/favourites/:roomId',
    summary: 'Remove a favourite',
    access: 'user',
    params: roomIdParamsSchema,
  }),
  listPlayed: defineEndpoint({
    method: 'GET',
    path: '/me/played',
    summary: 'List played rooms, newest first',
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(playedRoomSchema),
  }),
  addPlayed: defineEndpoint({
    method: 'PUT',
    path: '/me/played/:roomId',
    summary: 'Mark a room as played',
    access: 'user',
    params: roomIdParamsSchema,
  }),
  removePlayed: defineEndpoint({
    method: 'DELETE',
    path: '/me/played/:roomId',
    summary: 'Remove a played mark',
    access: 'user',
    params: roomIdParamsSchema,
  }),
};

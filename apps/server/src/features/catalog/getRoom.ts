import { MIN_ESCAPE_RATE_RESULT_COUNT, type Room } from '@escape-room/contract';
import { definePreparedQuery } from '../../database/preparedQuery';
import type { Dependencies } from '../../dependencies';
import { createNotFoundError } from '../../http/ApiError';
import { getPhotoUrls, getThumbnailUrl } from './photoUrls';
import { buildVenueJsonSql } from './venueSql';

const selectRoom = definePreparedQuery<
  [roomId: string],
  Omit<Room, 'photos' | 'thumbnailUrl'> & { photoHashes: string[] }
>(
  'select_room_with_venue',
  `SELECT rooms.id, venue_id, rooms.name, type, difficulty, duration_min, min_players, max_players,
     price_per_player_cents, currency, photo_hashes, rating_avg, rating_count, active,
     (SELECT escape_count::double precision / result_count FROM room_game_totals
       WHERE room_id = rooms.id AND result_count >= ${MIN_ESCAPE_RATE_RESULT_COUNT}) AS escape_rate,
     json_build_object('es', description_es, 'en', description_en) AS description,
     ${buildVenueJsonSql('venues.cancellation_cutoff_hours')} AS venue
   FROM rooms JOIN venues ON venues.id = rooms.venue_id
   WHERE rooms.id = $1`,
);

/** Also returns an inactive room, to which tickets and saved lists still link. */
export async function getRoom(
  { database, config }: Dependencies<'database' | 'config'>,
  roomId: string,
): Promise<Room> {
  const [row] = await selectRoom(database, roomId);
  if (!row) throw createNotFoundError('room', roomId);
  const { photoHashes, ...room } = row;
  return {
    ...room,
    photos: getPhotoUrls(config.publicUrl, photoHashes),
    thumbnailUrl: getThumbnailUrl(config.publicUrl, photoHashes),
  };
}

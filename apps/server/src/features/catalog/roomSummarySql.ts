import { buildThumbnailUrlSql } from './photoUrls';

/** The fields of RoomSummary as a select list over `rooms` and `venues`. */
export function buildRoomSummarySql(publicUrlSql: string): string {
  return `rooms.id, rooms.name, rooms.type, rooms.currency,
    rooms.duration_min AS "durationMin",
    rooms.min_players AS "minPlayers",
    rooms.max_players AS "maxPlayers",
    rooms.price_per_player_cents AS "pricePerPlayerCents",
    rooms.rating_avg AS "ratingAvg",
    rooms.rating_count AS "ratingCount",
    ${buildThumbnailUrlSql(publicUrlSql)} AS "thumbnailUrl",
    json_build_object(
      'id', venues.id, 'name', venues.name, 'city', venues.city, 'timeZone', venues.time_zone
    ) AS venue`;
}

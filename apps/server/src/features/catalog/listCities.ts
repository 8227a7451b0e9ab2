import type { City } from '@escape-room/contract';
import { definePreparedQuery } from '../../database/preparedQuery';

/** A city's coordinates are the centroid of its venues that have an active room. */
export const listCities = definePreparedQuery<[], City>(
  'list_cities',
  `SELECT min(city COLLATE "C") AS name, avg(lat) AS lat, avg(lng) AS lng,
     min(time_zone COLLATE "C") AS time_zone
   FROM venues
   WHERE EXISTS (SELECT FROM rooms WHERE rooms.venue_id = venues.id AND rooms.active)
   GROUP BY city_key ORDER BY city_key`,
);

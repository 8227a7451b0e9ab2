import type { City } from '@escape-room/contract';
import { definePreparedQuery } from '../../database/preparedQuery';

/** A city's coordinates are the centroid of its venues. */
export const listCities = definePreparedQuery<[], City>(
  'list_cities',
  `SELECT venue.city AS name, venue.time_zone, centroids.lat, centroids.lng
   FROM (SELECT city_key, avg(lat) AS lat, avg(lng) AS lng FROM venues GROUP BY city_key) AS centroids,
     LATERAL (
       SELECT city, time_zone FROM venues
       WHERE id = (
         SELECT venue_id FROM rooms WHERE active AND city_key = centroids.city_key
         ORDER BY rating_avg DESC LIMIT 1)
       LIMIT 1
     ) AS venue
   ORDER BY centroids.city_key`,
);

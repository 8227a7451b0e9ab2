import type { City } from '@escape-room/contract';
import { definePreparedQuery } from '../../database/preparedQuery';

export const listCities = definePreparedQuery<[], City>(
  'list_cities',
  'SELECT name, time_zone, lat, lng FROM cities ORDER BY city_key',
);

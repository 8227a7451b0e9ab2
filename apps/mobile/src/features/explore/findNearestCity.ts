import type { City } from '@escape-room/contract';
import type { Coordinates } from '../../device/DeviceServices';

/** Uses an equirectangular projection, which is sufficient to rank the cities of one country. */
export function findNearestCity(cities: City[], { lat, lng }: Coordinates): City | undefined {
  const lngScale = Math.cos((lat * Math.PI) / 180);
  const measureDistance = (city: City): number =>
    Math.hypot(city.lat - lat, (city.lng - lng) * lngScale);
  return [...cities].sort((left, right) => measureDistance(left) - measureDistance(right))[0];
}

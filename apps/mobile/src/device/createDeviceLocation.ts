import { MINUTE_MS, SECOND_MS } from '@escape-room/contract';
import type { DeviceLocation } from './DeviceServices';

/** The position only selects a city and sorts rooms, so a coarse, recent fix is sufficient. */
const POSITION_OPTIONS = {
  enableHighAccuracy: false,
  timeout: 15 * SECOND_MS,
  maximumAge: 10 * MINUTE_MS,
};

/** The subset of the W3C Geolocation API that browsers and the native module both implement. */
interface Geolocation {
  getCurrentPosition(
    onSuccess: (position: { coords: { latitude: number; longitude: number } }) => void,
    onError: () => void,
    options: typeof POSITION_OPTIONS,
  ): void;
}

export function createDeviceLocation(geolocation: Geolocation): DeviceLocation {
  return {
    getCurrentCoordinates: () =>
      new Promise((resolve) => {
        geolocation.getCurrentPosition(
          ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
          () => resolve(null),
          POSITION_OPTIONS,
        );
      }),
  };
}

import { POSITION_OPTIONS } from '../adapterSettings';
import type { DeviceLocation } from '../DeviceServices';

export const deviceLocation: DeviceLocation = {
  getCurrentCoordinates: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        () => resolve(null),
        POSITION_OPTIONS,
      );
    }),
};

import { createRequiredContext } from '../createRequiredContext';
import type { DeviceServices } from './DeviceServices';

export const [DeviceServicesContext, useDeviceServices] =
  createRequiredContext<DeviceServices>('DeviceServicesContext');

import type { User } from '@escape-room/contract';
import { useDeviceServices } from '../../device/useDeviceServices';

export function useInitialContactChannel(): User['contactChannel'] {
  return useDeviceServices().push ? 'push' : 'email';
}

import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { PermissionStatus } from './DeviceServices';
import { useDeviceServices } from './useDeviceServices';

interface PermissionState {
  /** Undefined while it loads, and null if the device lacks the service. */
  status: PermissionStatus | null | undefined;
  requestPermission: () => Promise<PermissionStatus | null>;
}

/** The status is read again whenever the app returns to the foreground, as from the settings. */
export function usePermission(serviceName: 'push' | 'qrScanner'): PermissionState {
  const service = useDeviceServices()[serviceName];
  const queryClient = useQueryClient();
  const queryKey = ['permission', serviceName];
  const { data: status } = useQuery({
    queryKey,
    queryFn: () => service?.getPermissionStatus() ?? null,
  });

  async function requestPermission(): Promise<PermissionStatus | null> {
    const nextStatus = (await service?.requestPermission()) ?? null;
    queryClient.setQueryData(queryKey, nextStatus);
    return nextStatus;
  }

  return { status, requestPermission };
}

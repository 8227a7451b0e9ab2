import { MINUTE_MS, notificationEndpoints, type DeviceToken } from '@escape-room/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useApiClient } from '../../api/apiContext';
import { useDeviceServices } from '../../device/useDeviceServices';
import { usePermission } from '../../device/usePermission';
import { getInstallationId } from './getInstallationId';

const RETRY_INTERVAL_MS = MINUTE_MS;

/** Sends the push token to the server once the permission is granted, and after each rotation. */
export function useDeviceTokenRegistration(): void {
  const { push, cacheStorage } = useDeviceServices();
  const apiClient = useApiClient();
  const isGranted = usePermission('push').status === 'granted';
  const [deviceToken, setDeviceToken] = useState<DeviceToken | null>(null);

  useEffect(
    () => (isGranted ? push?.subscribeToToken(setDeviceToken) : undefined),
    [push, isGranted],
  );

  async function saveDeviceToken(body: DeviceToken): Promise<DeviceToken> {
    const params = { installationId: await getInstallationId(cacheStorage) };
    await apiClient.sendRequest(notificationEndpoints.saveDeviceToken, { params, body });
    return body;
  }

  // A query and not a mutation, so that a failure is repeated on reconnection and on app focus.
  useQuery({
    queryKey: ['deviceToken', deviceToken],
    queryFn: deviceToken ? () => saveDeviceToken(deviceToken) : skipToken,
    staleTime: Infinity,
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
  });
}

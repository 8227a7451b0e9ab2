import { authEndpoints } from '@escape-room/contract';
import { onlineManager } from '@tanstack/react-query';
import {
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ApiClientContext, useApiUrl } from '../api/apiContext';
import { createApiClient } from '../api/createApiClient';
import { useDeviceServices } from '../device/useDeviceServices';
import { createSessionStore } from './createSessionStore';
import { SessionContext } from './sessionContext';

/** Provides the session, and the API client that sends its token. */
export function SessionProvider({ children }: { children: ReactNode }): ReactElement | null {
  const deviceServices = useDeviceServices();
  const { locale } = deviceServices;
  const apiUrl = useApiUrl();
  const [store] = useState(() =>
    createSessionStore(deviceServices, (token) =>
      createApiClient({ apiUrl, token, locale }).sendRequest(authEndpoints.signOut),
    ),
  );
  const state = useSyncExternalStore(store.subscribe, store.getState);
  const contextValue = useMemo(() => state && { ...state, ...store }, [state, store]);
  const token = state?.session?.token ?? null;

  const apiClient = useMemo(() => {
    function handleUnauthorized(): void {
      // A late reply to a previous session must not end the current one.
      if (store.getState()?.session?.token === token) void store.endSession('expired');
    }
    return createApiClient({ apiUrl, token, locale, onUnauthorized: handleUnauthorized });
  }, [apiUrl, token, locale, store]);

  useEffect(() => {
    void store.restoreSession();
    return onlineManager.subscribe((isOnline) => {
      if (isOnline) void store.revokeEndedSessions();
    });
  }, [store]);

  if (!contextValue) return null;
  return (
    <SessionContext value={contextValue}>
      <ApiClientContext value={apiClient}>{children}</ApiClientContext>
    </SessionContext>
  );
}

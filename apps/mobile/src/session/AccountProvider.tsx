import { userEndpoints, type Session } from '@escape-room/contract';
import { useIsRestoring, useQuery } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useApiClient } from '../api/apiContext';
import { createQueryClient } from '../api/createQueryClient';
import { getQueryKey } from '../api/queryKeys';
import { createPersistOptions } from '../api/queryPersistence';
import { useDeviceServices } from '../device/useDeviceServices';
import { useLanguageOverride } from '../i18n/useLanguageOverride';
import { createAccountStorage } from './accountStorage';
import { AccountContext, useAccount, useSession } from './sessionContext';

/** Renders children once the cache is restored, in the language of the profile. */
function RestoredAccount({ children }: { children: ReactNode }): ReactNode {
  const apiClient = useApiClient();
  const { initialUser } = useAccount();
  const { data: user = initialUser } = useQuery({
    queryKey: getQueryKey(userEndpoints.getProfile),
    queryFn: () => apiClient.sendRequest(userEndpoints.getProfile),
  });
  useLanguageOverride(user.locale);
  return useIsRestoring() ? null : children;
}

/** Gives one session its own query cache and storage. Mount it with the token as its key. */
export function AccountProvider({
  session,
  children,
}: {
  session: Session;
  children: ReactNode;
}): ReactElement {
  const { cacheStorage } = useDeviceServices();
  const { getState } = useSession();
  const [queryClient] = useState(createQueryClient);
  const [account] = useState(() => ({
    initialUser: session.user,
    storage: createAccountStorage(
      cacheStorage,
      session.user.id,
      () => getState()?.session?.token === session.token,
    ),
  }));
  const [persistOptions] = useState(() => createPersistOptions(account.storage));

  return (
    <AccountContext value={account}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <RestoredAccount>{children}</RestoredAccount>
      </PersistQueryClientProvider>
    </AccountContext>
  );
}

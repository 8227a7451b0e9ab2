import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { createQueryClient } from '../api/createQueryClient';
import { useLanguageOverride } from '../i18n/useLanguageOverride';

/** The counterpart of AccountProvider: the device language, and a cache that is not persisted. */
export function SignedOutProvider({ children }: { children: ReactNode }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  useLanguageOverride(null);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

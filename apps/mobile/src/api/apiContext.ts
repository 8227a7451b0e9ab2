import { createRequiredContext } from '../createRequiredContext';
import type { ApiClient } from './createApiClient';

export const [ApiClientContext, useApiClient] =
  createRequiredContext<ApiClient>('ApiClientContext');
export const [ApiUrlContext, useApiUrl] = createRequiredContext<string>('ApiUrlContext');

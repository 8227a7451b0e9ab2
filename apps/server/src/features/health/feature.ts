import { systemEndpoints } from '@escape-room/contract';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { registerEndpoint } from '../../http/registerEndpoint';
import type { Feature } from '../Feature';

export function createHealthFeature({ database }: Dependencies<'database'>): Feature {
  return {
    registerRoutes(server) {
      registerEndpoint(server, systemEndpoints.checkLiveness, () => ({ status: 'ok' as const }));
      registerEndpoint(server, systemEndpoints.checkReadiness, async () => {
        try {
          await sql`SELECT 1`.execute(database);
        } catch (cause) {
          throw new ApiError('service_unavailable', 'database query failed', { cause });
        }
        return { status: 'ok' as const };
      });
    },
  };
}

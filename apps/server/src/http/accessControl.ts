import type { Endpoint, Language } from '@escape-room/contract';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../dependencies';
import { ApiError } from './ApiError';
import { findRequestLanguage } from './requestLanguage';
import { verifySignedUrl } from './signedUrl';

export interface Caller {
  userId: string;
  sessionId: string;
  gmVenueIds: string[];
}

export type TokenAuthenticator = (
  token: string,
  deviceLanguage: Language | null,
) => Promise<Caller | null>;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Defaults to `user`. */
    access?: Endpoint['access'] | 'signedUrl';
  }
  interface FastifyRequest {
    caller: Caller | null;
  }
}

/** Checks each request against its route's `access` before the body is read. */
export function registerAccessControl(
  server: FastifyInstance,
  dependencies: Dependencies<'config' | 'clock'>,
  authenticateToken: TokenAuthenticator,
): void {
  server.decorateRequest('caller', null);
  server.addHook('onRequest', async (request) => {
    const { access = 'user' } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;
    if (access === 'signedUrl') return verifySignedUrl(dependencies, request);

    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.caller = token ? await authenticateToken(token, findRequestLanguage(request)) : null;
    if (access === 'optional') return;
    if (!request.caller) {
      throw new ApiError(
        'unauthorized',
        'Authorization must be the Bearer token of a valid session',
      );
    }
    if (access === 'gameMaster' && request.caller.gmVenueIds.length === 0) {
      throw new ApiError('forbidden', 'caller is not a Game Master');
    }
  });
}

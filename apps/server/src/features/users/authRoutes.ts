import { authEndpoints } from '@escape-room/contract';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { registerEndpoint } from '../../http/registerEndpoint';
import { getClient } from './client';
import { requestPasswordReset } from './requestPasswordReset';
import { resetPassword } from './resetPassword';
import { revokeSession } from './sessions';
import { signInWithGoogle } from './signInWithGoogle';
import { signUp } from './signUp';
import { startSession } from './startSession';
import { verifyCredentials } from './verifyCredentials';

export function registerAuthRoutes(
  server: FastifyInstance,
  dependencies: Dependencies<'database' | 'pool' | 'clock' | 'config' | 'googleIdentity'>,
): void {
  registerEndpoint(server, authEndpoints.signUp, ({ body, request }) =>
    signUp(dependencies, body, getClient(request)),
  );
  registerEndpoint(server, authEndpoints.signIn, async ({ body, request }) => {
    const client = getClient(request);
    return startSession(dependencies, await verifyCredentials(dependencies, body, client), client);
  });
  registerEndpoint(server, authEndpoints.signInWithGoogle, ({ body, request }) =>
    signInWithGoogle(dependencies, body, getClient(request)),
  );
  registerEndpoint(server, authEndpoints.signOut, ({ caller }) =>
    revokeSession(dependencies.database, caller.sessionId),
  );
  registerEndpoint(server, authEndpoints.requestPasswordReset, ({ body }) =>
    requestPasswordReset(dependencies, body.email),
  );
  registerEndpoint(server, authEndpoints.confirmPasswordReset, async ({ body, request }) => {
    if (!(await resetPassword(dependencies, body, getClient(request)))) {
      throw new ApiError('invalid_reset_token', 'token is unknown, expired or already used');
    }
  });
}

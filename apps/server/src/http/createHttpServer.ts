import { randomUUID } from 'node:crypto';
import { MAX_JSON_BODY_BYTES, MINUTE_MS, SERVER_TIME_HEADER } from '@escape-room/contract';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { Dependencies } from '../dependencies';
import { ApiError } from './ApiError';
import { handleError } from './errorHandler';

/** The time in which a client must send its whole request. Fastify's default is no limit. */
const REQUEST_TIMEOUT_MS = MINUTE_MS;

export function createHttpServer({
  config,
  clock,
  logger,
}: Dependencies<'config' | 'clock' | 'logger'>): FastifyInstance {
  const loggerInstance: FastifyBaseLogger = logger;
  const server = Fastify({
    loggerInstance,
    // The default request log includes the URL, which can contain a token or a signature.
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustProxy,
    frameworkErrors: handleError,
    // A request that arrives on an open connection during shutdown is served.
    return503OnClosing: false,
  });

  // Clients commonly send this Content-Type with the empty body of a route that takes none.
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, undefined) : parseJson(request, body, done)),
  );

  server.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    reply.header(SERVER_TIME_HEADER, clock.getCurrentTime().toISOString());
    reply.header('cache-control', 'no-store');
    done();
  });
  server.addHook('onResponse', (request, reply, done) => {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      'request completed',
    );
    done();
  });
  server.setErrorHandler(handleError);
  server.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `no ${request.method} route matches the URL`);
  });
  return server;
}

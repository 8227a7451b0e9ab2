import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { HTTP_STATUS_BY_ERROR_CODE } from '@escape-room/contract';

/** A reply that closes the connection after the request was received. */
export const DROPPED_REPLY = Symbol('DROPPED_REPLY');

export function createErrorReply(code, fieldErrors = undefined) {
  return {
    status: HTTP_STATUS_BY_ERROR_CODE[code],
    body: { error: { code, message: code, fieldErrors } },
  };
}

/**
 * Starts an HTTP server for each test of the calling file. A route is a string such as `GET /me`.
 * `setReplies(route, ...replies)` queues `{status?, headers?, body?}` values; the last one repeats.
 * A route with a query string matches only that URL.
 */
export function setUpFakeApiServer() {
  let server;
  let requests;
  let repliesByRoute;
  const api = {
    url: '',
    setReplies: (route, ...replies) => repliesByRoute.set(route, replies),
    listRequests: (routePrefix) => requests.filter(({ route }) => route.startsWith(routePrefix)),
  };

  async function handleRequest(request, response) {
    const { method, url, headers } = request;
    const route = `${method} ${url.split('?')[0]}`;
    requests.push({ route, url, headers, body: JSON.parse((await readText(request)) || 'null') });
    const replies = repliesByRoute.get(`${method} ${url}`) ??
      repliesByRoute.get(route) ?? [method === 'GET' ? createErrorReply('not_found') : {}];
    const reply = replies.length > 1 ? replies.shift() : replies[0];
    if (reply === DROPPED_REPLY) return response.destroy();
    response.writeHead(reply.status ?? (reply.body ? 200 : 204), reply.headers);
    return response.end(JSON.stringify(reply.body));
  }

  beforeEach(async () => {
    requests = [];
    repliesByRoute = new Map();
    server = createServer(handleRequest).listen(0, '127.0.0.1');
    await once(server, 'listening');
    api.url = `http://127.0.0.1:${server.address().port}`;
  });

  afterEach(() => {
    server.close();
    server.closeAllConnections();
  });

  return api;
}

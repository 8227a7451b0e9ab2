import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';

export const createJsonReply =
  (status, body, headers = {}) =>
  (response) =>
    response
      .writeHead(status, { 'content-type': 'application/json', ...headers })
      .end(JSON.stringify(body));

export const createHtmlReply = (status) => (response) =>
  response.writeHead(status, { 'content-type': 'text/html' }).end('<html>Gateway</html>');

export const withholdHeaders = () => {};

export const withholdBody = (response) =>
  response.writeHead(200, { 'content-type': 'application/json' }).write('{');

export const resetConnection = (response) => response.destroy();

/**
 * handleRequest returns a reply, which is a function of the response. Replies that a test queues
 * take precedence. `requests` records each request as `{method, url, headers, body}`.
 */
export async function startFakeHttpService(handleRequest, server = http.createServer()) {
  const requests = [];
  const queuedReplies = [];
  const sockets = new Set();
  let fixedReply;

  server.on('connection', (socket) => sockets.add(socket));
  server.on('request', async (message, response) => {
    const { method, headers } = message;
    const body = await text(message).catch(() => null);
    if (body === null) return;
    const request = { method, url: new URL(message.url, 'http://127.0.0.1'), headers, body };
    requests.push(request);
    const sendReply = queuedReplies.shift() ?? fixedReply ?? (await handleRequest(request));
    sendReply(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const { port } = server.address();
  return {
    port,
    url: `http://127.0.0.1:${port}`,
    requests,
    queueReplies: (...replies) => queuedReplies.push(...replies),
    setFixedReply(reply) {
      fixedReply = reply;
    },
    async close() {
      for (const socket of sockets) socket.destroy();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}

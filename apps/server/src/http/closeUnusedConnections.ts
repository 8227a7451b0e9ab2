import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

const POLL_INTERVAL_MS = 100;

/**
 * server.close() waits for a connection that becomes idle after the call, and for one that has
 * never sent a request, such as a browser's preconnection. This closes both during a shutdown.
 */
export function closeUnusedConnectionsOnShutdown(server: FastifyInstance): void {
  const sockets = new Set<Socket>();
  server.server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  server.addHook('preClose', (done) => {
    const timer = setInterval(() => {
      server.server.closeIdleConnections();
      for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
    }, POLL_INTERVAL_MS);
    server.server.once('close', () => clearInterval(timer));
    done();
  });
}

import { once } from 'node:events';
import net from 'node:net';
import pg from 'pg';

// A fault is a function that handles a client's socket in place of the target.

export const withholdReply = (socket) => socket.resume();

export const resetSocket = (socket) => socket.resetAndDestroy();

export const sendHttpError = (socket) =>
  socket.once('data', () =>
    socket.end('HTTP/1.1 500 Error\r\ncontent-length: 0\r\nconnection: close\r\n\r\n'),
  );

export const sendSmtpError = (socket) => socket.resume().end('421 4.3.2 Try again later\r\n');

/** Starts a TCP proxy. `setFault(fault)` closes the open connections; null resumes forwarding. */
export async function startFaultProxy(targetUrl, connectOptions = undefined) {
  const url = new URL(targetUrl);
  connectOptions ??= { host: url.hostname, port: url.port };
  const sockets = new Set();
  let currentFault = null;
  let faultCount = 0;

  const closeSockets = () => sockets.forEach((socket) => socket.destroy());
  function trackSocket(socket) {
    sockets.add(socket);
    return socket
      .setNoDelay()
      .on('error', () => {})
      .on('close', () => sockets.delete(socket));
  }

  const server = net.createServer((socket) => {
    trackSocket(socket);
    if (currentFault) {
      faultCount++;
      currentFault(socket);
      return;
    }
    const upstream = trackSocket(net.connect(connectOptions));
    socket.on('close', () => upstream.end()).pipe(upstream);
    upstream.on('close', () => socket.end()).pipe(socket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${server.address().port}`;

  return {
    url: url.href.replace(/\/$/, ''),
    /** Returns the number of connections that the current fault has handled. */
    getFaultCount: () => faultCount,
    setFault(fault) {
      currentFault = fault;
      faultCount = 0;
      closeSockets();
    },
    async close() {
      closeSockets();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}

export function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client({ connectionString: databaseUrl });
  const url = new URL(databaseUrl);
  for (const name of ['host', 'port']) url.searchParams.delete(name);
  const isUnixSocket = host.startsWith('/');
  return startFaultProxy(url, isUnixSocket ? { path: `${host}/.s.PGSQL.${port}` } : { host, port });
}

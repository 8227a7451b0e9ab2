import { SECOND_MS } from '@escape-room/contract';
import closeWithGrace from 'close-with-grace';
import type { App } from './app';
import type { Dependencies } from './dependencies';
import { closeUnusedConnectionsOnShutdown } from './http/closeUnusedConnections';
import { CommandError } from './runCommand';

const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM'] as const;

/** Starts the listener and the workers. On a signal, running requests and jobs finish first. */
export async function serveApp(
  { server, jobRunner }: App,
  { pool, logger }: Dependencies<'pool' | 'logger'>,
  host: string,
  port: number,
): Promise<void> {
  closeUnusedConnectionsOnShutdown(server);
  await server.ready();
  await server.listen({ host, port }).catch((cause: Error) => {
    throw new CommandError(`Cannot listen on HOST ${host} and PORT ${port}: ${cause.message}`, {
      cause,
    });
  });
  const workers = await jobRunner.startWorkers();

  let isShuttingDown = false;
  const shutdown = closeWithGrace(
    { delay: SHUTDOWN_TIMEOUT_MS, logger, skip: [...STOP_SIGNALS] },
    async ({ err }) => {
      isShuttingDown = true;
      if (err) logger.fatal({ err }, 'uncaught error');
      logger.info('shutting down');
      await Promise.allSettled([server.close(), workers.stop()]);
      await pool.end();
    },
  );
  // A process without workers would still pass its health checks. The rejection makes it exit.
  void workers.endPromise.then(() => {
    if (!isShuttingDown) throw new Error('a worker pool ended before shutdown');
  });
  // closeWithGrace aborts on a second signal. A signal to the process group arrives twice, because
  // npm forwards its own.
  void new Promise((resolve) => {
    for (const signal of STOP_SIGNALS) process.on(signal, resolve);
  }).then(shutdown.close);
}

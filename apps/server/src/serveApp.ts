import { SECOND_MS } from '@escape-room/contract';
import closeWithGrace from 'close-with-grace';
import type { App } from './app';
import type { Dependencies } from './dependencies';
import { CommandError } from './runCommand';

const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

/** Starts the listener and the workers. On a signal, running requests and jobs finish first. */
export async function serveApp(
  { server, jobRunner }: App,
  { pool, logger }: Dependencies<'pool' | 'logger'>,
  host: string,
  port: number,
): Promise<void> {
  await server.ready();
  await server.listen({ host, port }).catch((cause: Error) => {
    throw new CommandError(`Cannot listen on HOST ${host} and PORT ${port}: ${cause.message}`, {
      cause,
    });
  });
  const workers = await jobRunner.startWorkers();
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
    if (err) logger.fatal({ err }, 'uncaught error');
    logger.info({ signal }, 'shutting down');
    await Promise.allSettled([server.close(), workers.stop()]);
    await pool.end();
  });
}

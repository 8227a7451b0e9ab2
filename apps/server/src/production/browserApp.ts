import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS } from '@escape-room/contract';
import compress from '@fastify/compress';
import type { FastifyInstance } from 'fastify';
import { registerStaticFiles } from '../http/staticFiles';
import { resolvePackagePath } from '../packagePath';
import { PUBLIC_ROUTE } from '../pages/publicRoute';
import { CommandError } from '../runCommand';

export const BROWSER_APP_PATH = '/app';

const BUILD_DIRECTORY = resolvePackagePath('../mobile/dist/browser');
const HASHED_ASSET_MAX_AGE_MS = 365 * DAY_MS;
const CLIENT_ID_CONTENT_PATTERN = /(?<=<meta name="google-web-client-id" content=")[^"]*/;

export async function registerBrowserApp(
  server: FastifyInstance,
  googleWebClientId: string | undefined,
): Promise<void> {
  const indexPath = path.join(BUILD_DIRECTORY, 'index.html');
  const template = await readFile(indexPath, 'utf8').catch((cause: unknown) => {
    throw new CommandError(`Cannot read ${indexPath}. Run "npm run build".`, { cause });
  });
  const indexHtml = template.replace(CLIENT_ID_CONTENT_PATTERN, googleWebClientId ?? '');

  for (const url of ['/', BROWSER_APP_PATH]) {
    server.get(url, PUBLIC_ROUTE, (_request, reply) => reply.redirect(`${BROWSER_APP_PATH}/`));
  }
  server.register(async (scope) => {
    await scope.register(compress, { encodings: ['br', 'gzip'] });
    registerStaticFiles(scope, {
      root: path.join(BUILD_DIRECTORY, 'assets'),
      prefix: `${BROWSER_APP_PATH}/assets/`,
      maxAge: HASHED_ASSET_MAX_AGE_MS,
      immutable: true,
    });
    scope.get(`${BROWSER_APP_PATH}/*`, PUBLIC_ROUTE, (_request, reply) =>
      // no-store would exclude the app from the back-forward cache during checkout.
      reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache').send(indexHtml),
    );
  });
}

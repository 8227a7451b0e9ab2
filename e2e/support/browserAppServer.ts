import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';

const BUILD_DIRECTORY = new URL('../../apps/mobile/dist/dev-browser/', import.meta.url);

/** Serves the build of the dev browser entry point, configured to call apiUrl. */
export async function startBrowserAppServer(apiUrl) {
  const indexHtml = (await readFile(new URL('index.html', BUILD_DIRECTORY), 'utf8')).replace(
    /(?<=<meta name="api-url" content=")[^"]*/,
    apiUrl,
  );
  const server = Fastify({ forceCloseConnections: true });
  server.register(fastifyStatic, {
    root: fileURLToPath(BUILD_DIRECTORY),
    index: false,
    wildcard: false,
  });
  server.setNotFoundHandler((_request, reply) => reply.type('text/html').send(indexHtml));
  return { url: await server.listen({ host: '127.0.0.1', port: 0 }), close: () => server.close() };
}

import type { IncomingMessage } from 'node:http';
import { MAX_IMAGE_BYTES } from '@escape-room/contract';
import { Semaphore } from 'async-mutex';
import { errorCodes, type FastifyInstance, type FastifyRequest } from 'fastify';
import { ApiError } from './ApiError';

const MAX_BUFFERED_UPLOAD_BYTES = 4 * MAX_IMAGE_BYTES;

/** An upload reserves its declared size. One that does not fit waits, with its body unread. */
const bufferedBytesSemaphore = new Semaphore(MAX_BUFFERED_UPLOAD_BYTES);

async function readBody(message: IncomingMessage): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  try {
    // The socket must stay open for the 413 response.
    const iterator: AsyncIterable<Buffer> = message.iterator({ destroyOnReturn: false });
    for await (const chunk of iterator) {
      byteCount += chunk.length;
      if (byteCount > MAX_IMAGE_BYTES) break;
      chunks.push(chunk);
    }
  } catch (cause) {
    throw new ApiError('invalid_image', 'body must be complete', { cause });
  }
  if (byteCount > MAX_IMAGE_BYTES) throw new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE();
  if (byteCount === 0) throw new ApiError('invalid_image', 'body must not be empty');
  return Buffer.concat(chunks);
}

/** Registers a PUT, authorized by a signed URL, whose body is read as bytes of any Content-Type. */
export function registerImageUpload(
  server: FastifyInstance,
  path: string,
  handleUpload: (imageBytes: Buffer, request: FastifyRequest) => Promise<void>,
): void {
  server.register((scope, _options, done) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', (_request, _body, onParsed) => onParsed(null));
    scope.addHook('onError', (request, reply, _error, onHandled) => {
      // A partly read body makes the connection unusable for another request.
      if (request.raw.readableDidRead && !request.raw.readableEnded)
        reply.header('connection', 'close');
      onHandled();
    });
    scope.put(
      path,
      { config: { access: 'signedUrl' }, bodyLimit: MAX_IMAGE_BYTES },
      async (request, reply) => {
        const byteCount = Number(request.headers['content-length']) || MAX_IMAGE_BYTES;
        if (byteCount > MAX_IMAGE_BYTES) throw new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE();
        await bufferedBytesSemaphore.runExclusive(
          async () => handleUpload(await readBody(request.raw), request),
          byteCount,
        );
        return reply.code(204).send();
      },
    );
    done();
  });
}

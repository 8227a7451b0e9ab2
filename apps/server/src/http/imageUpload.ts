import type { IncomingMessage } from 'node:http';
import { MAX_IMAGE_BYTES } from '@escape-room/contract';
import { Semaphore } from 'async-mutex';
import { errorCodes, type FastifyInstance, type FastifyRequest } from 'fastify';
import { ApiError } from './ApiError';

/** Read without a reservation, so that a small upload never waits for a slow client. */
const MAX_UNRESERVED_BYTES = 512 * 1024;
const MAX_RESERVED_BYTES = 4 * MAX_IMAGE_BYTES;

/** A larger upload reserves its declared size. One that does not fit waits, with the rest unread. */
const reservedBytesSemaphore = new Semaphore(MAX_RESERVED_BYTES);

/** Appends to prefix until the body ends or the result is longer than maxByteCount. */
async function readBytes(
  message: IncomingMessage,
  prefix: Buffer,
  maxByteCount: number,
): Promise<Buffer> {
  const chunks = [prefix];
  let byteCount = prefix.length;
  try {
    const iterator: AsyncIterable<Buffer> = message.iterator({ destroyOnReturn: false });
    for await (const chunk of iterator) {
      chunks.push(chunk);
      byteCount += chunk.length;
      if (byteCount > maxByteCount) break;
    }
  } catch (cause) {
    throw new ApiError('invalid_image', 'body must be complete', { cause });
  }
  if (byteCount > MAX_IMAGE_BYTES) throw new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE();
  if (byteCount === 0) throw new ApiError('invalid_image', 'body must not be empty');
  return Buffer.concat(chunks);
}

async function consumeBody(
  message: IncomingMessage,
  handleBody: (body: Buffer) => Promise<void>,
): Promise<void> {
  const declaredByteCount = Number(message.headers['content-length'] ?? MAX_IMAGE_BYTES);
  if (declaredByteCount > MAX_IMAGE_BYTES) throw new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE();
  const prefix = await readBytes(message, Buffer.alloc(0), MAX_UNRESERVED_BYTES);
  if (prefix.length <= MAX_UNRESERVED_BYTES) return handleBody(prefix);
  return reservedBytesSemaphore.runExclusive(
    async () => handleBody(await readBytes(message, prefix, MAX_IMAGE_BYTES)),
    declaredByteCount,
  );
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
        await consumeBody(request.raw, (imageBytes) => handleUpload(imageBytes, request));
        return reply.code(204).send();
      },
    );
    done();
  });
}

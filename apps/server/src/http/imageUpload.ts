import { MAX_IMAGE_BYTES } from '@escape-room/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from './ApiError';

/** Registers a PUT, authorized by a signed URL, whose body is read as bytes of any Content-Type. */
export function registerImageUpload(
  server: FastifyInstance,
  path: string,
  handleUpload: (imageBytes: Buffer, request: FastifyRequest) => Promise<void>,
): void {
  server.register((scope, _options, done) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, onParsed) =>
      onParsed(null, body),
    );
    scope.put(
      path,
      { config: { access: 'signedUrl' }, bodyLimit: MAX_IMAGE_BYTES },
      async (request, reply) => {
        if (!Buffer.isBuffer(request.body))
          throw new ApiError('invalid_image', 'body must not be empty');
        await handleUpload(request.body, request);
        return reply.code(204).send();
      },
    );
    done();
  });
}

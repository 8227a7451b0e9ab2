import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import { createNotFoundError } from '../../http/ApiError';
import { parseInput } from '../../http/parseInput';
import type { FileStorage } from '../../services/FileStorage';
import { getPhotoKey, PHOTO_SIZES } from './photoUrls';

const paramsSchema = z.object({
  photoHash: z.string().regex(/^[\da-f]{64}$/),
  size: z.enum(PHOTO_SIZES),
});

export function registerPhotoRoute(server: FastifyInstance, fileStorage: FileStorage): void {
  server.get(
    `/${getPhotoKey(':photoHash', ':size')}`,
    { config: { access: 'public' } },
    async (request, reply) => {
      const { photoHash, size } = parseInput(paramsSchema, request.params, 'params');
      const jpegBytes = await fileStorage.readFile(getPhotoKey(photoHash, size));
      if (!jpegBytes) throw createNotFoundError('photo', photoHash);
      return reply
        .type('image/jpeg')
        .header('cache-control', 'public, max-age=31536000, immutable')
        .header('cross-origin-resource-policy', 'cross-origin')
        .send(jpegBytes);
    },
  );
}

import { idSchema, userEndpoints } from '@escape-room/contract';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import type { Dependencies } from '../../dependencies';
import { registerImageUpload } from '../../http/imageUpload';
import { parseInput } from '../../http/parseInput';
import { registerEndpoint } from '../../http/registerEndpoint';
import { createSignedUrl } from '../../http/signedUrl';
import { getAvatarKey, readAvatar, removeAvatar, saveAvatar } from './avatar';
import { getUser } from './queries';
import { updateProfile } from './updateProfile';

const AVATAR_CACHE_CONTROL = 'private, max-age=31536000, immutable';

const uploadParamsSchema = z.object({ userId: idSchema });
const avatarParamsSchema = uploadParamsSchema.extend({ avatarId: idSchema });

function getAvatarUploadPath(userId: string): string {
  return `/users/${userId}/avatar`;
}

export function registerProfileRoutes(
  server: FastifyInstance,
  dependencies: Dependencies<'database' | 'clock' | 'config' | 'fileStorage'>,
): void {
  registerEndpoint(server, userEndpoints.getProfile, ({ caller }) =>
    getUser(dependencies, caller.userId),
  );
  registerEndpoint(server, userEndpoints.updateProfile, async ({ caller, body }) => {
    await updateProfile(dependencies.database, caller.userId, body);
    return getUser(dependencies, caller.userId);
  });
  registerEndpoint(server, userEndpoints.createAvatarUploadUrl, ({ caller }) =>
    createSignedUrl(dependencies, 'PUT', getAvatarUploadPath(caller.userId)),
  );
  registerImageUpload(server, getAvatarUploadPath(':userId'), (imageBytes, request) => {
    const { userId } = parseInput(uploadParamsSchema, request.params, 'params');
    return saveAvatar(dependencies, userId, imageBytes);
  });
  registerEndpoint(server, userEndpoints.removeAvatar, async ({ caller }) => {
    await removeAvatar(dependencies, caller.userId);
    return getUser(dependencies, caller.userId);
  });
  // The URL is unsigned because it must not expire inside a cached profile.
  server.get(
    `/${getAvatarKey(':userId', ':avatarId')}`,
    { config: { access: 'public' } },
    async (request, reply) => {
      const { userId, avatarId } = parseInput(avatarParamsSchema, request.params, 'params');
      const imageBytes = await readAvatar(dependencies, userId, avatarId);
      return reply
        .type('image/jpeg')
        .header('cache-control', AVATAR_CACHE_CONTROL)
        .send(imageBytes);
    },
  );
}

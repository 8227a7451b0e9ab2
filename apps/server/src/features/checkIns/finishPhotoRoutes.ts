import {
  bookingEndpoints,
  gameMasterEndpoints,
  idParamsSchema,
  idSchema,
} from '@escape-room/contract';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../../dependencies';
import { registerImageUpload } from '../../http/imageUpload';
import { parseInput } from '../../http/parseInput';
import { registerEndpoint } from '../../http/registerEndpoint';
import { createSignedUrl } from '../../http/signedUrl';
import { assertTicketHolder } from '../bookings/ticketHolders';
import { assertCheckedInAtOwnVenue } from './assertCheckedInAtOwnVenue';
import { getFinishPhotoKey, readFinishPhoto, saveFinishPhoto } from './finishPhoto';

const uploadParamsSchema = idParamsSchema.extend({ userId: idSchema });

/** The signature covers gameMasterId, whose permission the upload checks again. */
function getUploadPath(bookingId: string, gameMasterId: string): string {
  return `/gm/bookings/${bookingId}/finish-photo/${gameMasterId}`;
}

function getDownloadPath(bookingId: string): string {
  return `/bookings/${bookingId}/finish-photo`;
}

export function registerFinishPhotoRoutes(
  server: FastifyInstance,
  dependencies: Dependencies<'database' | 'config' | 'clock' | 'fileStorage'>,
): void {
  const { database } = dependencies;
  registerEndpoint(
    server,
    gameMasterEndpoints.createFinishPhotoUploadUrl,
    async ({ caller, params }) => {
      await assertCheckedInAtOwnVenue(database, caller.userId, params.id);
      return createSignedUrl(dependencies, 'PUT', getUploadPath(params.id, caller.userId));
    },
  );
  registerImageUpload(server, getUploadPath(':id', ':userId'), (imageBytes, request) => {
    const { id, userId } = parseInput(uploadParamsSchema, request.params, 'params');
    return saveFinishPhoto(dependencies, userId, id, imageBytes);
  });
  registerEndpoint(server, bookingEndpoints.getFinishPhotoUrl, async ({ caller, params }) => {
    await assertTicketHolder(database, params.id, caller.userId);
    await getFinishPhotoKey(database, params.id);
    return createSignedUrl(dependencies, 'GET', getDownloadPath(params.id));
  });
  server.get(
    getDownloadPath(':id'),
    { config: { access: 'signedUrl' } },
    async (request, reply) => {
      const { id } = parseInput(idParamsSchema, request.params, 'params');
      const jpegBytes = await readFinishPhoto(dependencies, id);
      return reply.type('image/jpeg').send(jpegBytes);
    },
  );
}

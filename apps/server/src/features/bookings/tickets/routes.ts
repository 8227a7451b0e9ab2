import {
  bookingEndpoints,
  idParamsSchema,
  isBookingPaid,
  LANGUAGES,
  type SignedUrl,
} from '@escape-room/contract';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import type { Database } from '../../../database/connection';
import type { Dependencies } from '../../../dependencies';
import { ApiError } from '../../../http/ApiError';
import { parseInput } from '../../../http/parseInput';
import { registerEndpoint } from '../../../http/registerEndpoint';
import { createSignedUrl } from '../../../http/signedUrl';
import { createDeletedCallerError, findRecipient } from '../../users/queries';
import { assertTicketHolder } from '../ticketHolders';
import { getTicket, type Ticket } from './queries';
import { renderCalendarFile } from './renderCalendarFile';
import { getTicketPdf } from './ticketPdf';

type FileExtension = 'pdf' | 'ics';

const downloadParamsSchema = idParamsSchema.extend({ language: z.enum(LANGUAGES) });

function getDownloadPath(bookingId: string, language: string, extension: FileExtension): string {
  return `/bookings/${bookingId}/ticket/${language}.${extension}`;
}

async function getPaidTicket(database: Database, bookingId: string): Promise<Ticket> {
  const ticket = await getTicket(database, bookingId);
  if (!isBookingPaid(ticket.status)) {
    throw new ApiError(
      'booking_not_confirmed',
      `booking ${bookingId} has no ticket in status ${ticket.status}`,
    );
  }
  return ticket;
}

export function registerTicketRoutes(
  server: FastifyInstance,
  dependencies: Dependencies<'database' | 'clock' | 'config' | 'fileStorage' | 'logger'>,
): void {
  const { database } = dependencies;

  async function createDownloadUrl(
    userId: string,
    bookingId: string,
    extension: FileExtension,
  ): Promise<SignedUrl> {
    await assertTicketHolder(database, bookingId, userId);
    const { id } = await getPaidTicket(database, bookingId);
    const recipient = await findRecipient(database, userId);
    if (!recipient) throw createDeletedCallerError();
    return createSignedUrl(dependencies, 'GET', getDownloadPath(id, recipient.language, extension));
  }

  registerEndpoint(server, bookingEndpoints.getPdfUrl, ({ caller, params }) =>
    createDownloadUrl(caller.userId, params.id, 'pdf'),
  );
  registerEndpoint(server, bookingEndpoints.getCalendarUrl, ({ caller, params }) =>
    createDownloadUrl(caller.userId, params.id, 'ics'),
  );
  server.get(
    getDownloadPath(':id', ':language', 'ics'),
    { config: { access: 'signedUrl' } },
    async (request, reply) => {
      const { id, language } = parseInput(downloadParamsSchema, request.params, 'params');
      const ticket = await getPaidTicket(database, id);
      return reply
        .type('text/calendar; charset=utf-8')
        .header('content-disposition', `inline; filename="${ticket.code}.ics"`)
        .send(renderCalendarFile(dependencies, ticket, language));
    },
  );
  server.get(
    getDownloadPath(':id', ':language', 'pdf'),
    { config: { access: 'signedUrl' } },
    async (request, reply) => {
      const { id, language } = parseInput(downloadParamsSchema, request.params, 'params');
      const pdf = await getTicketPdf(dependencies, await getPaidTicket(database, id), language);
      return reply
        .type(pdf.contentType)
        .header('content-disposition', `inline; filename="${pdf.filename}"`)
        .send(pdf.content);
    },
  );
}

import { bookingEndpoints, idParamsSchema, isBookingPaid, LANGUAGES } from '@escape-room/contract';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import type { Database } from '../../../database/connection';
import type { Dependencies } from '../../../dependencies';
import { ApiError } from '../../../http/ApiError';
import { parseInput } from '../../../http/parseInput';
import { registerEndpoint } from '../../../http/registerEndpoint';
import { createSignedUrl } from '../../../http/signedUrl';
import { findRecipient } from '../../users/queries';
import { assertTicketHolder } from '../ticketHolders';
import { getTicket, type Ticket } from './queries';
import { getTicketPdf } from './ticketPdf';

const downloadParamsSchema = idParamsSchema.extend({ language: z.enum(LANGUAGES) });

function getDownloadPath(bookingId: string, language: string): string {
  return `/bookings/${bookingId}/ticket/${language}.pdf`;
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
  registerEndpoint(server, bookingEndpoints.getPdfUrl, async ({ caller, params }) => {
    await assertTicketHolder(database, params.id, caller.userId);
    const ticket = await getPaidTicket(database, params.id);
    const recipient = await findRecipient(database, caller.userId);
    if (!recipient) throw new ApiError('unauthorized', 'account was deleted');
    return createSignedUrl(dependencies, 'GET', getDownloadPath(ticket.id, recipient.language));
  });
  server.get(
    getDownloadPath(':id', ':language'),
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

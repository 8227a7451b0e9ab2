import { createHash } from 'node:crypto';
import { MINUTE_MS, type Language } from '@escape-room/contract';
import { formatDateTime } from '@escape-room/i18n';
import { commonText } from '@escape-room/i18n/server/common';
import { ticketText } from '@escape-room/i18n/server/ticket';
import type { Dependencies } from '../../../dependencies';
import { formatQrPayload } from '../ticketCredentials';
import type { Ticket } from './queries';
import { renderTicketPdf, type TicketContent } from './renderTicketPdf';
import { getTicketStoragePrefix } from './storagePrefix';

interface TicketPdf {
  filename: string;
  contentType: string;
  content: Buffer;
}

function buildTicketContent(ticket: Ticket, language: Language): TicketContent {
  const text = ticketText[language];
  const durationMinutes = (ticket.endsAt.getTime() - ticket.startsAt.getTime()) / MINUTE_MS;
  return {
    language,
    documentTitle: text.formatDocumentTitle(ticket.code),
    productName: commonText[language].productName,
    roomName: ticket.roomName,
    date: formatDateTime(ticket.startsAt, ticket.timeZone, language, 'fullDate'),
    figures: [
      {
        label: text.labels.time,
        value: formatDateTime(ticket.startsAt, ticket.timeZone, language, 'time'),
      },
      { label: text.labels.players, value: String(ticket.players) },
      { label: text.labels.minutes, value: String(durationMinutes) },
    ],
    venueName: ticket.venueName,
    venueLines: [ticket.address, ticket.venuePhone].filter((line) => line !== null),
    qrPayload: formatQrPayload(ticket),
    code: ticket.code,
    instructions: text.instructions,
  };
}

/** Storage is a cache keyed by content: a changed booking misses it, and its failure is logged. */
export async function getTicketPdf(
  { fileStorage, logger }: Dependencies<'fileStorage' | 'logger'>,
  ticket: Ticket,
  language: Language,
): Promise<TicketPdf> {
  const ticketContent = buildTicketContent(ticket, language);
  const contentHash = createHash('sha256').update(JSON.stringify(ticketContent)).digest('hex');
  const key = `${getTicketStoragePrefix(ticket.id)}/${contentHash}.pdf`;
  const logStorageError = (error: unknown): void =>
    logger.error({ err: error, bookingId: ticket.id }, 'ticket PDF storage failed');

  let content = await fileStorage.readFile(key).catch(logStorageError);
  if (!content) {
    content = await renderTicketPdf(ticketContent);
    await fileStorage.writeFile(key, content).catch(logStorageError);
  }
  return {
    filename: ticketText[language].formatFileName(ticket.code),
    contentType: 'application/pdf',
    content,
  };
}

import type { Language } from '@escape-room/contract';
import { commonText } from '@escape-room/i18n/server/common';
import { ticketText } from '@escape-room/i18n/server/ticket';
import { ICalCalendar } from 'ical-generator';
import type { Dependencies } from '../../../dependencies';
import type { Ticket } from './queries';

/** Instants are written in UTC. The QR payload is left out, because calendars are often shared. */
export function renderCalendarFile(
  { config, clock }: Dependencies<'config' | 'clock'>,
  ticket: Ticket,
  language: Language,
): string {
  const { labels, formatEventTitle } = ticketText[language];
  const { productName } = commonText[language];
  const bookingUrl = `${config.browserAppUrl}/bookings/${ticket.id}`;
  const calendar = new ICalCalendar({
    prodId: { company: productName, product: 'Bookings', language },
  });
  calendar.createEvent({
    id: ticket.id,
    sequence: ticket.rescheduleCount,
    stamp: clock.getCurrentTime(),
    start: ticket.startsAt,
    end: ticket.endsAt,
    summary: formatEventTitle(ticket.roomName),
    location: `${ticket.venueName}, ${ticket.address}`,
    description: [
      `${labels.code}: ${ticket.code}`,
      `${labels.players}: ${ticket.players}`,
      bookingUrl,
    ].join('\n'),
    url: bookingUrl,
  });
  // RFC 5545 terminates every line with CRLF; toString leaves the last one unterminated.
  return `${calendar.toString()}\r\n`;
}

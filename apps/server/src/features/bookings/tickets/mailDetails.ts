import type { Language } from '@escape-room/contract';
import { formatDateTime, formatMoney } from '@escape-room/i18n';
import { ticketText } from '@escape-room/i18n/server/ticket';
import type { MailDetail } from '../../../mail/renderMail';
import type { Ticket } from './queries';

export function formatMailSubject(heading: string, ticket: Ticket, language: Language): string {
  const startsAt = formatDateTime(ticket.startsAt, ticket.timeZone, language, 'shortDateTime');
  return `${heading}: ${ticket.roomName} · ${startsAt}`;
}

export function listBookingDetails(ticket: Ticket, language: Language): MailDetail[] {
  const { labels } = ticketText[language];
  return [
    { label: labels.code, value: ticket.code },
    { label: labels.room, value: ticket.roomName },
    {
      label: labels.date,
      value: formatDateTime(ticket.startsAt, ticket.timeZone, language, 'fullDate'),
    },
    {
      label: labels.time,
      value: formatDateTime(ticket.startsAt, ticket.timeZone, language, 'time'),
    },
    { label: labels.players, value: String(ticket.players) },
    { label: labels.total, value: formatMoney(ticket.totalCents, language) },
    { label: labels.venue, value: ticket.venueName },
  ];
}

/** True if a later reschedule, which has its own mails, restored previousStartsAt. */
export function isRescheduleReverted(
  ticket: Ticket,
  previousStartsAt: string | undefined,
): boolean {
  return ticket.startsAt.toISOString() === previousStartsAt;
}

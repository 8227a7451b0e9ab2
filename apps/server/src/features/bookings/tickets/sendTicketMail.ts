import {
  calculateCancellationDeadline,
  canCancelBooking,
  idSchema,
  instantSchema,
  isBookingPaid,
  type Language,
} from '@escape-room/contract';
import { formatDateTime } from '@escape-room/i18n';
import { notificationMailText } from '@escape-room/i18n/server/notificationMail';
import { ticketText } from '@escape-room/i18n/server/ticket';
import * as z from 'zod';
import type { Dependencies } from '../../../dependencies';
import { defineJob } from '../../../jobs/job';
import { PLAYER_MAIL_POLICY } from '../../../jobs/jobPolicies';
import { renderMail } from '../../../mail/renderMail';
import { findRecipient } from '../../users/queries';
import { formatMailSubject, isRescheduleReverted, listBookingDetails } from './mailDetails';
import { getTicket, type Ticket } from './queries';
import { getTicketPdf } from './ticketPdf';

const payloadSchema = z.object({
  bookingId: idSchema,
  userId: idSchema,
  previousStartsAt: instantSchema.optional(),
});
export const sendTicketMailJob = defineJob('send_ticket_mail', payloadSchema, PLAYER_MAIL_POLICY);

function formatCancellationTerms(ticket: Ticket, language: Language, currentTime: Date): string {
  const text = ticketText[language].mail;
  const deadline = calculateCancellationDeadline(ticket.startsAt, ticket.cancellationCutoffHours);
  return canCancelBooking(ticket.status, deadline, currentTime)
    ? text.formatCancellationDeadline(
        formatDateTime(deadline, ticket.timeZone, language, 'longDateTime'),
      )
    : text.notCancellable;
}

export async function sendTicketMail(
  dependencies: Dependencies<
    'database' | 'clock' | 'config' | 'mailSender' | 'fileStorage' | 'logger'
  >,
  { bookingId, userId, previousStartsAt }: z.infer<typeof payloadSchema>,
): Promise<void> {
  const { database, clock, config, mailSender } = dependencies;
  const ticket = await getTicket(database, bookingId);
  const recipient = await findRecipient(database, userId);
  // A delayed job must not deliver the ticket of a booking that has since been cancelled.
  if (!recipient || !isBookingPaid(ticket.status)) return;
  if (isRescheduleReverted(ticket, previousStartsAt)) return;

  const { language } = recipient;
  const text = ticketText[language].mail;
  const heading = previousStartsAt ? text.rescheduleHeading : text.heading;
  const introduction = previousStartsAt
    ? text.formatRescheduleIntroduction(
        formatDateTime(previousStartsAt, ticket.timeZone, language, 'longDateTime'),
      )
    : text.introduction;
  await mailSender.sendMail({
    to: recipient.email,
    attachments: [await getTicketPdf(dependencies, ticket, language)],
    ...renderMail({
      language,
      subject: formatMailSubject(heading, ticket, language),
      heading,
      paragraphs: [introduction],
      details: [
        ...listBookingDetails(ticket, language),
        { label: ticketText[language].labels.address, value: ticket.address },
      ],
      action: {
        label: notificationMailText[language].bookingLink,
        url: `${config.browserAppUrl}/bookings/${bookingId}`,
      },
      footnote:
        userId === ticket.userId
          ? formatCancellationTerms(ticket, language, clock.getCurrentTime())
          : text.memberTerms,
    }),
  });
}

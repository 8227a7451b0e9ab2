import { idSchema, instantSchema, type Language } from '@escape-room/contract';
import { formatDateTime } from '@escape-room/i18n';
import { venueMailText } from '@escape-room/i18n/server/venueMail';
import * as z from 'zod';
import type { Database } from '../../../database/connection';
import type { Dependencies } from '../../../dependencies';
import { defineJob } from '../../../jobs/job';
import { STAFF_MAIL_POLICY } from '../../../jobs/jobPolicies';
import { renderMail, type MailDetail } from '../../../mail/renderMail';
import { selectActiveUsers } from '../../users/queries';
import { formatMailSubject, isRescheduleReverted, listBookingDetails } from './mailDetails';
import { getTicket } from './queries';

const VENUE_LANGUAGE: Language = 'es';

const payloadSchema = z.object({
  bookingId: idSchema,
  event: z.enum(['confirmed', 'rescheduled', 'cancelled']),
  previousStartsAt: instantSchema.optional(),
});
export const sendVenueMailJob = defineJob('send_venue_mail', payloadSchema, STAFF_MAIL_POLICY);

async function listBookerDetails(database: Database, userId: string): Promise<MailDetail[]> {
  const booker = await selectActiveUsers(database)
    .select(['name', 'phone'])
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!booker) return [];
  return [
    { label: venueMailText.bookerLabel, value: booker.name },
    ...(booker.phone ? [{ label: venueMailText.phoneLabel, value: booker.phone }] : []),
  ];
}

export async function sendVenueMail(
  { database, config, mailSender }: Dependencies<'database' | 'config' | 'mailSender'>,
  { bookingId, event, previousStartsAt }: z.infer<typeof payloadSchema>,
): Promise<void> {
  const ticket = await getTicket(database, bookingId);
  if (!ticket.venueEmail || isRescheduleReverted(ticket, previousStartsAt)) return;

  // Retries can reorder mails, and the last one that the venue reads must state the current state.
  const isSuperseded = event !== 'cancelled' && ticket.status === 'cancelled';
  const { heading, message } =
    venueMailText.events[isSuperseded ? (`${event}ThenCancelled` as const) : event];
  const formatStart = (instant: Date | string): string =>
    formatDateTime(instant, ticket.timeZone, VENUE_LANGUAGE, 'longDateTime');
  const timeChange = previousStartsAt
    ? [venueMailText.formatTimeChange(formatStart(previousStartsAt), formatStart(ticket.startsAt))]
    : [];
  await mailSender.sendMail({
    to: ticket.venueEmail,
    replyTo: config.operatorEmail,
    ...renderMail({
      language: VENUE_LANGUAGE,
      subject: formatMailSubject(heading, ticket, VENUE_LANGUAGE),
      heading,
      paragraphs: [...timeChange, message],
      details: [
        ...listBookingDetails(ticket, VENUE_LANGUAGE),
        ...(await listBookerDetails(database, ticket.userId)),
      ],
    }),
  });
}

import { afterAll, expect, it } from 'vitest';
import { createTicketsFeature } from '../../src/features/bookings/tickets/feature';
import { createJobRunner } from '../../src/jobs/createJobRunner';
import {
  createConfirmedBooking,
  createPendingBooking,
  listInboxItems,
  sendPaymentWebhook,
} from '../support/bookings';
import {
  createTestRoom,
  createTestSlot,
  createTestUser,
  createTestVenue,
} from '../support/factories';
import { listJobDelaysMs, runDelayedJobs } from '../support/jobQueue';
import { parsePdf } from '../support/pdf';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

async function listMails({ email }) {
  await server.jobRunner.drainQueue();
  return server.smtpServer.listMailsTo(email);
}

const cancelBooking = ({ user, booking }) => user.api.post(`/bookings/${booking.id}/cancel`);

it('mails every payer the PDF in their language, and the venue in Spanish, in venue time', async () => {
  const slot = await createTestSlot(server, { startsAt: new Date('2027-01-17T01:30Z') });
  const user = await createTestUser(server, { phone: '+5491123456789' });
  const member = await createTestUser(server, {
    locale: 'es',
    notifyPrefs: { reminders: false, groups: false, reviews: false, marketing: false },
  });
  const { booking } = await createConfirmedBooking(server, { slot, user, members: [member] });

  const bookerMails = await listMails(user);
  expect(bookerMails).toMatchObject([
    {
      text: expect.stringContaining('16 January 2027\nTime: 22:30'),
      attachments: [{ filename: `ticket-${booking.code}.pdf`, contentType: 'application/pdf' }],
    },
  ]);
  expect(bookerMails[0].text).toContain(`https://app.example/bookings/${booking.id}`);
  expect(bookerMails[0].text).toMatch(/You can cancel until Friday,? 15 January, 22:30/);

  const memberMails = await listMails(member);
  expect(memberMails).toMatchObject([
    { text: expect.stringContaining('16 de enero de 2027\nHora: 22:30') },
  ]);
  expect(await parsePdf(memberMails[0].attachments[0].content)).toMatchObject({
    qrPayload: booking.qrPayload,
    text: expect.stringContaining('Jugadores'),
  });

  const venueMails = await listMails(slot.room.venue);
  expect(venueMails).toMatchObject([
    {
      subject: expect.stringMatching(/^Nueva reserva confirmada: El Sótano.*22:30$/),
      attachments: [],
    },
  ]);
  for (const expectedText of [booking.code, '16 de enero de 2027', user.name, user.phone])
    expect(venueMails[0].text).toContain(expectedText);
});

it('sends one inbox item and one mail when an approval arrives 5 times during polling', async () => {
  const user = await createTestUser(server, { contactChannel: 'email' });
  const { payment, slot } = await createPendingBooking(server, { user });
  server.paymentProvider.addCharge(payment.id);
  await Promise.all(
    Array.from({ length: 5 }).flatMap(() => [
      sendPaymentWebhook(server, payment.id),
      user.api.get(`/payments/${payment.id}`),
    ]),
  );
  await server.jobRunner.runAllJobs();
  expect(await listInboxItems(server, user)).toMatchObject([{ kind: 'confirmation' }]);
  expect(await listMails(user)).toHaveLength(1);
  expect(await listMails(slot.room.venue)).toHaveLength(1);
});

it('retries a failed mail without mailing the other recipients again', async () => {
  const member = await createTestUser(server);
  const { user, slot } = await createConfirmedBooking(server, { members: [member] });
  const mailSender = {
    sendMail: (message) =>
      message.to === member.email
        ? Promise.reject(new Error('451 temporary failure'))
        : server.mailSender.sendMail(message),
  };
  const countMails = () =>
    [user, slot.room.venue, member].map(({ email }) => server.smtpServer.listMailsTo(email).length);
  await createJobRunner(
    server,
    createTicketsFeature({ ...server, mailSender }).jobHandlers,
    [],
  ).drainQueue();
  expect(countMails()).toEqual([1, 1, 0]);
  await runDelayedJobs(server);
  expect(countMails()).toEqual([1, 1, 1]);
});

it('keeps markup and line breaks in a room name as text', async () => {
  const room = await createTestRoom(server, { name: '<b>Sala</b>\r\nBcc: other@example.com' });
  const { user } = await createConfirmedBooking(server, {
    slot: await createTestSlot(server, { room }),
  });
  const [mail] = await listMails(user);
  expect([mail.recipients, mail.headers.has('bcc')]).toEqual([[user.email], false]);
  expect(mail.html).toContain('&lt;b&gt;Sala');
});

it('states that a booking past its cutoff cannot be cancelled, and skips a venue without an email', async () => {
  const venue = await createTestVenue(server, { email: null, cancellationCutoffHours: 100 });
  const slot = await createTestSlot(server, { room: await createTestRoom(server, { venue }) });
  const { user } = await createConfirmedBooking(server, { slot });
  expect((await listMails(user))[0].text).toContain('can no longer be cancelled');
  expect(await listJobDelaysMs(server)).toEqual([]);
});

it('mails the venue on a cancellation', async () => {
  const ticket = await createConfirmedBooking(server);
  await server.jobRunner.drainQueue();
  await cancelBooking(ticket);
  expect(await listMails(ticket.slot.room.venue)).toMatchObject([
    { subject: expect.stringMatching(/^Nueva reserva/) },
    {
      subject: expect.stringMatching(/^Reserva cancelada/),
      text: expect.stringContaining(ticket.booking.code),
    },
  ]);
});

it('presents no booking as valid if it was cancelled before its mails were sent', async () => {
  const ticket = await createConfirmedBooking(server);
  await cancelBooking(ticket);
  expect(await listMails(ticket.user)).toEqual([]);
  expect(await listMails(ticket.slot.room.venue)).toMatchObject(
    Array(2).fill({ subject: expect.stringContaining('cancelada') }),
  );
});

import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { MINUTE_MS } from '@escape-room/contract';
import { afterAll, describe, expect, it } from 'vitest';
import { getTicketStoragePrefix } from '../../src/features/bookings/tickets/storagePrefix';
import { createConfirmedBooking, createPendingBooking, expectApiError } from '../support/bookings';
import {
  createTestRoom,
  createTestSlot,
  createTestUser,
  createTestVenue,
} from '../support/factories';
import { parsePdf } from '../support/pdf';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

const requestPdfUrl = ({ user, booking }) => user.api.get(`/bookings/${booking.id}/pdf-url`);
const downloadPdf = async (ticket) => server.api.get((await requestPdfUrl(ticket)).body.url);
const readPdf = async (ticket) => parsePdf((await downloadPdf(ticket)).body);

function listOverlappingBoxes({ boxes }) {
  return boxes.filter((box) =>
    boxes.some(
      (other) =>
        other !== box &&
        box.left < other.right &&
        other.left < box.right &&
        box.top < other.bottom &&
        other.top < box.bottom,
    ),
  );
}

describe('content', () => {
  it("prints venue time in each ticket holder's language", async () => {
    const slot = await createTestSlot(server, { startsAt: new Date('2027-01-17T01:30Z') });
    const member = await createTestUser(server, { deviceLanguage: 'es' });
    const { user, booking } = await createConfirmedBooking(server, { slot, members: [member] });
    const { text } = await readPdf({ user, booking });
    for (const expectedText of [
      booking.code,
      'El Sótano',
      'La Llave Maestra',
      'Calle Falsa 123',
      '16 January 2027 Time 22:30 Players 4',
    ]) {
      expect(text).toContain(expectedText);
    }
    expect((await readPdf({ user: member, booking })).text).toContain(
      '16 de enero de 2027 Hora 22:30 Jugadores 4',
    );
  });

  const longName = 'El Ñandú y el misterio de la estancia '.repeat(4).slice(0, 120);
  it.each([
    ['an emoji', 'El Ñandú 👻', 'El Ñandú'],
    ['decomposed accents and line breaks', 'El\r\nÑandú'.normalize('NFD'), 'El Ñandú'],
    ['letters that the font lacks', 'Dojo 道場', 'Dojo ??'],
    ['120 characters', longName, longName],
    ['200 characters and no space', 'W'.repeat(200), 'W'.repeat(200)],
  ])(
    'fits one page without overlap for names with %s',
    async (_description, name, expectedName) => {
      const venue = await createTestVenue(server, {
        name,
        address: name,
        phone: '+54 351 555-1234',
      });
      const slot = await createTestSlot(server, {
        room: await createTestRoom(server, { name, venue }),
      });
      const ticket = await createConfirmedBooking(server, { slot });
      const pdf = await readPdf(ticket);
      expect(pdf).toMatchObject({ pageCount: 1, qrPayload: ticket.booking.qrPayload });
      expect(pdf.text.replaceAll(' ', '')).toContain(
        `BOOKING${expectedName.replaceAll(' ', '')}Thursday`,
      );
      expect(listOverlappingBoxes(pdf)).toEqual([]);
      expect(pdf.boxes.filter((box) => box.right > pdf.width || box.bottom > pdf.height)).toEqual(
        [],
      );
    },
  );
});

describe('storage', () => {
  it('stores the PDF on confirmation, and generates it on request if it is missing', async () => {
    const ticket = await createConfirmedBooking(server);
    const prefix = getTicketStoragePrefix(ticket.booking.id);
    const directory = path.join(server.storageDirectory, prefix);
    await server.jobRunner.drainQueue();
    const fileNames = await readdir(directory);
    const response = await downloadPdf(ticket);
    expect(response.headers.get('content-type')).toBe('application/pdf');
    expect(response.body).toEqual(await readFile(path.join(directory, fileNames[0])));

    await server.fileStorage.deletePath(prefix);
    expect((await readPdf(ticket)).qrPayload).toBe(ticket.booking.qrPayload);
    expect(await readdir(directory)).toEqual(fileNames);
  });

  it('regenerates the PDF after the start time changes', async () => {
    const ticket = await createConfirmedBooking(server);
    await downloadPdf(ticket);
    await server.database
      .updateTable('bookings')
      .set({ startsAt: new Date('2027-02-01T21:15Z'), endsAt: new Date('2027-02-01T22:15Z') })
      .where('id', '=', ticket.booking.id)
      .execute();
    expect((await readPdf(ticket)).text).toContain('1 February 2027 Time 18:15');
  });

  it('serves and mails the PDF if storage cannot be written', async () => {
    const ticket = await createConfirmedBooking(server);
    // A file at the directory's path fails every write, whatever the permissions of the process.
    await server.fileStorage.writeFile(getTicketStoragePrefix(ticket.booking.id), Buffer.alloc(0));
    await server.jobRunner.drainQueue();
    const [mail] = server.smtpServer.listMailsTo(ticket.user.email);
    expect((await parsePdf(mail.attachments[0].content)).qrPayload).toBe(ticket.booking.qrPayload);
    expect((await readPdf(ticket)).qrPayload).toBe(ticket.booking.qrPayload);
    expect(server.logs).toContainEqual(
      expect.objectContaining({ msg: 'ticket PDF storage failed' }),
    );
  });
});

describe('access', () => {
  it('returns 404 to another user and 409 for an unpaid booking', async () => {
    const { booking } = await createConfirmedBooking(server);
    expectApiError(
      await requestPdfUrl({ booking, user: await createTestUser(server) }),
      404,
      'not_found',
    );
    expectApiError(
      await requestPdfUrl(await createPendingBooking(server)),
      409,
      'booking_not_confirmed',
    );
  });

  it('refuses an issued URL after a cancellation', async () => {
    const ticket = await createConfirmedBooking(server);
    const { url } = (await requestPdfUrl(ticket)).body;
    await ticket.user.api.post(`/bookings/${ticket.booking.id}/cancel`);
    expectApiError(await server.api.get(url), 409, 'booking_not_confirmed');
  });

  it('refuses an altered URL, and any URL after 10 minutes', async () => {
    const [ticket, otherTicket] = [
      await createConfirmedBooking(server),
      await createConfirmedBooking(server),
    ];
    const { url } = (await requestPdfUrl(ticket)).body;
    for (const alteredUrl of [
      url.replace(ticket.booking.id, otherTicket.booking.id),
      url.replace('expires=', 'expires=9'),
      url.replace(/.$/, (digit) => (digit === '0' ? '1' : '0')),
      url.split('?')[0],
    ]) {
      expectApiError(await server.api.get(alteredUrl), 403, 'invalid_signed_url');
    }
    server.clock.advanceTime(10 * MINUTE_MS - 1);
    expect((await server.api.get(url)).status).toBe(200);
    server.clock.advanceTime(1);
    expectApiError(await server.api.get(url), 403, 'expired_signed_url');
  });
});

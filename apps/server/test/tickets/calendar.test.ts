import { DAY_MS } from '@escape-room/contract';
import { afterAll, expect, it } from 'vitest';
import {
  createConfirmedBooking,
  createPendingBooking,
  expectApiError,
  requestReschedule,
} from '../support/bookings';
import { parseCalendarEvents } from '../support/calendar';
import {
  createOffsetSlot,
  createTestRoom,
  createTestSlot,
  createTestUser,
  createTestVenue,
} from '../support/factories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

const requestCalendarUrl = ({ user, booking }) =>
  user.api.get(`/bookings/${booking.id}/calendar-url`);
const fetchErrorCode = async (url) => (await (await fetch(url)).json()).error.code;

async function downloadCalendar(ticket) {
  const response = await fetch((await requestCalendarUrl(ticket)).body.url);
  expect(response.headers.get('content-type')).toBe('text/calendar; charset=utf-8');
  return response.text();
}

const downloadEvents = async (ticket) => parseCalendarEvents(await downloadCalendar(ticket));

it('puts a 22:30 game in Córdoba at 01:30 UTC, with the room, address and code', async () => {
  const slot = await createTestSlot(server, { startsAt: new Date('2027-01-16T22:30-03:00') });
  const { user, booking } = await createConfirmedBooking(server, { slot });
  expect(await downloadEvents({ user, booking })).toEqual([
    {
      uid: booking.id,
      sequence: 0,
      start: '2027-01-17T01:30:00Z',
      end: '2027-01-17T02:30:00Z',
      summary: 'Escape room: El Sótano',
      location: 'La Llave Maestra, Calle Falsa 123, Córdoba',
      description: `Code: ${booking.code}\nPlayers: 4\nhttps://app.example/bookings/${booking.id}`,
    },
  ]);
});

it('keeps UID and increments SEQUENCE on each reschedule, also back to the first slot', async () => {
  const ticket = await createConfirmedBooking(server);
  const [{ uid }] = await downloadEvents(ticket);
  const slots = [await createOffsetSlot(server, ticket.slot, DAY_MS), ticket.slot];
  for (const [index, slot] of slots.entries()) {
    await requestReschedule(ticket.user, ticket.booking, slot);
    expect(await downloadEvents(ticket)).toMatchObject([
      { uid, sequence: index + 1, start: slot.startsAt.toISOString().replace('.000', '') },
    ]);
  }
});

it("gives a member the same event in the member's language", async () => {
  const user = await createTestUser(server, { locale: 'es' });
  const { booking } = await createConfirmedBooking(server, { members: [user] });
  expect(await downloadEvents({ user, booking })).toMatchObject([
    { uid: booking.id, summary: 'Sala de escape: El Sótano' },
  ]);
});

it('keeps delimiters and line breaks in names as text, in lines of at most 75 octets', async () => {
  const name = `Ñandú; "A", B\\n: ${'🗝ñ'.repeat(30)}\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:Otra`;
  const venue = await createTestVenue(server, { address: 'Piso 2; B\r\nDTSTART:20300101T000000Z' });
  const slot = await createTestSlot(server, {
    room: await createTestRoom(server, { venue, name }),
  });
  const text = await downloadCalendar(await createConfirmedBooking(server, { slot }));
  expect(parseCalendarEvents(text)).toMatchObject([
    {
      summary: `Escape room: ${name}`,
      location: 'La Llave Maestra, Piso 2; B\nDTSTART:20300101T000000Z',
    },
  ]);
  expect(text).toMatch(/^(?:[^\r\n]+\r\n)+$/);
  expect(text.split('\r\n').filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
});

it('refuses a stranger, an unpaid booking and a cancelled booking', async () => {
  const { user, booking } = await createConfirmedBooking(server);
  expectApiError(
    await requestCalendarUrl({ user: await createTestUser(server), booking }),
    404,
    'not_found',
  );
  expectApiError(
    await requestCalendarUrl(await createPendingBooking(server)),
    409,
    'booking_not_confirmed',
  );

  const { url } = (await requestCalendarUrl({ user, booking })).body;
  await user.api.post(`/bookings/${booking.id}/cancel`);
  expectApiError(await requestCalendarUrl({ user, booking }), 409, 'booking_not_confirmed');
  expect(await fetchErrorCode(url)).toBe('booking_not_confirmed');
});

it('signs the URL for the calendar file alone, until expiresAt', async () => {
  const { url, expiresAt } = (await requestCalendarUrl(await createConfirmedBooking(server))).body;
  expect(await fetchErrorCode(url.replace('.ics', '.pdf'))).toBe('invalid_signed_url');
  server.clock.setCurrentTime(new Date(expiresAt));
  expect(await fetchErrorCode(url)).toBe('expired_signed_url');
});

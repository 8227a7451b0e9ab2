import { randomUUID } from 'node:crypto';
import {
  addMilliseconds,
  DAY_MS,
  HOLD_DURATION_MS,
  HOUR_MS,
  MINUTE_MS,
} from '@escape-room/contract';
import { afterAll, afterEach, beforeEach, describe, expect, it } from 'vitest';
import { sendReminders } from '../../src/features/bookings/tickets/sendReminders';
import {
  approvePayment,
  createConfirmedBooking,
  createPendingBooking,
  createUserWithBalance,
  expectApiError,
  expectIntegrity,
  fetchBooking,
  getBalanceCents,
  listInboxItems,
  requestBooking,
  requestReschedule,
} from '../support/bookings';
import { createCheckedInGame, scanTicket } from '../support/checkIns';
import {
  createOffsetSlot,
  createTestGameMaster,
  createTestRoom,
  createTestSlot,
  createTestUser,
  createTestVenue,
} from '../support/factories';
import { parsePdf } from '../support/pdf';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());
beforeEach(() => server.clock.setCurrentTime(new Date('2027-01-11T15:00Z')));
afterEach(() => expectIntegrity(server));

/** A booking on 16 January at 22:30 and an open slot on 18 January at 19:00, in venue time. */
async function createMovableBooking(options = {}) {
  const slot = await createTestSlot(server, { startsAt: new Date('2027-01-17T01:30Z') });
  const targetSlot = await createTestSlot(server, {
    room: slot.room,
    startsAt: new Date('2027-01-18T22:00Z'),
  });
  return { ...(await createConfirmedBooking(server, { slot, ...options })), targetSlot };
}

async function expectRefusal({ user, booking }, slot, expectedStatus, expectedCode) {
  const expectedBooking = await fetchBooking(user, booking);
  const response = await requestReschedule(user, booking, slot);
  expectApiError(response, expectedStatus, expectedCode);
  expect(await fetchBooking(user, booking)).toEqual(expectedBooking);
  return response.body.error;
}

describe('announcements', () => {
  async function listMails({ email }) {
    await server.jobRunner.drainQueue();
    return server.smtpServer.listMailsTo(email);
  }

  it('notifies every payer, mails them the new PDF once, and mails the venue both times', async () => {
    const member = await createTestUser(server, {
      locale: 'es',
      contactChannel: 'email',
      notifyPrefs: { reminders: false, groups: false, reviews: false, marketing: false },
    });
    const { user, booking, slot, targetSlot } = await createMovableBooking({ members: [member] });
    await server.jobRunner.drainQueue();
    await requestReschedule(user, booking, targetSlot);

    for (const [payer, expectedSubject] of [
      [user, /^Your game has a new time: El Sótano.*19:00$/],
      [member, /^Tu juego cambió de horario: El Sótano.*19:00$/],
    ]) {
      expect((await listInboxItems(server, payer)).at(-1)).toMatchObject({
        kind: 'booking_rescheduled',
        refType: 'booking',
        refId: booking.id,
        details: { startsAt: '2027-01-18T22:00:00.000Z', previousStartsAt: booking.startsAt },
      });
      const [, ...mails] = await listMails(payer);
      expect(mails).toMatchObject([
        { subject: expect.stringMatching(expectedSubject), text: expect.stringContaining('22:30') },
      ]);
      const pdf = await parsePdf(mails[0].attachments[0].content);
      expect(pdf).toMatchObject({
        qrPayload: booking.qrPayload,
        text: expect.stringContaining('19:00'),
      });
      expect(pdf.text).not.toContain('22:30');
    }
    const [, ...venueMails] = await listMails(slot.room.venue);
    expect(venueMails).toMatchObject([
      {
        subject: expect.stringMatching(/^Reserva reprogramada: /),
        text: expect.stringContaining(
          'del sábado, 16 de enero, 22:30 al lunes, 18 de enero, 19:00',
        ),
      },
    ]);
  });

  it('states the cancellation in a mail that was delayed past it', async () => {
    const { user, booking, slot, targetSlot } = await createMovableBooking();
    await server.jobRunner.drainQueue();
    await requestReschedule(user, booking, targetSlot);
    await user.api.post(`/bookings/${booking.id}/cancel`);
    expect(await listMails(user)).toHaveLength(1);
    const headings = (await listMails(slot.room.venue)).map(({ subject }) => subject.split(':')[0]);
    expect(headings.slice(1).sort()).toEqual([
      'Reserva cancelada',
      'Reserva reprogramada y luego cancelada',
    ]);
  });

  it('skips the delayed mails of a move that has been reverted', async () => {
    const { user, booking, slot, targetSlot } = await createMovableBooking();
    await server.jobRunner.drainQueue();
    await requestReschedule(user, booking, targetSlot);
    await requestReschedule(user, booking, slot);
    expect(await listMails(user)).toHaveLength(2);
    expect((await listMails(slot.room.venue)).slice(1)).toMatchObject([
      { text: expect.stringContaining('19:00 al sábado, 16 de enero, 22:30') },
    ]);
  });
});

describe('an accepted move', () => {
  it('changes only the slot and times, at the original price, and releases the previous slot', async () => {
    const { user, booking, slot, targetSlot } = await createMovableBooking();
    slot.room.pricePerPlayerCents = 9000;
    await server.database
      .updateTable('rooms')
      .set({ pricePerPlayerCents: 9000 })
      .where('id', '=', slot.roomId)
      .execute();
    expect((await requestReschedule(user, booking, targetSlot)).body).toEqual({
      ...booking,
      slotId: targetSlot.id,
      startsAt: '2027-01-18T22:00:00.000Z',
      endsAt: '2027-01-18T23:00:00.000Z',
      cancellationDeadline: '2027-01-17T22:00:00.000Z',
    });
    expect(await getBalanceCents(server, user)).toBe(0);
    const otherUser = await createTestUser(server);
    expect((await requestBooking(otherUser, slot)).status).toBe(200);
    expectApiError(await requestBooking(otherUser, targetSlot), 409, 'slot_unavailable');
  });

  it("can overlap the booking's own time", async () => {
    const { user, booking, slot } = await createMovableBooking();
    const targetSlot = await createOffsetSlot(server, slot, 30 * MINUTE_MS);
    expect((await requestReschedule(user, booking, targetSlot)).body.slotId).toBe(targetSlot.id);
  });

  it('moves the scan window of the same QR code', async () => {
    const { user, booking, slot, targetSlot } = await createMovableBooking();
    const gameMaster = await createTestGameMaster(server, slot.room.venueId);
    await requestReschedule(user, booking, targetSlot);
    server.clock.setCurrentTime(slot.startsAt);
    expect((await scanTicket(gameMaster, booking)).body.checkInStatus).toBe('wrong_time');
    server.clock.setCurrentTime(targetSlot.startsAt);
    expect((await scanTicket(gameMaster, booking)).body.checkInStatus).toBe('checked_in');
  });

  it('expires an unpaid overdue hold on the target and restores its balance', async () => {
    const { user, booking, targetSlot } = await createMovableBooking();
    const holder = await createUserWithBalance(server, 1000);
    await createPendingBooking(server, { user: holder, slot: targetSlot, applyBalance: true });
    server.clock.advanceTime(HOLD_DURATION_MS);
    expect((await requestReschedule(user, booking, targetSlot)).body.slotId).toBe(targetSlot.id);
    expect(await getBalanceCents(server, holder)).toBe(1000);
  });
});

describe('reminders', () => {
  async function listRemindedStartsAt(user, { startsAt }, leadTimeMs) {
    server.clock.setCurrentTime(addMilliseconds(startsAt, -leadTimeMs));
    await sendReminders(server);
    return (await listInboxItems(server, user))
      .filter(({ kind }) => kind === 'reminder')
      .map(({ details }) => new Date(details.startsAt));
  }

  it('reminds of the new time, also after a reminder of the previous one', async () => {
    const { user, booking, slot, targetSlot } = await createMovableBooking();
    expect(await listRemindedStartsAt(user, slot, DAY_MS)).toEqual([slot.startsAt]);
    expect((await requestReschedule(user, booking, targetSlot)).status).toBe(200);
    expect(await listRemindedStartsAt(user, slot, 2 * HOUR_MS)).toEqual([slot.startsAt]);
    expect(await listRemindedStartsAt(user, targetSlot, DAY_MS)).toEqual([
      slot.startsAt,
      targetSlot.startsAt,
    ]);
  });

  it('skips a reminder whose time had passed at the move', async () => {
    const { user, booking, slot } = await createMovableBooking();
    const targetSlot = await createOffsetSlot(server, slot, -2 * DAY_MS);
    server.clock.setCurrentTime(addMilliseconds(targetSlot.startsAt, -5 * HOUR_MS));
    await requestReschedule(user, booking, targetSlot);
    expect(await listRemindedStartsAt(user, targetSlot, 4 * HOUR_MS)).toEqual([]);
    expect(await listRemindedStartsAt(user, targetSlot, 2 * HOUR_MS)).toEqual([
      targetSlot.startsAt,
    ]);
  });
});

describe('refusals', () => {
  it.each([
    ['held', createPendingBooking],
    ['booked', createConfirmedBooking],
  ])(
    'returns 409 slot_unavailable for a %s slot and for one that overlaps it',
    async (_, createBooking) => {
      const result = await createMovableBooking();
      await createBooking(server, { slot: result.targetSlot });
      await expectRefusal(result, result.targetSlot, 409, 'slot_unavailable');
      const overlappingSlot = await createOffsetSlot(server, result.targetSlot, -30 * MINUTE_MS);
      await expectRefusal(result, overlappingSlot, 409, 'slot_unavailable');
    },
  );

  it.each([
    ['closed', DAY_MS, { isClosed: true }],
    ['unscheduled', DAY_MS, { isScheduled: false }],
    ['past', -10 * DAY_MS, {}],
    ['beyond the horizon', 90 * DAY_MS, {}],
  ])('returns 409 slot_unavailable for a slot that is %s', async (_, offsetMs, overrides) => {
    const result = await createMovableBooking();
    const slot = await createOffsetSlot(server, result.slot, offsetMs, overrides);
    await expectRefusal(result, slot, 409, 'slot_unavailable');
  });

  it('leaves the target to an overdue hold that the provider has approved', async () => {
    const result = await createMovableBooking();
    const hold = await createPendingBooking(server, { slot: result.targetSlot });
    await approvePayment(server, hold.payment.id, { sendWebhook: false });
    server.clock.advanceTime(HOLD_DURATION_MS);
    await expectRefusal(result, result.targetSlot, 409, 'slot_unavailable');
    expect((await fetchBooking(hold.user, hold.booking)).status).toBe('confirmed');
  });

  it("refuses the same slot, another room's slot and an unknown slot", async () => {
    const result = await createMovableBooking();
    await expectRefusal(result, result.slot, 409, 'slot_unchanged');
    await expectRefusal(result, { id: randomUUID() }, 404, 'not_found');
    const error = await expectRefusal(result, await createTestSlot(server), 400, 'invalid_input');
    expect(Object.keys(error.fieldErrors)).toEqual(['slotId']);
  });

  it('returns 404 to a member and to a stranger', async () => {
    const member = await createTestUser(server);
    const { user, booking, targetSlot } = await createMovableBooking({ members: [member] });
    for (const caller of [member, await createTestUser(server)]) {
      expectApiError(await requestReschedule(caller, booking, targetSlot), 404, 'not_found');
    }
    expect(await fetchBooking(user, booking)).toEqual(booking);
  });

  it('returns 409 reschedule_not_allowed 1 ms after the cutoff', async () => {
    const result = await createMovableBooking();
    server.clock.setCurrentTime(addMilliseconds(new Date(result.booking.cancellationDeadline), 1));
    await expectRefusal(result, result.targetSlot, 409, 'reschedule_not_allowed');
  });

  it('returns 409 reschedule_not_allowed unless the booking is confirmed', async () => {
    const expiredCheckout = await createPendingBooking(server);
    server.clock.advanceTime(HOLD_DURATION_MS);
    const cancelledCheckout = await createConfirmedBooking(server);
    await cancelledCheckout.user.api.post(`/bookings/${cancelledCheckout.booking.id}/cancel`);
    const venue = await createTestVenue(server, { cancellationCutoffHours: 0 });
    const checkedInGame = await createCheckedInGame(server, {
      room: await createTestRoom(server, { venue }),
    });
    for (const result of [
      await createPendingBooking(server),
      expiredCheckout,
      cancelledCheckout,
      checkedInGame,
    ]) {
      const slot = await createOffsetSlot(server, result.slot, DAY_MS);
      await expectRefusal(result, slot, 409, 'reschedule_not_allowed');
    }
  });
});

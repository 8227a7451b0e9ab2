import { addMilliseconds, DAY_MS, HOUR_MS } from '@escape-room/contract';
import { sql } from 'kysely';
import { afterAll, expect, it } from 'vitest';
import { sendReminders } from '../../src/features/bookings/tickets/sendReminders';
import { createConfirmedBooking, listInboxItems } from '../support/bookings';
import { createTestSlot, createTestUser } from '../support/factories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

const listReminders = async (user) =>
  (await listInboxItems(server, user)).filter(({ kind }) => kind === 'reminder');

/** Runs the jobs at each lead time before the start, and returns the reminder count after each. */
async function countRemindersAt({ user, slot }, ...leadTimesMs) {
  const counts = [];
  for (const leadTimeMs of leadTimesMs) {
    server.clock.setCurrentTime(addMilliseconds(slot.startsAt, -leadTimeMs));
    await server.jobRunner.runAllJobs();
    counts.push((await listReminders(user)).length);
  }
  return counts;
}

it('reminds every ticket holder once at 24 hours and once at 2 hours', async () => {
  const member = await createTestUser(server);
  const ticket = await createConfirmedBooking(server, { members: [member] });
  expect(
    await countRemindersAt(
      ticket,
      DAY_MS + 1,
      DAY_MS,
      DAY_MS,
      2 * HOUR_MS + 1,
      2 * HOUR_MS,
      HOUR_MS,
    ),
  ).toEqual([0, 1, 1, 1, 2, 2]);
  expect(await listReminders(member)).toMatchObject(
    Array(2).fill({
      refType: 'booking',
      refId: ticket.booking.id,
      details: { startsAt: ticket.booking.startsAt },
    }),
  );
});

it('sends one reminder when runs are concurrent', async () => {
  const { user, slot } = await createConfirmedBooking(server);
  server.clock.setCurrentTime(addMilliseconds(slot.startsAt, -DAY_MS));
  await Promise.all(Array.from({ length: 5 }, () => sendReminders(server)));
  expect(await listReminders(user)).toHaveLength(1);
});

it('reminds later bookings while an earlier one fails, and retries that one', async () => {
  const failingTicket = await createConfirmedBooking(server);
  const slot = await createTestSlot(server, {
    startsAt: addMilliseconds(failingTicket.slot.startsAt, HOUR_MS),
  });
  const laterTicket = await createConfirmedBooking(server, { slot });
  await sql`ALTER TABLE notifications ADD CONSTRAINT injected_failure
    CHECK (user_id <> ${sql.lit(failingTicket.user.id)}) NOT VALID`.execute(server.database);
  expect(await countRemindersAt(laterTicket, DAY_MS)).toEqual([1]);
  expect(await listReminders(failingTicket.user)).toEqual([]);

  await sql`ALTER TABLE notifications DROP CONSTRAINT injected_failure`.execute(server.database);
  await sendReminders(server);
  expect(await listReminders(failingTicket.user)).toHaveLength(1);
});

it('skips a reminder whose time had passed at confirmation', async () => {
  const slot = await createTestSlot(server, {
    startsAt: addMilliseconds(server.clock.getCurrentTime(), 5 * HOUR_MS),
  });
  expect(
    await countRemindersAt(
      await createConfirmedBooking(server, { slot }),
      4 * HOUR_MS,
      2 * HOUR_MS,
    ),
  ).toEqual([0, 1]);
});

it('applies the preference at the time that each reminder is due', async () => {
  const ticket = await createConfirmedBooking(server);
  await ticket.user.api.patch('/me', { notifyPrefs: { reminders: false } });
  expect(await countRemindersAt(ticket, DAY_MS)).toEqual([0]);
  await ticket.user.api.patch('/me', { notifyPrefs: { reminders: true } });
  expect(await countRemindersAt(ticket, 23 * HOUR_MS, 2 * HOUR_MS)).toEqual([0, 1]);
});

it('sends none for a cancelled booking', async () => {
  const ticket = await createConfirmedBooking(server);
  await ticket.user.api.post(`/bookings/${ticket.booking.id}/cancel`);
  expect(await countRemindersAt(ticket, DAY_MS, 2 * HOUR_MS)).toEqual([0, 0]);
});

it('sends two overdue reminders as one, and none after the start', async () => {
  expect(await countRemindersAt(await createConfirmedBooking(server), HOUR_MS, 1)).toEqual([1, 1]);
  expect(await countRemindersAt(await createConfirmedBooking(server), 0)).toEqual([0]);
});

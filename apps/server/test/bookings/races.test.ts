import { setTimeout } from 'node:timers/promises';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '@escape-room/contract';
import { afterAll, afterEach, expect, it } from 'vitest';
import { createApiClient } from '../support/apiClient';
import {
  approvePayment,
  createConfirmedBooking,
  createPendingBooking,
  createUserWithBalance,
  expectIntegrity,
  fetchBooking,
  fetchGroup,
  getBalanceCents,
  listInboxItems,
  payTestShare,
  requestBooking,
  requestReschedule,
  requestSharePayment,
} from '../support/bookings';
import { startServerProcess } from '../support/childProcesses';
import { createOffsetSlot, createTestSlot, createTestUser } from '../support/factories';
import { startSmtpServer } from '../support/smtpServer';
import { createTestDatabase } from '../support/testDatabase';

/** Offsets between the two sides of a race, so that each side wins in some rounds. */
const START_OFFSETS_MS = [-40, -10, 0, 0, 10, 40];

const [testDatabase, smtpServer] = await Promise.all([createTestDatabase(), startSmtpServer()]);
const servers = await Promise.all([1, 2].map(() => startServerProcess(testDatabase, smtpServer)));
const [firstServer, secondServer] = servers;
afterAll(async () => {
  await Promise.all(servers.map((server) => server.close()));
  await Promise.all([smtpServer.close(), testDatabase.close()]);
});
afterEach(() => expectIntegrity(testDatabase));

const routeUserTo = (user, serverIndex) => ({
  ...user,
  api: createApiClient(servers[serverIndex % 2].url, user.token),
});
const advanceClocks = (durationMs) =>
  Promise.all(servers.map(({ clock }) => clock.advanceTime(durationMs)));
const listOutcomes = (responses) =>
  responses.map(({ body }) => body.error?.code ?? 'accepted').sort();
const listBalances = (users) =>
  Promise.all(users.map((user) => getBalanceCents(testDatabase, user)));
const requestCancellation = (user, booking) => user.api.post(`/bookings/${booking.id}/cancel`);

async function createUsersOnBothServers(userCount) {
  const users = await Promise.all(
    Array.from({ length: userCount }, () => createTestUser(firstServer)),
  );
  return users.map(routeUserTo);
}

function runRace(startOffsetMs, runFirst, runSecond) {
  return Promise.all([
    setTimeout(Math.max(startOffsetMs, 0)).then(runFirst),
    setTimeout(Math.max(-startOffsetMs, 0)).then(runSecond),
  ]);
}

/** Two shares of 4,000. The organiser's is paid; the member's awaits the approval of 3,000. */
async function createGroupAwaitingLastApproval() {
  const { user, booking, group } = await createPendingBooking(firstServer, { shareCount: 2 });
  await payTestShare(firstServer, group, { user });
  const member = await createUserWithBalance(firstServer, 1000);
  const { payment } = (await requestSharePayment(member, group, true)).body;
  return { user, member, booking, group, payment };
}

async function createTwoBookingsOfOneRoom() {
  const firstCheckout = await createConfirmedBooking(firstServer);
  const slot = await createOffsetSlot(firstServer, firstCheckout.slot, DAY_MS);
  return [firstCheckout, await createConfirmedBooking(firstServer, { slot })];
}

const listSlotIds = (results) =>
  Promise.all(results.map(async ({ user, booking }) => (await fetchBooking(user, booking)).slotId));

it('gives one slot to exactly one of 100 users', async () => {
  const slot = await createTestSlot(firstServer);
  const users = await createUsersOnBothServers(100);
  const responses = await Promise.all(users.map((user) => requestBooking(user, slot)));
  expect(listOutcomes(responses)).toEqual(['accepted', ...Array(99).fill('slot_unavailable')]);
});

it('gives overlapping slots of one room to exactly one of 20 users', async () => {
  const { room, startsAt } = await createTestSlot(firstServer);
  const users = await createUsersOnBothServers(20);
  const slots = await Promise.all(
    users.map((_, index) =>
      createTestSlot(firstServer, {
        room,
        startsAt: addMilliseconds(startsAt, (index + 1) * MINUTE_MS),
      }),
    ),
  );
  const responses = await Promise.all(
    users.map((user, index) => requestBooking(user, slots[index])),
  );
  expect(listOutcomes(responses)).toEqual(['accepted', ...Array(19).fill('slot_unavailable')]);
  // Without the room lock, the exclusion constraint would refuse some, with another message.
  expect(responses.filter(({ body }) => body.error?.message.endsWith('is not open'))).toHaveLength(
    19,
  );
});

it('gives the last share to exactly one of 30 users', async () => {
  const { group } = await createPendingBooking(firstServer, { shareCount: 2 });
  const users = await createUsersOnBothServers(30);
  const responses = await Promise.all(users.map((user) => requestSharePayment(user, group)));
  expect(listOutcomes(responses)).toEqual(['accepted', ...Array(29).fill('no_share_available')]);
});

it.each(START_OFFSETS_MS)(
  'funds or fully refunds when the last approval meets the deadline (%i ms)',
  async (startOffsetMs) => {
    const { user, member, group, payment } = await createGroupAwaitingLastApproval();
    await advanceClocks(DAY_MS);
    await runRace(
      startOffsetMs,
      () => approvePayment(firstServer, payment.id),
      () => secondServer.api.post('/dev/jobs/run'),
    );
    const { status, bookingStatus } = await fetchGroup(user, group);
    expect([
      ['funded', 'confirmed', 0, 0],
      ['failed', 'expired', 4000, 4000],
    ]).toContainEqual([status, bookingStatus, ...(await listBalances([user, member]))]);
  },
);

it.each(START_OFFSETS_MS)(
  "refunds both payers when the last approval meets the organiser's cancel (%i ms)",
  async (startOffsetMs) => {
    const { user, member, booking, payment } = await createGroupAwaitingLastApproval();
    await runRace(
      startOffsetMs,
      () => approvePayment(secondServer, payment.id),
      () => requestCancellation(user, booking),
    );
    expect((await fetchBooking(user, booking)).status).toBe('cancelled');
    expect(await listBalances([user, member])).toEqual([4000, 4000]);
  },
);

it('spends one balance once across concurrent checkouts', { repeats: 4 }, async () => {
  const user = await createUserWithBalance(firstServer, 9000);
  const slots = [await createTestSlot(firstServer), await createTestSlot(firstServer)];
  const { group } = await createPendingBooking(firstServer, { shareCount: 2 });
  const responses = await Promise.all([
    ...slots.map((slot, index) =>
      requestBooking(routeUserTo(user, index), slot, { applyBalance: true }),
    ),
    requestSharePayment(user, group, true),
  ]);
  expect(listOutcomes(responses)).toEqual(Array(3).fill('accepted'));
  const chargedCents = responses.reduce(
    (sum, { body }) => sum + (body.payment?.amountCents ?? 0),
    0,
  );
  expect(chargedCents).toBe(8000 + 8000 + 4000 - 9000);
  expect(await listBalances([user])).toEqual([0]);
});

it('refunds once when one booking is cancelled twice', { repeats: 4 }, async () => {
  const { user, booking } = await createConfirmedBooking(firstServer);
  const responses = await Promise.all(
    [0, 1].map((index) => requestCancellation(routeUserTo(user, index), booking)),
  );
  expect(listOutcomes(responses)).toEqual(['accepted', 'accepted']);
  expect(await listBalances([user])).toEqual([8000]);
  expect(await listInboxItems(testDatabase, user)).toMatchObject([
    { kind: 'confirmation' },
    { kind: 'booking_cancelled' },
  ]);
});

it('does not deadlock when groups with the same payers are cancelled at once', async () => {
  const users = await createUsersOnBothServers(4);
  const results = await Promise.all(
    users.map((user) =>
      createConfirmedBooking(firstServer, {
        user,
        members: users.filter((member) => member !== user),
      }),
    ),
  );
  const responses = await Promise.all(
    results.map(({ user, booking }) => requestCancellation(user, booking)),
  );
  expect(listOutcomes(responses)).toEqual(Array(4).fill('accepted'));
  expect(await listBalances(users)).toEqual(Array(4).fill(8000));
});

it('moves exactly one of two bookings to one slot', { repeats: 4 }, async () => {
  const results = await createTwoBookingsOfOneRoom();
  const targetSlot = await createOffsetSlot(firstServer, results[0].slot, 2 * DAY_MS);
  const responses = await Promise.all(
    results.map(({ user, booking }, index) =>
      requestReschedule(routeUserTo(user, index), booking, targetSlot),
    ),
  );
  expect(listOutcomes(responses)).toEqual(['accepted', 'slot_unavailable']);
  // Without the room lock, the unique index would refuse the second, with another message.
  expect(responses.find(({ body }) => body.error).body.error.message).toMatch(/is not open$/);
  expect(await listSlotIds(results)).toEqual(
    results.map(({ slot }, index) => (responses[index].status === 200 ? targetSlot.id : slot.id)),
  );
});

it("refuses both of two bookings that move to each other's slot", { repeats: 4 }, async () => {
  const results = await createTwoBookingsOfOneRoom();
  const responses = await Promise.all(
    results.map(({ user, booking }, index) =>
      requestReschedule(routeUserTo(user, index), booking, results[1 - index].slot),
    ),
  );
  expect(listOutcomes(responses)).toEqual(['slot_unavailable', 'slot_unavailable']);
  expect(await listSlotIds(results)).toEqual(results.map(({ slot }) => slot.id));
});

it.each(START_OFFSETS_MS)(
  'refunds once and releases both slots when a move meets a cancellation (%i ms)',
  async (startOffsetMs) => {
    const member = await createTestUser(firstServer);
    const { user, booking, slot } = await createConfirmedBooking(firstServer, {
      members: [member],
    });
    const targetSlot = await createOffsetSlot(firstServer, slot, DAY_MS);
    const [move, cancellation] = await runRace(
      startOffsetMs,
      () => requestReschedule(routeUserTo(user, 1), booking, targetSlot),
      () => requestCancellation(user, booking),
    );
    expect([
      ['accepted', targetSlot.id],
      ['reschedule_not_allowed', slot.id],
    ]).toContainEqual([...listOutcomes([move]), cancellation.body.slotId]);
    expect(await listBalances([user, member])).toEqual([4000, 4000]);
    expect((await listInboxItems(testDatabase, member)).at(-1)).toMatchObject({
      kind: 'booking_cancelled',
      details: { startsAt: cancellation.body.startsAt },
    });
    const responses = await Promise.all(
      [slot, targetSlot].map((item) => requestBooking(member, item)),
    );
    expect(listOutcomes(responses)).toEqual(['accepted', 'accepted']);
  },
);

it.each(START_OFFSETS_MS)(
  'accepts either a move into the cutoff or a cancellation, never both (%i ms)',
  async (startOffsetMs) => {
    const { user, booking, slot } = await createConfirmedBooking(firstServer);
    const targetSlot = await createOffsetSlot(firstServer, slot, -2.5 * DAY_MS);
    const [move, cancellation] = await runRace(
      startOffsetMs,
      () => requestReschedule(routeUserTo(user, 1), booking, targetSlot),
      () => requestCancellation(user, booking),
    );
    expect([
      [200, 409, 0],
      [409, 200, 8000],
    ]).toContainEqual([move.status, cancellation.status, ...(await listBalances([user]))]);
  },
);

it('settles an approval without a webhook on the next job run, during its backoff', async () => {
  const { user, payment } = await createPendingBooking(firstServer);
  await advanceClocks(2 * DAY_MS);
  await firstServer.api.post('/dev/jobs/run');
  await approvePayment(firstServer, payment.id, { sendWebhook: false });
  await secondServer.api.post('/dev/jobs/run');
  expect(await listBalances([user])).toEqual([8000]);
});

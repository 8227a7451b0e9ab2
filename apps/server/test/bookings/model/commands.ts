import { HOLD_DURATION_MS, HOUR_MS, MINUTE_MS } from '@escape-room/contract';
import fc from 'fast-check';
import { expect } from 'vitest';
import { definePreparedQuery } from '../../../src/database/preparedQuery';
import { createBookingsFeature } from '../../../src/features/bookings/feature';
import {
  expectIntegrity,
  fetchBooking,
  requestBooking,
  requestReschedule,
  requestSharePayment,
  sendPaymentWebhook,
} from '../../support/bookings';

const selectState = definePreparedQuery(
  'select_model_state',
  `SELECT
     (SELECT json_agg(balance_cents ORDER BY array_position($1::uuid[], id)) FROM users) AS balances,
     (SELECT count(*) FROM payments) AS payment_count,
     (SELECT coalesce(json_object_agg(bookings.id, json_build_object(
         'status', bookings.status,
         'slotId', bookings.slot_id,
         'startsAt', extract(epoch FROM bookings.starts_at) * 1000,
         'groupStatus', booking_groups.status,
         'payers', ARRAY(SELECT array_position($1, user_id) - 1 FROM shares
           WHERE group_id = booking_groups.id AND paid_at IS NOT NULL ORDER BY share_index))), '{}')
       FROM bookings LEFT JOIN booking_groups ON booking_id = bookings.id) AS bookings`,
);

function getExpectedBookingState({ status, isGroup, shares }) {
  if (!isGroup) return { status, groupStatus: null, payers: [] };
  const payers = shares.filter(({ isPaid }) => isPaid).map(({ owner }) => owner);
  const unfundedStatus = status === 'pending_payment' ? 'open' : 'failed';
  return {
    status,
    payers,
    groupStatus: payers.length === shares.length ? 'funded' : unfundedStatus,
  };
}

async function expectModelState(model, { server, users, slots }) {
  const [state] = await selectState(
    server.database,
    users.map(({ id }) => id),
  );
  expect(state).toEqual({
    balances: model.balances,
    paymentCount: model.payments.length,
    bookings: Object.fromEntries(
      model.bookings.map((booking) => [
        booking.id,
        {
          ...getExpectedBookingState(booking),
          slotId: slots[booking.slot].id,
          startsAt: model.slots[booking.slot].startsAt,
        },
      ]),
    ),
  });
}

/** Compares a response with the model's outcome, and gives the model's new rows their ids. */
function expectOutcome(model, outcome, { body }) {
  expect(body.error?.code).toBe(outcome.startsWith('ok') ? undefined : outcome);
  const [booking, payment] = [model.bookings.at(-1), model.payments.at(-1)];
  if (booking && !booking.id)
    Object.assign(booking, { id: body.booking.id, inviteToken: body.group?.inviteToken });
  if (payment && !payment.id) {
    expect(body.payment?.amountCents).toBe(payment.amountCents);
    payment.id = body.payment.id;
  }
  return outcome;
}

async function deliverWebhook(model, server, payment) {
  model.recordPayment(payment);
  await sendPaymentWebhook(server, payment.id);
}

const listBookings = (model) => model.bookings;
const listGroups = (model) => model.bookings.filter(({ isGroup }) => isGroup);
const listPayments = (model) => model.payments;
const indexArbitrary = fc.nat(999);

async function runReschedule(model, { users, slots }, booking, slot) {
  const response = await requestReschedule(users[booking.booker], booking, slots[slot]);
  return expectOutcome(model, model.rescheduleBooking(booking, slot), response);
}

/**
 * weight is the operation's relative frequency. An operation with listTargets acts on a recent
 * item of that list. runOperation can return the name of its outcome.
 */
const OPERATIONS = {
  createBooking: {
    weight: 5,
    inputs: {
      slotIndex: indexArbitrary,
      request: fc.record({
        players: fc.integer({ min: 2, max: 6 }),
        shareCount: fc.constantFrom(undefined, undefined, 2, 3, 3),
        applyBalance: fc.boolean(),
      }),
    },
    async runOperation(model, { users, slots }, { user, slotIndex, request }) {
      const slot = slotIndex % slots.length;
      const outcome = model.createBooking(user, slot, request);
      return expectOutcome(model, outcome, await requestBooking(users[user], slots[slot], request));
    },
  },
  retryPayment: {
    weight: 1,
    listTargets: listBookings,
    async runOperation(model, { users }, { target }) {
      const response = await users[target.booker].api.post(`/bookings/${target.id}/payments`);
      return expectOutcome(model, model.retryPayment(target), response);
    },
  },
  joinGroup: {
    weight: 1,
    listTargets: listGroups,
    async runOperation(model, { users }, { target, user }) {
      const response = await users[user].api.post(`/invites/${target.inviteToken}/members`);
      return expectOutcome(model, model.joinGroup(target, user), response);
    },
  },
  payShare: {
    weight: 6,
    listTargets: listGroups,
    inputs: { applyBalance: fc.boolean() },
    async runOperation(model, { users }, { target, user, applyBalance }) {
      const response = await requestSharePayment(users[user], target, applyBalance);
      return expectOutcome(model, model.payShare(target, user, applyBalance), response);
    },
  },
  cancelBooking: {
    weight: 2,
    listTargets: listBookings,
    async runOperation(model, { users }, { target }) {
      const response = await users[target.booker].api.post(`/bookings/${target.id}/cancel`);
      return expectOutcome(model, model.cancelBooking(target), response);
    },
  },
  rescheduleAnyBooking: {
    weight: 1,
    listTargets: listBookings,
    inputs: { slotIndex: indexArbitrary },
    runOperation: (model, system, { target, slotIndex }) =>
      runReschedule(model, system, target, slotIndex % model.slots.length),
  },
  rescheduleConfirmedBooking: {
    weight: 2,
    listTargets: (model) => model.listBookings('confirmed'),
    inputs: { slotIndex: indexArbitrary },
    runOperation(model, system, { target, slotIndex }) {
      const roomSlots = [...model.slots.keys()].filter(
        (slot) => model.slots[slot].room === model.slots[target.slot].room,
      );
      return runReschedule(model, system, target, roomSlots[slotIndex % roomSlots.length]);
    },
  },
  readBooking: {
    weight: 1,
    listTargets: listBookings,
    async runOperation(model, { users }, { target }) {
      model.expireBooking(target);
      expect((await fetchBooking(users[target.booker], target)).status).toBe(target.status);
    },
  },
  approvePayment: {
    weight: 5,
    listTargets: listPayments,
    inputs: { excessCents: fc.constantFrom(0, 0, 0, 0, 0, 0, 0, 1), isWebhookLost: fc.boolean() },
    async runOperation(model, { server }, { target, excessCents, isWebhookLost }) {
      // The model knows neither the reconciliation backoff nor the order of a batch of lookups.
      const isOutcomePredictable =
        model.currentTime - target.createdAt <= HOLD_DURATION_MS &&
        model.payments.every(
          ({ booking, charges }) =>
            booking !== target.booking || charges.every(({ isRecorded }) => isRecorded),
        );
      target.charges.push(
        server.paymentProvider.addCharge(target.id, target.amountCents + excessCents),
      );
      if (isWebhookLost && isOutcomePredictable) return 'ok_webhook_lost';
      await deliverWebhook(model, server, target);
    },
  },
  rejectPayment: {
    weight: 1,
    listTargets: listPayments,
    async runOperation(model, { server }, { target }) {
      server.paymentProvider.rejectPayment(target.id);
      await deliverWebhook(model, server, target);
    },
  },
  refundCharge: {
    weight: 1,
    listTargets: (model) => model.payments.filter(({ charges }) => charges.length > 0),
    async runOperation(model, { server }, { target }) {
      server.paymentProvider.refundCharge(target.charges[0]);
      await deliverWebhook(model, server, target);
    },
  },
  repeatWebhook: {
    weight: 1,
    listTargets: listPayments,
    runOperation: (model, { server }, { target }) => deliverWebhook(model, server, target),
  },
  advanceClock: {
    weight: 3,
    inputs: {
      durationMs: fc.constantFrom(
        1,
        MINUTE_MS,
        5 * MINUTE_MS,
        HOLD_DURATION_MS - 1,
        HOLD_DURATION_MS,
        HOLD_DURATION_MS,
        6 * HOUR_MS,
        24 * HOUR_MS,
      ),
    },
    runOperation(model, { server }, { durationMs }) {
      model.currentTime += durationMs;
      server.clock.advanceTime(durationMs);
    },
  },
  runJobs: {
    weight: 1,
    async runOperation(model, { server }) {
      model.runJobs();
      for (const { runJob } of createBookingsFeature(server).periodicJobs) await runJob();
    },
  },
};

function createCommand(name, { listTargets, runOperation }, input) {
  return {
    toString: () => `${name}(${JSON.stringify(input)})`,
    check: (model) => !listTargets || listTargets(model).length > 0,
    async run(model, system) {
      const targets = listTargets?.(model) ?? [];
      const target = targets.at(-1 - (input.targetOffset % targets.length));
      const user = input.userIndex % system.users.length;
      const outcome = await runOperation(model, system, { ...input, target, user });
      await expectModelState(model, system);
      await expectIntegrity(system.server);
      system.recordOutcome(`${name} ${outcome ?? 'ok'}`);
    },
  };
}

export const commandArbitrary = fc.oneof(
  ...Object.entries(OPERATIONS).map(([name, operation]) => ({
    weight: operation.weight,
    arbitrary: fc
      .record({
        userIndex: indexArbitrary,
        targetOffset: fc.constantFrom(0, 0, 0, 1, 1, 2, 3, 5),
        ...operation.inputs,
      })
      .map((input) => createCommand(name, operation, input)),
  })),
);

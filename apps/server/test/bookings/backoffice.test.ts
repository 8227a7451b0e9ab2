import { sql } from 'kysely';
import Papa from 'papaparse';
import { afterAll, describe, expect, it } from 'vitest';
import { checkIntegrity } from '../../src/features/bookings/checkIntegrity';
import {
  approvePayment,
  createConfirmedBooking,
  createPendingBooking,
  createUserWithBalance,
  expectIntegrity,
  getBalanceCents,
  listInboxItems,
  sendPaymentWebhook,
} from '../support/bookings';
import { runBackoffice } from '../support/childProcesses';
import { createTestRoom, createTestSlot, createTestUser } from '../support/factories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { clock, database } = server;
afterAll(() => server.close());

async function expectFailure(resultPromise, expectedMessage) {
  expect(await resultPromise).toMatchObject({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringContaining(expectedMessage),
  });
}

describe('credit-balance and debit-balance', () => {
  const runAdjustment = (commandName, email, amountCents, reason = 'Reintegro') =>
    runBackoffice(server, commandName, email, `--amount-cents=${amountCents}`, '--reason', reason);

  it('post ledger entries, and never make a balance negative', async () => {
    const user = await createTestUser(server);
    expect((await runAdjustment('credit-balance', user.email.toUpperCase(), 5000)).exitCode).toBe(
      0,
    );
    expect((await runAdjustment('debit-balance', user.email, 2000)).exitCode).toBe(0);
    await expectFailure(
      runAdjustment('debit-balance', user.email, 3001),
      'at most the balance (3000)',
    );

    expect((await user.api.get('/me/balance-entries')).body.items).toMatchObject([
      { amountCents: -2000, reason: 'Reintegro' },
      { amountCents: 5000, reason: 'Reintegro' },
    ]);
    expect(await listInboxItems(server, user)).toMatchObject([
      { kind: 'balance_credit', details: { amountCents: 5000 } },
    ]);
    await expectIntegrity(server);
  });

  it.each([
    ['100', 'Reintegro', 'No account has the email'],
    ['1.000', 'Reintegro', '--amount-cents'],
    ['0', 'Reintegro', '--amount-cents'],
    ['100', ' ', '--reason'],
  ])(
    'refuse amount %s with reason "%s" for an unknown account: %s',
    async (amountCents, reason, expectedMessage) => {
      const { exitCode, stderr } = await runAdjustment(
        'credit-balance',
        'nobody@example.com',
        amountCents,
        reason,
      );
      expect(exitCode).toBe(1);
      expect(stderr.split('Usage:')[0]).toContain(expectedMessage);
    },
  );
});

describe('export-bookings', () => {
  const runExport = (venueKey, from, to, ...options) =>
    runBackoffice(server, 'export-bookings', venueKey, '--from', from, '--to', to, ...options);

  it('writes venue times, refunds and payable amounts, and escapes formulae', async () => {
    clock.setCurrentTime('2027-01-11T15:00:00Z');
    const room = await createTestRoom(server, {
      name: 'El "Ñandú", 2',
      pricePerPlayerCents: 250_010,
    });
    const createSlot = (startsAt) => createTestSlot(server, { room, startsAt: new Date(startsAt) });
    const user = await createUserWithBalance(server, 40, { name: '=1+1\nAna;=2+2' });
    const cancelledCheckout = await createConfirmedBooking(server, {
      slot: await createSlot('2027-01-15T03:00Z'),
    });
    await cancelledCheckout.user.api.post(`/bookings/${cancelledCheckout.booking.id}/cancel`);
    const pendingCheckout = await createPendingBooking(server, {
      slot: await createSlot('2027-01-15T15:00Z'),
    });
    const refundedCheckout = await createPendingBooking(server, {
      user,
      applyBalance: true,
      slot: await createSlot('2027-01-16T15:00Z'),
    });
    server.paymentProvider.refundCharge(await approvePayment(server, refundedCheckout.payment.id));
    await sendPaymentWebhook(server, refundedCheckout.payment.id);
    const confirmedCheckout = await createConfirmedBooking(server, {
      slot: await createSlot('2027-01-17T01:30Z'),
    });
    await createConfirmedBooking(server, { slot: await createSlot('2027-01-17T03:00Z') });
    await createConfirmedBooking(server, {
      slot: await createTestSlot(server, { startsAt: pendingCheckout.slot.startsAt }),
    });

    const { stdout } = await runExport(
      room.venue.venueKey.toUpperCase(),
      '2027-01-15',
      '2027-01-16',
    );
    expect(stdout).toMatch(
      /^\uFEFFcode,room,start,booker,players,status,total,refunded,payable,provider_refunded\r\n/,
    );
    const rows = Papa.parse(stdout, { skipEmptyLines: true }).data.slice(1);
    expect(rows.map((row) => row.slice(0, 2))).toEqual(
      [cancelledCheckout, pendingCheckout, refundedCheckout, confirmedCheckout].map(
        ({ booking }) => [booking.code, room.name],
      ),
    );
    expect(rows.map((row) => row.slice(2).join('|'))).toEqual([
      '2027-01-15 00:00|Ana Pérez|4|cancelled|10000.40|10000.40|0.00|0.00',
      '2027-01-15 12:00|Ana Pérez|4|pending_payment|10000.40|0.00|0.00|0.00',
      "2027-01-16 12:00|'=1+1\nAna;'=2+2|4|confirmed|10000.40|10000.00|0.40|10000.00",
      '2027-01-16 22:30|Ana Pérez|4|confirmed|10000.40|0.00|10000.40|0.00',
    ]);
    expect(
      (await runExport(room.venue.venueKey, '2027-01-16', '2027-01-16', '--decimal-comma')).stdout,
    ).toContain(';confirmed;10000,40;0,00;10000,40;0,00\r\n');
  });

  it.each([
    ['2027-01-01', '2027-01-31', 'venue_key'],
    ['2027-02-30', '2027-03-01', 'YYYY-MM-DD date'],
    ['2027-02-02', '2027-02-01', '--to must not precede'],
  ])('refuses an unknown venue from %s to %s: %s', (from, to, expectedMessage) =>
    expectFailure(runExport('unknown', from, to), expectedMessage),
  );
});

describe('cancel-booking', () => {
  it('refunds and notifies every payer after the cutoff, once', async () => {
    const member = await createTestUser(server);
    const { user, booking } = await createConfirmedBooking(server, { members: [member] });
    await database
      .updateTable('bookings')
      .set({ status: 'completed' })
      .where('id', '=', booking.id)
      .execute();
    const runCancellation = (code) =>
      runBackoffice(server, 'cancel-booking', code, '--reason', 'Corte de luz');

    expect((await runCancellation(booking.code.toLowerCase())).exitCode).toBe(0);
    await expectFailure(runCancellation(booking.code), 'already cancelled');
    await expectFailure(runCancellation('UNKNOWN1'), 'No booking has the code');
    for (const payer of [user, member]) {
      expect(await getBalanceCents(server, payer)).toBe(4000);
      expect(await listInboxItems(server, payer)).toContainEqual(
        expect.objectContaining({ kind: 'booking_cancelled' }),
      );
    }
    await expectIntegrity(server);
  });
});

describe('check-integrity', () => {
  it.each([
    [
      /slot .* has 2 active bookings/,
      ({ singleCheckout, groupCheckout }) => `DROP INDEX bookings_active_slot_key;
        UPDATE bookings SET slot_id = '${singleCheckout.slot.id}' WHERE id = '${groupCheckout.booking.id}'`,
    ],
    [
      /overlaps another active booking/,
      ({
        singleCheckout,
        groupCheckout,
      }) => `ALTER TABLE bookings DROP CONSTRAINT bookings_active_overlap_excl;
        UPDATE bookings SET room_id = '${singleCheckout.slot.roomId}' WHERE id = '${groupCheckout.booking.id}'`,
    ],
    [
      /has balance_cents 1 and ledger sum 0/,
      ({ singleCheckout }) =>
        `UPDATE users SET balance_cents = 1 WHERE id = '${singleCheckout.user.id}'`,
    ],
    [
      /has balance_cents -1 and ledger sum -1/,
      ({ singleCheckout }) => `ALTER TABLE users DROP CONSTRAINT users_balance_cents_check;
        UPDATE users SET balance_cents = -1 WHERE id = '${singleCheckout.user.id}';
        INSERT INTO balance_entries (user_id, amount_cents, source_type, source_id, reason, created_at)
        VALUES ('${singleCheckout.user.id}', -1, 'adjustment', gen_random_uuid(), '', now())`,
    ],
    [
      /is confirmed with total_cents 8000, but its net funds are 0/,
      ({ singleCheckout }) =>
        `DELETE FROM provider_charges WHERE payment_id = '${singleCheckout.payment.id}'`,
    ],
    [
      /is cancelled with total_cents 8000, but its net funds are 8000/,
      ({ singleCheckout }) =>
        `UPDATE bookings SET status = 'cancelled' WHERE id = '${singleCheckout.booking.id}'`,
    ],
    [
      /its shares sum to 8002/,
      ({ groupCheckout }) =>
        `UPDATE shares SET amount_cents = 4001 WHERE group_id = '${groupCheckout.group.id}'`,
    ],
    [
      /has paid 2 shares/,
      ({ groupCheckout }) => `ALTER TABLE shares DROP CONSTRAINT shares_user_id_group_id_key;
        UPDATE shares SET user_id = '${groupCheckout.user.id}' WHERE group_id = '${groupCheckout.group.id}'`,
    ],
    [
      /is open with 2 of 2 shares paid/,
      ({ groupCheckout }) =>
        `UPDATE booking_groups SET status = 'open' WHERE id = '${groupCheckout.group.id}'`,
    ],
  ])('reports %s', async (expectedPattern, buildCorruptionSql) => {
    const singleCheckout = await createConfirmedBooking(server);
    const groupCheckout = await createConfirmedBooking(server, {
      members: [await createTestUser(server)],
    });
    const transaction = await database.startTransaction().execute();
    try {
      await sql.raw(buildCorruptionSql({ singleCheckout, groupCheckout })).execute(transaction);
      expect(await checkIntegrity(transaction)).toEqual([expect.stringMatching(expectedPattern)]);
    } finally {
      await transaction.rollback().execute();
    }
  });

  it('exits with status 1 only when it prints a violation', async ({ onTestFinished }) => {
    expect((await runBackoffice(server, 'check-integrity')).exitCode).toBe(0);
    const { id } = await createTestUser(server, { balanceCents: 5 });
    onTestFinished(() =>
      database.updateTable('users').set({ balanceCents: 0 }).where('id', '=', id).execute(),
    );
    await expectFailure(runBackoffice(server, 'check-integrity'), id);
  });
});

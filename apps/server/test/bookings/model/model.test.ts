import { addMilliseconds, HOUR_MS } from '@escape-room/contract';
import fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, expect, it } from 'vitest';
import { createUserWithBalance } from '../../support/bookings';
import { createTestRoom, createTestSlot } from '../../support/factories';
import { FakePaymentProvider } from '../../support/fakes';
import { startTestServer } from '../../support/testServer';
import { BookingModel } from './BookingModel';
import { commandArbitrary } from './commands';

const SEED = Number(process.env.MODEL_TEST_SEED ?? 1);
const OPERATION_COUNT = Number(process.env.MODEL_TEST_OPERATION_COUNT ?? 600);
const MAX_SEQUENCE_LENGTH = 200;
const SHRINK_TIMEOUT_MS = 120_000;
const INITIAL_BALANCES = [1, 700, 1500, 3000, 9000];
const ROOM_PRICES_CENTS = [2000, 3333];
/** Slots half an hour apart overlap. The first is inside the cancellation cutoff. */
const SLOT_OFFSETS_HOURS = [7, 40, 100, 100.5, 170, 240];

const server = await startTestServer();
afterAll(() => server.close());

/** Each sequence starts from empty tables, so the cost of a step does not grow during a long run. */
async function resetSystem() {
  await sql`
    ALTER TABLE balance_entries DISABLE TRIGGER balance_entries_append_only;
    TRUNCATE users, venues, idempotency_keys, rate_limits CASCADE;
    ALTER TABLE balance_entries ENABLE TRIGGER balance_entries_append_only;
    SELECT FROM graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))
  `.execute(server.database);
  Object.assign(server.paymentProvider, new FakePaymentProvider());
  server.logs.length = 0;

  const currentTime = new Date('2027-01-11T15:00:00Z');
  server.clock.setCurrentTime(currentTime);
  const users = await Promise.all(
    INITIAL_BALANCES.map((balanceCents) => createUserWithBalance(server, balanceCents)),
  );
  const rooms = await Promise.all(
    ROOM_PRICES_CENTS.map((pricePerPlayerCents) => createTestRoom(server, { pricePerPlayerCents })),
  );
  const slots = await Promise.all(
    rooms.flatMap((room) =>
      SLOT_OFFSETS_HOURS.map((hours) =>
        createTestSlot(server, { room, startsAt: addMilliseconds(currentTime, hours * HOUR_MS) }),
      ),
    ),
  );
  const model = new BookingModel({
    currentTime: currentTime.getTime(),
    balances: INITIAL_BALANCES,
    slots: slots.map(({ room, startsAt }) => ({
      room: room.id,
      startsAt: startsAt.getTime(),
      pricePerPlayerCents: room.pricePerPlayerCents,
    })),
  });
  return { model, users, slots };
}

it(
  `matches the model and keeps the invariants for ${OPERATION_COUNT} operations`,
  { timeout: 0 },
  async () => {
    const outcomeCounts = {};
    let operationCount = 0;
    function recordOutcome(outcome) {
      outcomeCounts[outcome] = (outcomeCounts[outcome] ?? 0) + 1;
      operationCount++;
    }
    const property = fc.asyncProperty(
      fc.commands([commandArbitrary], { maxCommands: MAX_SEQUENCE_LENGTH, size: 'max' }),
      async (commands) => {
        const { model, users, slots } = await resetSystem();
        await fc.asyncModelRun(
          () => ({ model, real: { server, users, slots, recordOutcome } }),
          commands,
        );
        expect(server.logs.filter((record) => record.err)).toEqual([]);
      },
    );
    // One sequence per seed, so the seed that a failure reports reproduces it at once.
    for (let seed = SEED; operationCount < OPERATION_COUNT; seed++) {
      await fc.assert(property, {
        seed,
        numRuns: 1,
        unbiased: true,
        interruptAfterTimeLimit: SHRINK_TIMEOUT_MS,
        markInterruptAsFailure: true,
      });
    }
    if (process.env.MODEL_TEST_OPERATION_COUNT)
      console.log({ operationCount }, Object.entries(outcomeCounts).sort());
  },
);

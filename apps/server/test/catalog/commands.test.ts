import { addDays } from '@escape-room/i18n';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { insertSlotBooking, listSlots, listSlotStatuses } from '../support/catalog';
import { createCatalogDirectory, getSampleDirectory } from '../support/catalogFiles';
import { runBackoffice } from '../support/childProcesses';
import { startTestServer } from '../support/testServer';

// The back office reads the system clock.
const startTime = new Date();
const getSaturday = (weekCount) =>
  addDays(startTime.toISOString(), 6 - startTime.getUTCDay() + 7 * weekCount);
let server;
let importResult;
let roomId;

beforeAll(async () => {
  server = await startTestServer();
  server.clock.setCurrentTime(startTime);
  importResult = await runBackoffice(
    server,
    'import-catalog',
    getSampleDirectory('excel-argentina'),
  );
  roomId = (await server.api.get('/rooms?type=horror')).body.items[0].id;
});
afterAll(() => server.close());

describe('import-catalog', () => {
  it('prints a summary and warnings', () => {
    expect(importResult).toEqual({
      exitCode: 0,
      stdout: expect.stringContaining('rooms: 4 created, 0 updated'),
      stderr: expect.stringContaining('Warning: rooms.csv, row 1: column "Notas" is ignored'),
    });
  });

  it('accepts --dry-run and --date-order', async () => {
    const directory = await createCatalogDirectory({
      'schedules.csv': 'room_key,day,start_times\nsotano,04/03/2027,20:00',
    });
    const { stdout } = await runBackoffice(
      server,
      'import-catalog',
      directory,
      '--dry-run',
      '--date-order',
      'mdy',
    );
    expect(stdout).toContain('~ sotano: 2027-04-03 "" -> "20:00"');
    expect(await listSlots(server, roomId, getSaturday(1))).toHaveLength(3);
  });
});

describe('close-slots and open-slots', () => {
  it('close and reopen one start time', async () => {
    const date = getSaturday(2);
    const selection = ['Sotano', '--date', date, '--time', '22:30'];
    expect((await runBackoffice(server, 'close-slots', ...selection)).exitCode).toBe(0);
    expect(await listSlotStatuses(server, roomId, date)).toEqual([
      '14:30 open',
      '16:00 open',
      '22:30 closed',
    ]);
    expect((await runBackoffice(server, 'open-slots', ...selection)).exitCode).toBe(0);
    expect(await listSlotStatuses(server, roomId, date)).toEqual([
      '14:30 open',
      '16:00 open',
      '22:30 open',
    ]);
  });

  it('expire an overdue hold, and close its slot', async () => {
    const date = getSaturday(4);
    const [slot] = await listSlots(server, roomId, date);
    const hold = await insertSlotBooking(server, slot.id, {
      status: 'pending_payment',
      holdUntil: startTime,
    });
    expect(await runBackoffice(server, 'close-slots', 'sotano', '--date', date)).toMatchObject({
      exitCode: 0,
      stdout: 'Slots closed: 3\n',
    });
    const { rows } = await server.pool.query('SELECT status FROM bookings WHERE id = $1', [
      hold.id,
    ]);
    expect(rows).toEqual([{ status: 'expired' }]);
  });

  it('close the open slots of a date, and fail with the held and booked ones', async () => {
    const date = getSaturday(3);
    const [firstSlot, secondSlot] = await listSlots(server, roomId, date);
    const booking = await insertSlotBooking(server, firstSlot.id);
    const hold = await insertSlotBooking(server, secondSlot.id, { status: 'pending_payment' });
    expect(await runBackoffice(server, 'close-slots', 'sotano', '--date', date)).toEqual({
      exitCode: 1,
      stdout: 'Slots closed: 1\n',
      stderr: expect.stringContaining(
        `${date} 14:30 booked (booking ${booking.code})\n  ${date} 16:00 held (booking ${hold.code})`,
      ),
    });
    expect(await listSlotStatuses(server, roomId, date)).toEqual([
      '14:30 booked',
      '16:00 held',
      '22:30 closed',
    ]);
  });
});

it.each([
  ['Import failed with 5 errors', ['import-catalog', getSampleDirectory('invalid')]],
  ['must be an existing directory', ['import-catalog', getSampleDirectory('absent')]],
  ['No room has the room_key "cripta"', ['close-slots', 'cripta', '--date', getSaturday(1)]],
  ['has no future slot', ['close-slots', 'sotano', '--date', getSaturday(1), '--time', '09:00']],
  ['valid YYYY-MM-DD date', ['open-slots', 'sotano', '--date', '2027-02-30']],
])('a command fails with "%s"', async (expectedMessage, commandArguments) => {
  expect(await runBackoffice(server, ...commandArguments)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});

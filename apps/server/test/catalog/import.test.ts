import { DAY_MS } from '@escape-room/contract';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { closeSlots } from '../../src/features/bookings/closeSlots';
import { openSlots } from '../../src/features/catalog/slotClosure';
import { insertSlotBooking, listSlots, listSlotStatuses } from '../support/catalog';
import {
  getSampleDirectory,
  importDirectory,
  importFiles,
  NO_CHANGES,
  readCleanFile,
} from '../support/catalogFiles';
import { startTestServer } from '../support/testServer';

const SATURDAY = '2027-01-16';
const [venuesCsv, roomsCsv] = await Promise.all(['venues', 'rooms'].map(readCleanFile));
let server;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  server.clock.setCurrentTime('2027-01-11T15:00:00Z');
  for (const table of ['bookings', 'slots', 'scheduleEntries', 'rooms', 'venues']) {
    await server.database.deleteFrom(table).execute();
  }
});
afterAll(() => server.close());

const importSample = (name, options = {}) =>
  importDirectory(server, getSampleDirectory(name), options);
const importSchedule = (...rows) =>
  importFiles(server, { 'schedules.csv': ['room_key,day,start_times', ...rows].join('\n') });
const getRoom = (roomKey) =>
  server.database.selectFrom('rooms').selectAll().where('roomKey', '=', roomKey).executeTakeFirst();
const listStatuses = async (date, roomKey = 'sotano') =>
  listSlotStatuses(server, (await getRoom(roomKey)).id, date);

/** xmin changes whenever a row is rewritten, even with the same values. */
function dumpTables(tableNames = ['venues', 'rooms', 'schedule_entries', 'slots']) {
  return Promise.all(
    tableNames.map(
      async (name) =>
        (await sql`SELECT xmin, * FROM ${sql.table(name)} ORDER BY ctid`.execute(server.database))
          .rows,
    ),
  );
}

describe('the catalog samples', () => {
  it.each(['clean', 'excel-argentina', 'utf8-bom'])('%s gives the clean catalog', async (name) => {
    expect((await importSample(name)).errors).toEqual([]);
    expect(await getRoom('sotano')).toMatchObject({
      name: 'El Sótano',
      pricePerPlayerCents: 1_250_050,
    });
    expect(await getRoom('nandu')).toMatchObject({
      name: 'La Ruta del Ñandú',
      pricePerPlayerCents: 900_000,
    });
    expect(await listStatuses(SATURDAY)).toEqual(['14:30 open', '16:00 open', '22:30 open']);

    const tables = await dumpTables();
    expect(await importSample('clean')).toEqual({ summary: NO_CHANGES, errors: [], warnings: [] });
    expect(await dumpTables()).toEqual(tables);
  });

  it('invalid reports five errors and writes nothing', async () => {
    expect((await importSample('invalid')).errors.sort()).toEqual([
      'rooms.csv, row 3, column venue_key, value "llave-perdida": is unknown: no imported or stored venue has this key',
      'rooms.csv, row 4, column min_players, value "8": must not be above max_players (3)',
      'rooms.csv, row 4, column price_per_player, value "a consultar": must be an amount in pesos, such as 12500 or $ 12.500,50',
      'schedules.csv, row 2, column start_times, value "18:00 18:30": fri 18:00 and fri 18:30 overlap: they are 30 minutes apart, and duration_min is 60',
      'schedules.csv, row 3, column day, value "04/03/2027": is ambiguous: 2027-03-04 with --date-order dmy, or 2027-04-03 with --date-order mdy',
    ]);
    expect((await dumpTables()).flat()).toEqual([]);
  });

  it('two concurrent imports create the catalog once', async () => {
    const results = await Promise.all([importSample('clean'), importSample('utf8-bom')]);
    expect(results.filter(({ summary }) => summary === NO_CHANGES)).toHaveLength(1);
  });
});

describe('a second import', () => {
  beforeEach(async () => {
    await importSample('clean');
  });

  it('summarizes the changes of a dry run without writing them', async () => {
    const tables = await dumpTables();
    const files = {
      'rooms.csv': roomsCsv.replace('9000', '9500').replace('archivo,', 'cripta,'),
      'schedules.csv': 'room_key,day,start_times\nnandu,sun,10:00',
    };
    const { summary, warnings } = await importFiles(server, files, { isDryRun: true });
    expect(summary.replaceAll('\u00A0', ' ').split('\n')).toEqual([
      'venues: 0 created, 0 updated',
      'rooms: 1 created, 1 updated',
      '  ~ nandu: price_per_player "$ 9.000" -> "$ 9.500"',
      '  + cripta',
      'schedules: 0 created, 1 updated',
      '  ~ nandu: sun "11:00 12:00" -> "10:00"',
    ]);
    expect(warnings).toEqual([
      expect.stringMatching(/row 5, column name.*duplicate room name.*archivo/),
    ]);
    expect(await dumpTables()).toEqual(tables);
  });

  it('leaves bookings as they were after a new price, duration, schedule or deactivation', async () => {
    const [firstSlot, secondSlot] = await listSlots(server, (await getRoom('sotano')).id, SATURDAY);
    await insertSlotBooking(server, firstSlot.id);
    await insertSlotBooking(server, secondSlot.id, { status: 'pending_payment' });
    await closeSlots(server, { roomKey: 'sotano', date: SATURDAY, time: '22:30' });
    const bookings = await dumpTables(['bookings']);

    await importFiles(server, { 'rooms.csv': roomsCsv.replace('60,2,6,12500.50', '30,2,6,20000') });
    await importSchedule('sotano,sat,14:00 15:15 16:45 19:00 22:15');
    expect((await getRoom('sotano')).pricePerPlayerCents).toBe(2_000_000);
    expect(await listStatuses(SATURDAY)).toEqual([
      '14:00 open',
      '14:30 booked',
      '16:00 held',
      '19:00 open',
      '22:30 closed',
    ]);
    expect(await listStatuses('2027-01-15')).toEqual([]);
    expect(await listStatuses(SATURDAY, 'orbita')).toEqual(['15:00 open', '17:00 open']);

    await importFiles(server, { 'rooms.csv': roomsCsv.replace('true', 'no') });
    expect((await getRoom('sotano')).active).toBe(false);
    expect(await dumpTables(['bookings'])).toEqual(bookings);
  });

  it('offers the new schedule once a slot outside it is no longer booked or closed', async () => {
    const [slot] = await listSlots(server, (await getRoom('sotano')).id, SATURDAY);
    await insertSlotBooking(server, slot.id);
    await closeSlots(server, { roomKey: 'sotano', date: SATURDAY });
    await importSchedule('sotano,sat,14:45 22:00');
    await server.database.updateTable('bookings').set({ status: 'cancelled' }).execute();
    await openSlots(server, { roomKey: 'sotano', date: SATURDAY });
    expect(await listStatuses(SATURDAY)).toEqual(['14:45 open', '22:00 open']);
  });

  it('does not hide from closeSlots a booking whose time left the schedule', async () => {
    const [slot] = await listSlots(server, (await getRoom('sotano')).id, SATURDAY);
    const { code } = await insertSlotBooking(server, slot.id);
    await importSchedule('sotano,sat,20:00');
    expect(await closeSlots(server, { roomKey: 'sotano', date: SATURDAY })).toMatchObject({
      closedCount: 1,
      conflictingBookings: [{ code }],
    });
  });

  it('restores the same slots when a start time returns to the schedule', async () => {
    const { id } = await getRoom('sotano');
    const slots = await listSlots(server, id, SATURDAY);
    await importSchedule('sotano,sat,');
    expect(await listSlots(server, id, SATURDAY)).toEqual([]);
    await importSample('clean');
    expect(await listSlots(server, id, SATURDAY)).toEqual(slots);
  });

  it('moves a room to another venue only if it has no booking', async () => {
    const files = { 'rooms.csv': roomsCsv.replace('sotano,llave-maestra', 'sotano,enigma-nunez') };
    expect(await importFiles(server, files, { isDryRun: true })).toMatchObject({
      errors: [],
      warnings: [expect.stringContaining('moves from venue llave-maestra to venue enigma-nunez')],
    });
    const [slot] = await listSlots(server, (await getRoom('sotano')).id, SATURDAY);
    await insertSlotBooking(server, slot.id);
    expect((await importFiles(server, files)).errors).toEqual([
      expect.stringMatching(/row 2, column room_key.*venue llave-maestra that has bookings/),
    ]);
  });

  it('overrides a weekday with a date', async () => {
    await importSchedule('sotano,sat,20:00', `sotano,${SATURDAY},`, 'sotano,23/01/2027,10:00');
    expect(await listStatuses(SATURDAY)).toEqual([]);
    expect(await listStatuses('2027-01-23')).toEqual(['10:00 open']);
    expect(await listStatuses('2027-01-30')).toEqual(['20:00 open']);
  });

  it("moves the slots with the venue's time zone, across a daylight saving change", async () => {
    await importFiles(server, { 'venues.csv': venuesCsv.replace('Argentina/Cordoba', 'New_York') });
    const { id } = await getRoom('nandu');
    const listStarts = async (date) =>
      (await listSlots(server, id, date)).map((slot) => slot.startsAt.slice(11, 16));
    expect(await listStarts('2027-03-07')).toEqual(['16:00', '17:00']);
    expect(await listStarts('2027-03-14')).toEqual(['15:00', '16:00']);
  });

  it('keeps the stored value of an absent column, and resets that of an empty cell', async () => {
    const { summary } = await importFiles(server, { 'rooms.csv': roomsCsv.replace(/,\w+$/gm, '') });
    expect(summary).toBe(NO_CHANGES);
    await importFiles(server, { 'rooms.csv': roomsCsv.replace('false', '') });
    expect((await getRoom('archivo')).active).toBe(true);
  });

  it('stores one spelling of a city, on its venues and their rooms', async () => {
    const files = {
      'venues.csv': venuesCsv.replace('Córdoba', 'CORDOBA').replace('Buenos Aires', 'cordoba'),
    };
    await importFiles(server, files);
    expect((await server.api.get('/cities')).body.items).toMatchObject([{ name: 'Córdoba' }]);
    expect((await server.api.get('/rooms?city=Córdoba')).body.items).toHaveLength(3);
    expect((await importFiles(server, files)).summary).toBe(NO_CHANGES);
  });

  it.each([
    [['sotano,sun,23:30', 'sotano,mon,00:15'], /sun 23:30 and mon 00:15 overlap/],
    [
      ['sotano,fri,23:30', `sotano,${SATURDAY},00:15`],
      /row 3.*2027-01-15 23:30 and 2027-01-16 00:15/,
    ],
    [
      ['sotano,sun,00:15', `sotano,${SATURDAY},23:30`],
      /row 3.*2027-01-16 23:30 and 2027-01-17 00:15/,
    ],
    [['sotano,sat,10:00', 'sotano,Sábado,12:00'], /row 3, column day.*duplicate of row 2/],
    [['cripta,sat,10:00'], /column room_key, value "cripta": is unknown/],
  ])('refuses the schedule %j', async (rows, expectedError) => {
    expect((await importSchedule(...rows)).errors).toEqual([expect.stringMatching(expectedError)]);
  });

  it('refuses a duration that makes the stored schedule overlap', async () => {
    const { errors } = await importFiles(server, { 'rooms.csv': roomsCsv.replace(',45,', ',61,') });
    expect(errors).toEqual([
      expect.stringMatching(/row 3, column duration_min.*sun 11:00 and sun 12:00/),
    ]);
  });

  it('warns about a time after midnight at the end of a row', async () => {
    expect((await importSchedule('sotano,fri,22:00 00:30')).warnings).toEqual([
      expect.stringMatching(/00:30 is at the start of fri/),
    ]);
  });

  it('is extended when the workers start after 3 days of downtime', async () => {
    await server.pool.query(`INSERT INTO graphile_worker._private_known_crontabs
      (identifier, known_since) VALUES ('extend_slots', now() - interval '3 days')`);
    server.clock.advanceTime(3 * DAY_MS);
    const listLastStatuses = () => listStatuses('2027-04-14', 'orbita');
    expect(await listLastStatuses()).toEqual([]);

    const workers = await server.jobRunner.startWorkers();
    onTestFinished(() => workers.stop());
    await expect.poll(listLastStatuses, { timeout: 30_000 }).toEqual(['20:00 open']);
  });

  it.each([1, 200])(
    'is extended to the horizon by the daily job after %i days',
    async (dayCount) => {
      await importSchedule(
        ...['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'].map((day) => `sotano,${day},23:30`),
      );
      server.clock.advanceTime(dayCount * DAY_MS);
      await server.jobRunner.runAllJobs();
      const slots = await dumpTables(['slots']);
      await server.jobRunner.runAllJobs();
      expect(await dumpTables(['slots'])).toEqual(slots);

      server.clock.advanceTime(DAY_MS);
      const getDate = (offset) =>
        new Date(server.clock.getCurrentTime().getTime() + offset * DAY_MS)
          .toISOString()
          .slice(0, 10);
      expect(await listStatuses(getDate(0))).toEqual(['23:30 open']);
      expect(await listStatuses(getDate(90))).toEqual(['23:30 open']);
      expect(await listStatuses(getDate(91))).toEqual([]);
    },
  );
});

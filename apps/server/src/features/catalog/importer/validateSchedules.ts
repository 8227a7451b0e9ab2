import { addDays } from '@escape-room/i18n';
import type { ImportLog } from './ImportLog';
import { formatDay, getIsoWeekday, type ScheduleDay } from './parseDay';
import type { CatalogFiles } from './readCatalogFiles';
import type { Catalog, Schedule } from './records';

const DAY_MINUTES = 24 * 60;
const NIGHT_END_TIME = '06:00';

function getMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function getNextDay(day: ScheduleDay): ScheduleDay {
  return typeof day === 'number' ? (day % 7) + 1 : addDays(day, 1);
}

function getStartTimes(schedule: Schedule, day: ScheduleDay): string[] {
  return schedule.get(day) ?? schedule.get(getIsoWeekday(day)) ?? [];
}

/** Describes the first two start times closer than durationMin, on day or across its midnights. */
function findOverlap(
  schedule: Schedule,
  day: ScheduleDay,
  durationMin: number,
): string | undefined {
  const listStarts = (
    startDay: ScheduleDay,
    dayOffset: number,
  ): { label: string; minute: number }[] =>
    getStartTimes(schedule, startDay).map((time) => ({
      label: `${formatDay(startDay)} ${time}`,
      minute: dayOffset * DAY_MINUTES + getMinuteOfDay(time),
    }));
  // A previous day that has its own entry reports the overlap itself.
  const previousStarts =
    typeof day === 'string' && !schedule.has(addDays(day, -1))
      ? listStarts(addDays(day, -1), -1)
      : [];
  const starts = [
    ...previousStarts.slice(-1),
    ...listStarts(day, 0),
    ...listStarts(getNextDay(day), 1).slice(0, 1),
  ];
  for (const [index, start] of starts.entries()) {
    const nextStart = starts[index + 1];
    if (nextStart && nextStart.minute - start.minute < durationMin) {
      return `${start.label} and ${nextStart.label} overlap: they are ${nextStart.minute - start.minute} minutes apart, and duration_min is ${durationMin}`;
    }
  }
  return undefined;
}

function validateImportedSchedules(files: CatalogFiles, catalog: Catalog, log: ImportLog): void {
  for (const { values, getLocation } of files.schedules.rows) {
    const { roomKey, day, startTimes } = values;
    if (!roomKey) continue;
    const room = catalog.rooms.get(roomKey);
    const schedule = catalog.schedules.get(roomKey);
    if (!room && files.rooms.status !== 'unreadable') {
      log.reportError(
        getLocation('roomKey'),
        'is unknown: no imported or stored room has this key',
      );
    }
    if (!room || !schedule || !day || !startTimes) continue;

    const overlap = findOverlap(schedule, day, room.durationMin);
    if (overlap) log.reportError(getLocation('startTimes'), overlap);
    const [firstTime = ''] = startTimes;
    const nightTime = startTimes.find((time) => time < firstTime && time < NIGHT_END_TIME);
    if (nightTime) {
      log.reportWarning(
        getLocation('startTimes'),
        `${nightTime} is at the start of ${formatDay(day)}; a game after that day's midnight belongs in the row of ${formatDay(getNextDay(day))}`,
      );
    }
  }
}

/** A longer duration_min can make a schedule overlap that the files do not replace. */
function validateRetainedSchedules(
  files: CatalogFiles,
  catalog: Catalog,
  currentTime: Date,
  log: ImportLog,
): void {
  const earliestCurrentDate = addDays(currentTime.toISOString(), -1);
  const replacedRoomKeys = new Set(files.schedules.rows.map(({ values }) => values.roomKey));
  for (const { values, getLocation } of files.rooms.rows) {
    const { roomKey, durationMin } = values;
    const schedule = roomKey && !replacedRoomKeys.has(roomKey) && catalog.schedules.get(roomKey);
    if (!schedule || !durationMin) continue;
    const overlap = [...schedule.keys()]
      .filter((day) => typeof day === 'number' || day >= earliestCurrentDate)
      .map((day) => findOverlap(schedule, day, durationMin))
      .find(Boolean);
    if (overlap) log.reportError(getLocation('durationMin'), `in the stored schedule, ${overlap}`);
  }
}

export function validateSchedules(
  files: CatalogFiles,
  catalog: Catalog,
  currentTime: Date,
  log: ImportLog,
): void {
  validateRetainedSchedules(files, catalog, currentTime, log);
  validateImportedSchedules(files, catalog, log);
}

import { stat } from 'node:fs/promises';
import {
  BOOKING_HORIZON_DAYS,
  COUNTRY_CONFIG,
  LAUNCH_COUNTRY,
  MAX_ROOM_DURATION_MIN,
  MIN_PLAYER_COUNT,
  type CountryCode,
  type RoomType,
} from '@escape-room/contract';
import { CommandError } from '../../../runCommand';
import type { ImportLog } from './ImportLog';
import {
  createCoordinateParser,
  createIntegerParser,
  HOURS_PATTERN,
  MINUTES_PATTERN,
  parsePriceCents,
  PLAYERS_PATTERN,
} from './numberParsers';
import { parseDay, type DateOrder, type ScheduleDay } from './parseDay';
import { parseStartTimes } from './parseStartTimes';
import { defineOptionalColumn, readTable, type Columns, type Table } from './readTable';
import type { RoomRecord, VenueRecord } from './records';
import {
  createChoiceParser,
  parseDescription,
  parseEmail,
  parseKey,
  parseLine,
  parsePhotoPaths,
  parseTimeZone,
} from './textParsers';

const HORIZON_HOURS = BOOKING_HORIZON_DAYS * 24;
const MAX_DIFFICULTY = 5;
const MAX_ROOM_CAPACITY = 100;

export type RoomValues = Omit<RoomRecord, 'photoHashes'> & { photoPaths: string[] };

interface ScheduleValues {
  roomKey: string;
  day: ScheduleDay;
  startTimes: string[];
}

export interface CatalogFiles {
  venues: Table<VenueRecord>;
  rooms: Table<RoomValues>;
  schedules: Table<ScheduleValues>;
}

export const VENUE_DEFAULTS = {
  email: null,
  phone: null,
  placeId: null,
  cancellationCutoffHours: 24,
  minimumNoticeMinutes: 10,
} satisfies Partial<VenueRecord>;

export const ROOM_DEFAULTS = {
  currency: COUNTRY_CONFIG[LAUNCH_COUNTRY].currency,
  photoHashes: [],
  active: true,
} satisfies Partial<RoomRecord>;

const parseCountry = createChoiceParser<CountryCode>({ AR: ['ARG', 'Argentina'] });
const parseCurrency = createChoiceParser({ [ROOM_DEFAULTS.currency]: ['pesos'] });
const parseYesOrNo = createChoiceParser({
  yes: ['true', 'sí', 'verdadero', 'y', 's', '1'],
  no: ['false', 'falso', 'n', '0'],
});
const parseRoomType = createChoiceParser<RoomType>({
  horror: ['terror'],
  adventure: ['aventura'],
  mystery: ['misterio'],
  'sci-fi': ['science fiction', 'ciencia ficción'],
  kids: ['infantil', 'niños', 'chicos'],
  other: ['otro', 'otra', 'otros'],
});
const parsePlayerCount = createIntegerParser(MIN_PLAYER_COUNT, MAX_ROOM_CAPACITY, PLAYERS_PATTERN);

const VENUE_COLUMNS: Columns<VenueRecord> = {
  venueKey: { name: 'venue_key', parseCell: parseKey },
  name: { name: 'name', parseCell: parseLine },
  city: { name: 'city', parseCell: parseLine },
  country: { name: 'country', parseCell: parseCountry },
  address: { name: 'address', parseCell: parseLine },
  lat: { name: 'lat', parseCell: createCoordinateParser(90) },
  lng: { name: 'lng', parseCell: createCoordinateParser(180) },
  timeZone: { name: 'time_zone', parseCell: parseTimeZone },
  email: defineOptionalColumn('email', parseEmail, VENUE_DEFAULTS.email),
  phone: defineOptionalColumn('phone', parseLine, VENUE_DEFAULTS.phone),
  placeId: defineOptionalColumn('place_id', parseLine, VENUE_DEFAULTS.placeId),
  cancellationCutoffHours: defineOptionalColumn(
    'cancellation_cutoff_hours',
    createIntegerParser(0, HORIZON_HOURS, HOURS_PATTERN),
    VENUE_DEFAULTS.cancellationCutoffHours,
  ),
  minimumNoticeMinutes: defineOptionalColumn(
    'minimum_notice_minutes',
    createIntegerParser(0, HORIZON_HOURS * 60, MINUTES_PATTERN),
    VENUE_DEFAULTS.minimumNoticeMinutes,
  ),
};

const ROOM_COLUMNS: Columns<RoomValues> = {
  roomKey: { name: 'room_key', parseCell: parseKey },
  venueKey: VENUE_COLUMNS.venueKey,
  name: { name: 'name', parseCell: parseLine },
  type: { name: 'type', parseCell: parseRoomType },
  descriptionEs: { name: 'description_es', parseCell: parseDescription },
  descriptionEn: { name: 'description_en', parseCell: parseDescription },
  difficulty: { name: 'difficulty', parseCell: createIntegerParser(1, MAX_DIFFICULTY) },
  durationMin: {
    name: 'duration_min',
    parseCell: createIntegerParser(1, MAX_ROOM_DURATION_MIN, MINUTES_PATTERN),
  },
  minPlayers: { name: 'min_players', parseCell: parsePlayerCount },
  maxPlayers: { name: 'max_players', parseCell: parsePlayerCount },
  pricePerPlayerCents: { name: 'price_per_player', parseCell: parsePriceCents },
  currency: defineOptionalColumn('currency', parseCurrency, ROOM_DEFAULTS.currency),
  photoPaths: defineOptionalColumn('photos', parsePhotoPaths, []),
  active: defineOptionalColumn(
    'active',
    (cell) => parseYesOrNo(cell) === 'yes',
    ROOM_DEFAULTS.active,
  ),
};

/** Parses every cell, and reports each invalid one to log. */
export async function readCatalogFiles(
  directory: string,
  dateOrder: DateOrder | undefined,
  log: ImportLog,
): Promise<CatalogFiles> {
  if (!(await stat(directory).catch(() => null))?.isDirectory()) {
    throw new CommandError(`directory must be an existing directory; received "${directory}"`);
  }
  const scheduleColumns: Columns<ScheduleValues> = {
    roomKey: ROOM_COLUMNS.roomKey,
    day: { name: 'day', parseCell: (cell) => parseDay(cell, dateOrder) },
    startTimes: { name: 'start_times', parseCell: parseStartTimes, emptyValue: [] },
  };
  const files = {
    venues: await readTable(directory, 'venues', VENUE_COLUMNS, log),
    rooms: await readTable(directory, 'rooms', ROOM_COLUMNS, log),
    schedules: await readTable(directory, 'schedules', scheduleColumns, log),
  };
  if (Object.values(files).every(({ status }) => status === 'absent')) {
    throw new CommandError(
      `directory "${directory}" has no venues, rooms or schedules file (.csv or .xlsx)`,
    );
  }
  return files;
}

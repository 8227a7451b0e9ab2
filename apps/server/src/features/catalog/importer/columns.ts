import {
  BOOKING_HORIZON_DAYS,
  COUNTRY_CONFIG,
  LAUNCH_COUNTRY,
  MAX_DIFFICULTY,
  MAX_ROOM_DURATION_MIN,
  MIN_PLAYER_COUNT,
  type CountryCode,
  type RoomType,
} from '@escape-room/contract';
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
import { defineOptionalColumn, type Columns } from './parseRows';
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
const MAX_ROOM_CAPACITY = 100;

export type RoomValues = Omit<RoomRecord, 'photoHashes'> & { photoPaths: string[] };

export interface ScheduleValues {
  roomKey: string;
  day: ScheduleDay;
  startTimes: string[];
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

export const VENUE_COLUMNS: Columns<VenueRecord> = {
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

export const ROOM_COLUMNS: Columns<RoomValues> = {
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

export function createScheduleColumns(dateOrder: DateOrder | undefined): Columns<ScheduleValues> {
  return {
    roomKey: ROOM_COLUMNS.roomKey,
    day: { name: 'day', parseCell: (cell) => parseDay(cell, dateOrder) },
    startTimes: { name: 'start_times', parseCell: parseStartTimes, emptyValue: [], isList: true },
  };
}
